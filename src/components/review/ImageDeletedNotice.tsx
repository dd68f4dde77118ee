import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { Icon, Text } from "../ui";

/** Fills the stage in place of the image, and gives the reason why Re-correct is unavailable. */
export function ImageDeletedNotice() {
  const { t } = useTranslation();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name="hide-image" size={40} color="onStage" />
      <Text role="heading" variant="subheading" color="onStage" style={styles.text}>
        {t("capture.imageDeleted.title")}
      </Text>
      <Text color="onHeaderMuted" style={styles.text}>
        {t("capture.imageDeleted.message")}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
  text: { maxWidth: 360, textAlign: "center" },
});
