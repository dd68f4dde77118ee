import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { addItemAt, selectItemCount } from "../../store/board";
import { createStylesHook, radii, shadows, spacing, useWindowLayout } from "../../theme";
import { LAYOUT_ICONS } from "../layoutIcons";
import { Button, EmptyState } from "../ui";
import { DragArea } from "./drag/DragArea";
import { useEditorActions } from "./editorContext";
import type { ItemVariant } from "./item/itemVariants";
import { ItemList } from "./ItemList";

/** From this list width, at the default text size, owners and dates fit beside the text. */
const MIN_TABLE_WIDTH = 680;

interface ListBoardProps {
  layout: "checklist" | "notes";
  width: number;
}

export function ListBoard({ layout, width }: ListBoardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { startEditing } = useEditorActions();
  const { gutter } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const isEmpty = useAppSelector((state) => selectItemCount(state) === 0);
  const getOrigin = useCallback(() => ({ x: gutter, y: 0 }), [gutter]);
  const isTable = (width - 2 * gutter) / Math.max(1, fontScale) >= MIN_TABLE_WIDTH;
  const rowVariant: ItemVariant = isTable ? "tableRow" : "stackedRow";
  const variant = layout === "notes" ? "paragraph" : rowVariant;

  if (isEmpty) {
    return (
      <EmptyState
        icon={LAYOUT_ICONS[layout]}
        title={t(`board.empty.${layout}.title`)}
        message={t(`board.empty.${layout}.message`)}
      >
        <Button
          label={t(layout === "notes" ? "board.item.addParagraph" : "board.item.add")}
          icon="add"
          onPress={() => startEditing(dispatch(addItemAt({ columnId: null, index: 0 })))}
        />
      </EmptyState>
    );
  }
  return (
    <DragArea variant={variant}>
      <View style={[styles.viewport, { marginHorizontal: gutter }]}>
        <ItemList
          columnId={null}
          variant={variant}
          getOrigin={getOrigin}
          contentStyle={layout === "notes" ? styles.notesCard : styles.card}
        />
      </View>
    </DragArea>
  );
}

const useStyles = createStylesHook((colors) => {
  const card = {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  };
  return {
    viewport: { flex: 1, borderRadius: radii.card, overflow: "hidden" },
    card,
    notesCard: { ...card, paddingTop: spacing.md },
  };
});
