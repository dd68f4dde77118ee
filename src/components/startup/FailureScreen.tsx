import { useTranslation } from "react-i18next";

import { AppLogo } from "../AppLogo";
import { Button, EmptyState, Header, Screen } from "../ui";
import type { IconName } from "../ui";

interface FailureScreenProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  isBusy?: boolean;
  onAction: () => void;
}

/** Takes the place of the navigator when the app cannot continue. */
export function FailureScreen({ actionLabel, isBusy, onAction, ...content }: FailureScreenProps) {
  const { t } = useTranslation();

  return (
    <Screen header={<Header leading={<AppLogo />} title={t("common.appName")} />}>
      <EmptyState tone="danger" {...content}>
        <Button label={actionLabel} isBusy={isBusy} onPress={onAction} />
      </EmptyState>
    </Screen>
  );
}
