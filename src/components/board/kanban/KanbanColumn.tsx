import { memo, useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { useAppSelector } from "../../../hooks/useStore";
import { selectItemIds } from "../../../store/board";
import { createStylesHook, radii, sizes, spacing } from "../../../theme";
import type { Column } from "../../../types";
import { IconButton, Text, Touchable } from "../../ui";
import { useEditorActions } from "../editorContext";
import { ItemList } from "../ItemList";

const CARD_INSET = spacing.sm + 2;

interface KanbanColumnProps {
  column: Column;
  /** The column's left edge within the board's scrolling content. */
  left: number;
  width: number;
  boardScrollOffset: SharedValue<number>;
  showsCards: boolean;
  isDropTarget: boolean;
}

/** The list fills the board's height, and its content draws the background around the cards. */
export const KanbanColumn = memo(function KanbanColumn({
  column: { id: columnId, name },
  left,
  width,
  boardScrollOffset,
  showsCards,
  isDropTarget,
}: KanbanColumnProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSheet } = useEditorActions();
  const itemCount = useAppSelector((state) => selectItemIds(state, columnId).length);
  const headerHeightRef = useRef(0);
  const getOrigin = useCallback(
    () => ({ x: left + CARD_INSET - boardScrollOffset.get(), y: headerHeightRef.current }),
    [left, boardScrollOffset],
  );

  return (
    <View role="group" aria-label={name} style={[styles.column, { width }]}>
      <View
        onLayout={({ nativeEvent }) => {
          headerHeightRef.current = nativeEvent.layout.height;
        }}
        style={[styles.header, isDropTarget && styles.targetHeader]}
      >
        <Touchable
          aria-label={t("board.column.summary", { name, count: itemCount })}
          accessibilityHint={t("board.column.renameHint")}
          onPress={() => openSheet({ type: "renameColumn", columnId })}
          style={styles.nameButton}
        >
          <Text variant="labelLarge" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {itemCount}
          </Text>
        </Touchable>
        <IconButton
          icon="more-horiz"
          label={t("board.column.actions", { name })}
          onPress={() => openSheet({ type: "columnMenu", columnId })}
        />
      </View>
      {showsCards && (
        <ItemList
          columnId={columnId}
          variant="card"
          getOrigin={getOrigin}
          contentStyle={isDropTarget ? styles.targetContent : styles.content}
        />
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => {
  const content = {
    paddingTop: 2,
    paddingHorizontal: CARD_INSET,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  };
  return {
    column: { borderRadius: radii.card, overflow: "hidden" },
    header: {
      flexDirection: "row",
      alignItems: "center",
      paddingVertical: spacing.xs + 2,
      paddingLeft: spacing.lg,
      paddingRight: CARD_INSET,
      backgroundColor: colors.surfaceMuted,
    },
    targetHeader: { backgroundColor: colors.dropTarget },
    nameButton: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
    },
    name: { flexShrink: 1 },
    content: { ...content, backgroundColor: colors.surfaceMuted },
    targetContent: { ...content, backgroundColor: colors.dropTarget },
  };
});
