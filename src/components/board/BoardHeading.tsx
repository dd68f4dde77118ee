import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectColumns, switchToLayout } from "../../store/board";
import { spacing, useWindowLayout } from "../../theme";
import type { BoardLayout } from "../../types";
import { LAYOUT_ICONS } from "../layoutIcons";
import { Button, SegmentedControl } from "../ui";
import { BoardSummaryText } from "./BoardSummaryText";
import { BoardTitle } from "./BoardTitle";
import { useEditorActions } from "./editorContext";

const LAYOUTS: BoardLayout[] = ["checklist", "kanban", "notes"];

interface BoardHeadingProps {
  layout: BoardLayout;
  /** Undefined for a board without a capture. */
  onReviewText?: () => void;
}

export function BoardHeading({ layout, onReviewText }: BoardHeadingProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showUndoToast } = useEditorActions();
  const { isCompact, isWide, isShort, gutter } = useWindowLayout();
  const columnCount = useAppSelector((state) => selectColumns(state).length);
  const isStacked = isCompact || !(isWide || isShort);
  const paddingVertical = isCompact || isShort ? spacing.md : spacing.lg + spacing.xs;

  function switchLayout(nextLayout: BoardLayout) {
    const columnNames = { toDo: t("common.columns.toDo"), done: t("common.columns.done") };
    dispatch(switchToLayout(nextLayout, columnNames));
    if (columnCount > 0) {
      showUndoToast(t("board.columnsRemoved", { count: columnCount }));
    }
  }

  return (
    <View style={[styles.heading, { paddingHorizontal: gutter, paddingVertical }]}>
      <View style={styles.titleBlock}>
        <BoardTitle />
        {!isShort && <BoardSummaryText layout={layout} />}
      </View>
      <View style={[styles.controls, isStacked && styles.stackedControls]}>
        {onReviewText && !isCompact && (
          <Button
            label={t("board.reviewText")}
            icon="image-search"
            variant="plain"
            onPress={onReviewText}
          />
        )}
        <SegmentedControl
          label={t("board.layout")}
          options={LAYOUTS.map((value) => ({
            value,
            label: t(`common.layouts.${value}`),
            icon: LAYOUT_ICONS[value],
          }))}
          value={layout}
          onChange={switchLayout}
          style={isCompact && styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.lg,
    rowGap: spacing.md,
  },
  titleBlock: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  controls: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: spacing.sm },
  stackedControls: { width: "100%", flexDirection: "row-reverse", justifyContent: "space-between" },
  fill: { width: "100%" },
});
