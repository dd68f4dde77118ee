import { Header, Screen } from "../src/components/ui";
import type { ScreenProps } from "./routes";

export function PrivacyScreen({ route }: ScreenProps<"Privacy">) {
  return <Screen header={<Header title={route.name} />}>{null}</Screen>;
}
