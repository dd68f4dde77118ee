import MaterialIcons from "@expo/vector-icons/MaterialIcons";

import { useColors } from "../../theme";
import type { ColorName } from "../../theme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around an icon carries the accessible name. */
export function Icon({ name, size = 24, color = "textMuted" }: IconProps) {
  const colors = useColors();
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
