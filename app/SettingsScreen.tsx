import { Header, Screen } from "../src/components/ui";
import type { ScreenProps } from "./routes";

export function SettingsScreen({ route }: ScreenProps<"Settings">) {
  return <Screen header={<Header title={route.name} />}>{null}</Screen>;
}
