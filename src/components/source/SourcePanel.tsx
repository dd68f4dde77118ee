import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Card, IconButton, Text } from "../ui";
import { SourceContent } from "./SourceContent";

export interface SourceProps {
  itemId: string;
  onClose: () => void;
}

/** Source beside the board. It is as high as its content, and scrolls in a shorter parent. */
export function SourcePanel({ itemId, onClose }: SourceProps) {
  const { t } = useTranslation();

  return (
    <Card role="complementary" aria-label={t("source.title")} style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="subheading" style={styles.title}>
          {t("source.title")}
        </Text>
        <IconButton icon="close" label={t("source.close")} onPress={onClose} />
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <SourceContent itemId={itemId} />
      </ScrollView>
    </Card>
  );
}

const CARD_PADDING = spacing.lg + spacing.xs;

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: CARD_PADDING,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
});
