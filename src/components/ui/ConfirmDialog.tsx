import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  /** Shown under the message, such as a field for a typed confirmation or an error. */
  children?: ReactNode;
}

/** The dialog behind every confirmation. It is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isConfirmDisabled = false,
  isBusy = false,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  function handleConfirm() {
    const feedback = NotificationFeedbackType[isDestructive ? "Warning" : "Success"];
    notificationAsync(feedback).catch(() => undefined);
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      isDismissible={!isBusy}
      footer={
        <>
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="secondary"
            disabled={isBusy}
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            disabled={isConfirmDisabled}
            isBusy={isBusy}
            onPress={handleConfirm}
            style={styles.button}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: 128 } });
