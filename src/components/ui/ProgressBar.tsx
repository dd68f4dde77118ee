import { View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

import { createStylesHook, radii, useColors } from "../../theme";
import type { ColorName } from "../../theme";

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, color = "primary", style }: ProgressBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: "100%", borderRadius: radii.pill },
}));
