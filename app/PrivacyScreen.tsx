import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SettingsPage } from "../src/components/settings/SettingsPage";
import { Card, Icon, Text } from "../src/components/ui";
import { createStylesHook, radii, spacing } from "../src/theme";
import type { ScreenProps } from "./routes";

const TOPICS = [
  { name: "onDevice", icon: "tablet-mac" },
  { name: "noTracking", icon: "visibility-off" },
  { name: "noBackup", icon: "cloud-off" },
  { name: "sharing", icon: "ios-share" },
  { name: "permissions", icon: "photo-camera" },
  { name: "deletion", icon: "delete-outline" },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<"Privacy">) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <SettingsPage title={t("settings.privacy.title")} onBack={navigation.goBack}>
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          {t("settings.privacy.headline")}
        </Text>
        <Text color="textMuted">{t("settings.privacy.summary")}</Text>
      </View>
      <Card style={styles.card}>
        {TOPICS.map(({ name, icon }) => (
          <View key={name} style={styles.topic}>
            <View style={styles.iconCircle}>
              <Icon name={icon} size={22} color="primary" />
            </View>
            <View style={styles.texts}>
              <Text role="heading" variant="label">
                {t(`settings.privacy.${name}.title`)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t(`settings.privacy.${name}.text`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </SettingsPage>
  );
}

const useStyles = createStylesHook((colors) => ({
  introduction: { gap: spacing.xs, marginHorizontal: spacing.xs },
  card: { gap: spacing.xl, padding: spacing.lg + spacing.xs },
  topic: { flexDirection: "row", alignItems: "flex-start", gap: spacing.lg },
  iconCircle: {
    padding: spacing.sm + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
