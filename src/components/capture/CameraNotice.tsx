import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/useServices";
import { Button, EmptyState } from "../ui";

interface CameraNoticeProps {
  status: "undetermined" | "denied" | "unavailable";
  onRequestPermission: () => void;
  onRetry: () => void;
  onChoosePhoto: () => void;
}

/** Explains why there is no live preview. Choose Photo works in each case. */
export function CameraNotice({
  status,
  onRequestPermission,
  onRetry,
  onChoosePhoto,
}: CameraNoticeProps) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const actions = {
    undetermined: { label: t("capture.camera.allow"), onPress: onRequestPermission },
    denied: { label: t("common.openSettings"), onPress: () => systemSettings.openSettings() },
    unavailable: { label: t("common.retry"), onPress: onRetry },
  };

  return (
    <EmptyState
      icon={status === "undetermined" ? "photo-camera" : "no-photography"}
      tone={status === "undetermined" ? "primary" : "warning"}
      title={t(`capture.camera.${status}.title`)}
      message={t(`capture.camera.${status}.message`)}
    >
      <Button {...actions[status]} />
      <Button
        label={t("common.choosePhoto")}
        icon="photo-library"
        variant="secondary"
        onPress={onChoosePhoto}
      />
    </EmptyState>
  );
}
