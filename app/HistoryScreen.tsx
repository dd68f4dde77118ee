import { Header, Screen } from "../src/components/ui";
import type { ScreenProps } from "./routes";

export function HistoryScreen({ route }: ScreenProps<"History">) {
  return <Screen header={<Header title={route.name} />}>{null}</Screen>;
}
