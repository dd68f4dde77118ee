import { useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useExclusiveTask } from "../hooks/useExclusiveTask";
import { getWriteFailure } from "../store/capture/writeFailure";
import type { WriteFailure } from "../store/capture/writeFailure";
import { Banner, ConfirmDialog } from "./ui";

export interface DeletionDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  /** Performs the deletion. When it rejects, the dialog stays open and shows the failure. */
  onDelete: () => Promise<void>;
  /** Called on cancel, and after a deletion. */
  onClose: () => void;
  onDeleted?: () => void;
  children?: ReactNode;
}

export function DeletionDialog({
  onDelete,
  onClose,
  onDeleted,
  children,
  ...dialogProps
}: DeletionDialogProps) {
  const { t } = useTranslation();
  const { runTask, isRunning } = useExclusiveTask();
  const [failure, setFailure] = useState<WriteFailure | null>(null);

  async function confirmDeletion() {
    setFailure(null);
    try {
      await onDelete();
    } catch (error) {
      setFailure(getWriteFailure(error));
      return;
    }
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      isBusy={isRunning}
      onConfirm={() => runTask(confirmDeletion)}
      onCancel={onClose}
    >
      {children}
      {failure === "storageFull" && (
        <Banner title={t("common.storageFull")} message={t("history.deletion.storageFull")} />
      )}
      {failure === "unknown" && (
        <Banner title={t("history.deletion.failedTitle")} message={t("history.deletion.failed")} />
      )}
    </ConfirmDialog>
  );
}
