import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ReminderAccess } from "../../hooks/useReminderAccess";
import { useServices } from "../../hooks/useServices";
import { sizes, spacing } from "../../theme";
import { Button, EmptyState, Skeleton } from "../ui";

const SKELETON_ROW_COUNT = 4;

interface ReminderAccessNoticeProps {
  status: Exclude<ReminderAccess["status"], "ready">;
  onRequestAccess: () => void;
  onReload: () => void;
}

/** Explains why reminders cannot be added yet, and offers the next step. */
export function ReminderAccessNotice({
  status,
  onRequestAccess,
  onReload,
}: ReminderAccessNoticeProps) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();

  if (status === "loading") {
    return (
      <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Skeleton key={index} style={styles.skeletonRow} />
        ))}
      </View>
    );
  }

  const notices = {
    undetermined: {
      icon: "notifications-none",
      tone: "primary",
      action: { label: t("reminders.continue"), onPress: onRequestAccess },
    },
    denied: {
      icon: "notifications-off",
      tone: "warning",
      action: { label: t("common.openSettings"), onPress: () => systemSettings.openSettings() },
    },
    noLists: {
      icon: "playlist-add",
      tone: "primary",
      action: { label: t("reminders.checkAgain"), onPress: onReload },
    },
    failed: {
      icon: "error-outline",
      tone: "danger",
      action: { label: t("common.retry"), onPress: onReload },
    },
  } as const;
  const { icon, tone, action } = notices[status];

  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(`reminders.access.${status}.title`)}
      message={t(`reminders.access.${status}.message`)}
    >
      <Button {...action} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, gap: spacing.md, overflow: "hidden" },
  skeletonRow: { height: sizes.controlLarge },
});
