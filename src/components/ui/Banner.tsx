import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

import { radii, spacing, useColors } from "../../theme";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { Text } from "./Text";
import { TONES } from "./tones";
import type { Tone } from "./tones";
import { useAnnouncement } from "./useAnnouncement";

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays on screen, and is announced when it appears. */
export function Banner({
  title,
  message,
  tone = "danger",
  icon = "error-outline",
  action,
  style,
}: BannerProps) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  useAnnouncement(message ? `${title}. ${message}` : title);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} color={foreground} />
      <View role="alert" style={styles.texts}>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  texts: { flex: 1, gap: 2 },
});
