import { useTranslation } from "react-i18next";

import { AboutSection } from "../src/components/settings/AboutSection";
import { DeleteDataSection } from "../src/components/settings/DeleteDataSection";
import { ExportSection } from "../src/components/settings/ExportSection";
import { SettingsPage } from "../src/components/settings/SettingsPage";
import { StorageSection } from "../src/components/settings/StorageSection";
import { useStorageUsage } from "../src/hooks/useStorageUsage";
import type { ScreenProps } from "./routes";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const { usageState, reloadUsage } = useStorageUsage();

  return (
    <SettingsPage title={t("settings.title")} onBack={navigation.goBack}>
      <StorageSection state={usageState} onRetry={reloadUsage} />
      <DeleteDataSection onDataChange={reloadUsage} />
      <ExportSection />
      <AboutSection
        onOpenPrivacy={() => navigation.navigate("Privacy")}
        onOpenNotices={() => navigation.navigate("Notices")}
      />
    </SettingsPage>
  );
}
