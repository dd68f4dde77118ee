import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { WriteProgress } from "../../hooks/useReminderWriter";
import { spacing } from "../../theme";
import { Button, ProgressBar, Text, useAnnouncement } from "../ui";

interface ReminderFooterProps {
  actionLabel: string;
  closeLabel: string;
  isActionDisabled?: boolean;
  /** Null unless reminders are being written. */
  progress: WriteProgress | null;
  onAction: () => void;
  onStop: () => void;
  onClose: () => void;
}

export function ReminderFooter({
  actionLabel,
  closeLabel,
  isActionDisabled = false,
  progress,
  onAction,
  onStop,
  onClose,
}: ReminderFooterProps) {
  const { t } = useTranslation();
  useAnnouncement(progress && t("reminders.adding"));

  return (
    <>
      {progress && (
        <View style={styles.progress}>
          <Text variant="captionMedium" color="textSecondary">
            {t("reminders.progress", {
              number: Math.min(progress.handledCount + 1, progress.totalCount),
              total: progress.totalCount,
            })}
          </Text>
          <ProgressBar
            label={t("reminders.adding")}
            fraction={progress.handledCount / progress.totalCount}
          />
        </View>
      )}
      <Button
        label={progress ? t("reminders.stop") : closeLabel}
        variant="secondary"
        size="large"
        onPress={progress ? onStop : onClose}
        style={styles.button}
      />
      <Button
        label={actionLabel}
        size="large"
        disabled={isActionDisabled}
        isBusy={progress !== null}
        onPress={onAction}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { width: "100%", gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 140 },
});
