import { Header, Screen } from "../src/components/ui";
import type { ScreenProps } from "./routes";

export function ReviewScreen({ route }: ScreenProps<"Review">) {
  return <Screen header={<Header title={route.name} />}>{null}</Screen>;
}
