import { Header, Screen } from "../src/components/ui";
import type { ScreenProps } from "./routes";

export function NoticesScreen({ route }: ScreenProps<"Notices">) {
  return <Screen header={<Header title={route.name} />}>{null}</Screen>;
}
