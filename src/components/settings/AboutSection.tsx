import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Divider, Icon, ListRow, Text } from "../ui";
import { SettingsSection } from "./SettingsSection";

interface AboutSectionProps {
  onOpenPrivacy: () => void;
  onOpenNotices: () => void;
}

export function AboutSection({ onOpenPrivacy, onOpenNotices }: AboutSectionProps) {
  const { t } = useTranslation();
  const chevron = <Icon name="chevron-right" />;

  return (
    <SettingsSection title={t("settings.about.title")}>
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <Text variant="label">{t("common.appName")}</Text>
          <Text variant="caption" color="textMuted">
            {t("settings.about.version", { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <Text variant="caption" color="textMuted">
          {t("settings.about.statement")}
        </Text>
      </View>
      <Divider />
      <ListRow
        label={t("settings.privacy.title")}
        icon="lock-outline"
        trailing={chevron}
        onPress={onOpenPrivacy}
      />
      <Divider />
      <ListRow
        label={t("settings.notices.title")}
        icon="code"
        trailing={chevron}
        onPress={onOpenNotices}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingVertical: spacing.md },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.lg,
  },
});
