import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, useWindowLayout } from "../../theme";
import { IconButton, Text, TextField } from "../ui";

interface HistoryHeadingProps {
  /** Null while loading. */
  boardCount: number | null;
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
}

export function HistoryHeading({
  boardCount,
  searchText,
  onSearchTextChange,
}: HistoryHeadingProps) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();

  return (
    <View style={isCompact ? styles.column : styles.row}>
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {t("history.title")}
        </Text>
        <Text variant="caption" color="textMuted">
          {boardCount ? t("history.boardCount", { count: boardCount }) : t("history.storedLocally")}
        </Text>
      </View>
      <TextField
        label={t("history.search.label")}
        placeholder={t("history.search.label")}
        isLabelHidden
        icon="search"
        role="searchbox"
        value={searchText}
        onChangeText={onSearchTextChange}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        trailing={
          searchText !== "" && (
            <IconButton
              icon="close"
              iconSize={20}
              label={t("history.search.clear")}
              onPress={() => onSearchTextChange("")}
            />
          )
        }
        style={!isCompact && styles.searchField}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.lg,
    paddingTop: spacing.xl + spacing.xs,
    paddingBottom: spacing.xl,
  },
  column: { gap: spacing.md, paddingVertical: spacing.lg },
  texts: { flexShrink: 1, gap: 2 },
  searchField: { width: 340, maxWidth: "50%" },
});
