import { StyleSheet, View } from "react-native";

import { spacing, useWindowLayout } from "../../theme";
import type { Item } from "../../types";
import { Icon } from "../ui";
import { HighlightedText } from "./HighlightedText";

interface MatchingItemProps {
  item: Pick<Item, "text" | "owner">;
  searchText: string;
}

export function formatMatchingItem({ text, owner }: MatchingItemProps["item"]): string {
  const line = owner === "" ? text : `${text} @${owner}`;
  return line.replace(/\s+/g, " ").trim();
}

/** The item that made a board match the search. */
export function MatchingItem({ item, searchText }: MatchingItemProps) {
  const { isCompact } = useWindowLayout();

  return (
    <View style={styles.row}>
      <Icon name="subdirectory-arrow-right" size={18} />
      <HighlightedText
        text={formatMatchingItem(item)}
        searchText={searchText}
        maxLeadingLength={isCompact ? 16 : 36}
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        style={styles.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs },
  text: { flex: 1 },
});
