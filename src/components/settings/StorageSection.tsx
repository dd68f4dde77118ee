import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { StorageUsageState } from "../../hooks/useStorageUsage";
import { spacing } from "../../theme";
import { Banner, Button, Skeleton } from "../ui";
import { SettingsSection } from "./SettingsSection";
import { StorageSummary } from "./StorageSummary";

interface StorageSectionProps {
  state: StorageUsageState;
  onRetry: () => void;
}

export function StorageSection({ state, onRetry }: StorageSectionProps) {
  const { t } = useTranslation();

  return (
    <SettingsSection title={t("settings.storage.title")}>
      <View style={styles.content}>
        {state.status === "loaded" && <StorageSummary usage={state.usage} />}
        {state.status === "loading" && (
          <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.rows}>
            <Skeleton style={styles.totalSkeleton} />
            <Skeleton style={styles.barSkeleton} />
            <Skeleton style={styles.legendSkeleton} />
          </View>
        )}
        {state.status === "failed" && (
          <Banner
            title={t("settings.storage.error")}
            action={<Button label={t("common.retry")} variant="danger" onPress={onRetry} />}
          />
        )}
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg },
  rows: { gap: spacing.md },
  totalSkeleton: { width: 140, height: 58 },
  barSkeleton: { height: 10 },
  legendSkeleton: { width: "60%", height: 20 },
});
