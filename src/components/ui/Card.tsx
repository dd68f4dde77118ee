import { View } from "react-native";
import type { ViewProps } from "react-native";

import { createStylesHook, radii, shadows } from "../../theme";

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, boxShadow: shadows.card },
}));
