import { useTranslation } from "react-i18next";

import { useAppDispatch } from "../../hooks/useStore";
import { discardCapture } from "../../store/history/deleteBoard";
import { DeletionDialog } from "../DeletionDialog";
import { useToast } from "../ui";

interface DiscardCaptureDialogProps {
  captureId: string;
  onClose: () => void;
}

export function DiscardCaptureDialog({ captureId, onClose }: DiscardCaptureDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return (
    <DeletionDialog
      title={t("history.discardCapture.title")}
      message={t("history.discardCapture.message")}
      confirmLabel={t("history.unfinished.discard")}
      onDelete={() => dispatch(discardCapture(captureId))}
      onClose={onClose}
      onDeleted={() => showToast({ message: t("history.discardCapture.done"), tone: "success" })}
    />
  );
}
