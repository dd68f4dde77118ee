import { Header, Screen } from "../src/components/ui";
import type { ScreenProps } from "./routes";

export function BoardScreen({ route }: ScreenProps<"Board">) {
  return <Screen header={<Header title={route.name} />}>{null}</Screen>;
}
