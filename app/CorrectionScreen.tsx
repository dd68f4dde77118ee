import { Header, Screen } from "../src/components/ui";
import type { ScreenProps } from "./routes";

export function CorrectionScreen({ route }: ScreenProps<"Correction">) {
  return <Screen header={<Header title={route.name} />}>{null}</Screen>;
}
