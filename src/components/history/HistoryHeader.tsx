import { useTranslation } from "react-i18next";

import { useWindowLayout } from "../../theme";
import { AppLogo } from "../AppLogo";
import { Button, Header, IconButton } from "../ui";

interface HistoryHeaderProps {
  onOpenSettings: () => void;
  onCapture: () => void;
}

export function HistoryHeader({ onOpenSettings, onCapture }: HistoryHeaderProps) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const captureButtonProps = {
    label: t("history.newCapture"),
    icon: "photo-camera",
    variant: "headerPrimary",
    onPress: onCapture,
  } as const;

  return (
    <Header
      leading={<AppLogo />}
      title={t("common.appName")}
      actions={
        <>
          <IconButton
            icon="settings"
            label={t("settings.title")}
            variant="headerPlain"
            onPress={onOpenSettings}
          />
          {isCompact ? <IconButton {...captureButtonProps} /> : <Button {...captureButtonProps} />}
        </>
      }
    />
  );
}
