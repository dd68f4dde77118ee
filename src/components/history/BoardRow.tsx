import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDateFormat } from "../../i18n/useDateFormat";
import { sizes, spacing, useWindowLayout } from "../../theme";
import type { BoardSummary } from "../../types";
import { LAYOUT_ICONS } from "../layoutIcons";
import { Badge, Card, Icon, IconButton, Text, Touchable } from "../ui";
import { BoardProgress, hasProgress } from "./BoardProgress";
import { HighlightedText } from "./HighlightedText";
import { MatchingItem, formatMatchingItem } from "./MatchingItem";
import { rowStyles } from "./rowStyles";
import { SwipeToDelete } from "./SwipeToDelete";
import { Thumbnail } from "./Thumbnail";
import { useIsRowNarrow } from "./useIsRowNarrow";

const CHEVRON_SIZE = 28;

interface BoardRowProps {
  board: BoardSummary;
  searchText: string;
  onOpen: (board: BoardSummary) => void;
  onDelete: (board: BoardSummary) => void;
}

export const BoardRow = memo(function BoardRow({
  board,
  searchText,
  onOpen,
  onDelete,
}: BoardRowProps) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const isNarrow = useIsRowNarrow();
  const { formatRecentDate } = useDateFormat();
  const [isSwiping, setIsSwiping] = useState(false);
  const { title, layout, itemCount, checkedCount, matchingItem } = board;
  const layoutName = t(`common.layouts.${layout}`);
  const itemCountText = t("history.itemCount", { count: itemCount });
  const dateText = formatRecentDate(new Date(board.updatedAt));
  const progress = hasProgress(board) && <BoardProgress board={board} />;
  const accessibleName = [
    title,
    layoutName,
    itemCountText,
    dateText,
    hasProgress(board) && t("history.progress", { checkedCount, itemCount }),
    matchingItem && t("history.matchingItem", { text: formatMatchingItem(matchingItem) }),
  ]
    .filter(Boolean)
    .join(", ");

  // Releasing a mouse button at the end of a swipe also counts as a press.
  function openUnlessSwiping() {
    if (!isSwiping) {
      onOpen(board);
    }
  }

  return (
    <SwipeToDelete onDelete={() => onDelete(board)} onSwipingChange={setIsSwiping}>
      <Card style={styles.card}>
        <Touchable aria-label={accessibleName} onPress={openUnlessSwiping} style={rowStyles.row}>
          <Thumbnail path={board.thumbnailPath} fallbackIcon={LAYOUT_ICONS[layout]} />
          <View style={[rowStyles.texts, isCompact && rowStyles.compactTexts]}>
            <HighlightedText
              text={title}
              searchText={searchText}
              variant={isCompact ? "label" : "labelLarge"}
              numberOfLines={2}
              style={isCompact && styles.compactTitle}
            />
            <View style={rowStyles.details}>
              <Badge label={layoutName} tone="primary" icon={LAYOUT_ICONS[layout]} />
              <Text variant={isCompact ? "small" : "caption"} color="textMuted">
                {`${itemCountText} · ${dateText}`}
              </Text>
            </View>
            {matchingItem && <MatchingItem item={matchingItem} searchText={searchText} />}
            {isNarrow && progress}
          </View>
          {!isNarrow && progress}
          {!isCompact && (
            <View style={styles.chevron}>
              <Icon name="chevron-right" size={CHEVRON_SIZE} />
            </View>
          )}
        </Touchable>
        {/* A sibling of the row, since a screen reader cannot reach a button inside a button. */}
        <IconButton
          icon="delete-outline"
          iconSize={22}
          label={t("history.deleteBoard.action", { title })}
          onPress={() => onDelete(board)}
          style={isCompact ? styles.compactDeleteButton : styles.deleteButton}
        />
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { justifyContent: "center" },
  compactTitle: { marginRight: sizes.touchTarget - spacing.sm },
  chevron: { marginLeft: sizes.touchTarget },
  deleteButton: { position: "absolute", right: spacing.md + CHEVRON_SIZE },
  compactDeleteButton: { position: "absolute", top: 0, right: 0 },
});
