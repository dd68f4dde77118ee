import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { radii, spacing, useColors } from "../../theme";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { Text } from "./Text";
import { TONES } from "./tones";
import type { Tone } from "./tones";
import { useAnnouncement } from "./useAnnouncement";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The actions. */
  children?: ReactNode;
}

/** Centres itself in its parent and scrolls when it does not fit. */
export function EmptyState(props: EmptyStateProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      <EmptyStateContent {...props} />
    </ScrollView>
  );
}

/** The same content for a parent that already scrolls, such as a sheet or a list. */
export function EmptyStateContent({
  icon,
  title,
  message,
  tone = "primary",
  children,
}: EmptyStateProps) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  useAnnouncement(title);

  return (
    <View style={styles.content}>
      <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={40} color={foreground} />
      </View>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: "center" },
  content: { alignItems: "center", gap: spacing.sm, padding: spacing.xl },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  text: { maxWidth: 440, textAlign: "center" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.md,
    marginTop: spacing.lg,
  },
});
