import { Header, Screen } from "../src/components/ui";
import type { ScreenProps } from "./routes";

export function CaptureScreen({ route }: ScreenProps<"Capture">) {
  return <Screen header={<Header title={route.name} />}>{null}</Screen>;
}
