import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import type { BoardSummary } from "../../types";
import { ProgressBar, Text } from "../ui";
import { useIsRowNarrow } from "./useIsRowNarrow";

export function hasProgress({ layout, itemCount }: BoardSummary): boolean {
  return layout !== "notes" && itemCount > 0;
}

/** Hidden from screen readers, because the row's name includes the same figures. */
export function BoardProgress({ board }: { board: BoardSummary }) {
  const { t } = useTranslation();
  const isNarrow = useIsRowNarrow();
  const { checkedCount, itemCount } = board;
  const label = t("history.progress", { checkedCount, itemCount });

  return (
    <View aria-hidden style={isNarrow ? styles.inline : styles.stacked}>
      <Text variant={isNarrow ? "small" : "caption"} color="textMuted" style={styles.label}>
        {label}
      </Text>
      <ProgressBar
        label={label}
        fraction={checkedCount / itemCount}
        color={checkedCount === itemCount ? "success" : "primary"}
        style={isNarrow && styles.inlineBar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { width: 130, gap: spacing.sm },
  inline: { flexDirection: "row-reverse", alignItems: "center", gap: spacing.sm },
  inlineBar: { flex: 1, minWidth: spacing.xl },
  label: { flexShrink: 1, textAlign: "right" },
});
