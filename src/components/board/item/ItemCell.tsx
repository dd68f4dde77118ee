import { memo } from "react";
import { View } from "react-native";

import { useAppSelector } from "../../../hooks/useStore";
import { selectItem } from "../../../store/board";
import { createStylesHook, radii, shadows, spacing, useWindowLayout } from "../../../theme";
import { DragHandle } from "../drag/DragHandle";
import type { ItemSelection } from "../editorContext";
import { ItemContent } from "./ItemContent";
import type { ItemVariant } from "./itemVariants";

interface ItemCellProps {
  itemId: string;
  variant: ItemVariant;
  /** Null unless this item is the selected one. */
  selection?: ItemSelection | null;
  /** The item is being dragged, and this cell outlines where it would drop. */
  isDropPlaceholder?: boolean;
  /** This cell is the copy that follows the finger. */
  isLifted?: boolean;
}

/** Subscribes to one item, so that a change to an item re-renders only its own cell. */
export const ItemCell = memo(function ItemCell({
  itemId,
  variant,
  selection = null,
  isDropPlaceholder = false,
  isLifted = false,
}: ItemCellProps) {
  const styles = useStyles();
  const { isCompact } = useWindowLayout();
  const item = useAppSelector((state) => selectItem(state, itemId));

  if (item === undefined) {
    return null;
  }
  const isCard = variant === "card";
  const isHighlighted =
    selection !== null && (selection.isSourceOpen || selection.caretPosition !== null);

  return (
    <View
      testID={isDropPlaceholder ? "drop-placeholder" : "board-item"}
      style={isCard && styles.cardGap}
    >
      <View
        // A flattened view re-parents the handle when its opacity changes, which ends the gesture.
        collapsable={false}
        style={[
          styles.frame,
          styles[variant],
          isHighlighted && (isCard ? styles.highlightedCard : styles.highlightedRow),
          isLifted && styles.lifted,
          isDropPlaceholder && styles.hidden,
        ]}
      >
        {!isCard && !isCompact && <DragHandle itemId={itemId} />}
        {/* The key ends the press that became a drag, which would otherwise fire on release. */}
        <ItemContent
          key={String(isDropPlaceholder)}
          item={item}
          variant={variant}
          selection={selection}
        />
      </View>
      {isDropPlaceholder && (
        <View style={[styles.outline, isCard ? styles.cardOutline : styles.rowOutline]} />
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => {
  const row = { paddingHorizontal: spacing.xs, borderBottomWidth: 1, borderColor: colors.border };
  return {
    frame: { flexDirection: "row", alignItems: "flex-start" },
    tableRow: { ...row, paddingLeft: 0, paddingVertical: spacing.md - 1 },
    stackedRow: { ...row, paddingVertical: spacing.xs + 2 },
    paragraph: { paddingHorizontal: spacing.xs, paddingVertical: 2 },
    card: {
      paddingVertical: 2,
      borderRadius: radii.md,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    cardGap: { paddingBottom: spacing.sm },
    highlightedRow: { backgroundColor: colors.primarySoft },
    highlightedCard: { boxShadow: `inset 0px 0px 0px 2px ${colors.primary}` },
    lifted: { borderRadius: radii.md, backgroundColor: colors.surface, boxShadow: shadows.raised },
    hidden: { opacity: 0 },
    outline: {
      position: "absolute",
      borderWidth: 2,
      borderStyle: "dashed",
      borderColor: colors.primary,
      borderRadius: radii.md,
      opacity: 0.5,
    },
    rowOutline: { inset: spacing.xs, backgroundColor: colors.primarySoft },
    cardOutline: { top: 0, right: 0, bottom: spacing.sm, left: 0 },
  };
});
