import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ViewProps } from "react-native";

import { radii, spacing, useColors } from "../../theme";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { Text } from "./Text";
import { TONES } from "./tones";
import type { Tone } from "./tones";

interface BadgeProps extends Omit<ViewProps, "children"> {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Shown in place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** Wraps a long label instead of truncating it. */
  isMultiline?: boolean;
}

export function Badge({
  label,
  tone = "neutral",
  icon,
  leading,
  isMultiline = false,
  style,
  ...viewProps
}: BadgeProps) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]} {...viewProps}>
      {leading}
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text
        variant="captionMedium"
        color={foreground}
        numberOfLines={isMultiline ? undefined : 1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs + 1,
    maxWidth: "100%",
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.md - 2,
  },
  label: { flexShrink: 1 },
});
