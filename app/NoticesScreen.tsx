import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { NoticeRow } from "../src/components/settings/NoticeRow";
import { SettingsPage } from "../src/components/settings/SettingsPage";
import { Card, Divider, Text } from "../src/components/ui";
import { NOTICES } from "../src/notices";
import { spacing } from "../src/theme";
import type { ScreenProps } from "./routes";

export function NoticesScreen({ navigation }: ScreenProps<"Notices">) {
  const { t } = useTranslation();

  return (
    <SettingsPage title={t("settings.notices.title")} onBack={navigation.goBack}>
      <Text color="textMuted" style={styles.summary}>
        {t("settings.notices.summary")}
      </Text>
      <Card style={styles.card}>
        {NOTICES.map((notice, index) => (
          <Fragment key={notice.name}>
            {index > 0 && <Divider />}
            <NoticeRow notice={notice} />
          </Fragment>
        ))}
      </Card>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: spacing.xs },
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg + spacing.xs },
});
