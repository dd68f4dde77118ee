import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppDispatch } from "../../../hooks/useStore";
import { editBoard } from "../../../store/board";
import { spacing } from "../../../theme";
import type { Item } from "../../../types";
import { Checkbox, IconButton } from "../../ui";
import { useEditorActions } from "../editorContext";
import type { ItemSelection } from "../editorContext";
import { DueDateButton, OwnerButton, SourceButton } from "./ItemFieldButtons";
import { ItemText } from "./ItemText";
import type { ItemVariant } from "./itemVariants";

interface ItemContentProps {
  item: Item;
  variant: ItemVariant;
  selection: ItemSelection | null;
}

export function ItemContent({ item, variant, selection }: ItemContentProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openSheet } = useEditorActions();
  const itemId = item.id;
  const name = item.text || t("board.item.empty");
  const isTableRow = variant === "tableRow";
  const isSelected = selection !== null;
  const sourceButton = <SourceButton itemId={itemId} isOpen={selection?.isSourceOpen ?? false} />;

  return (
    <>
      {variant !== "paragraph" && (
        <Checkbox
          label={name}
          isChecked={item.checked}
          onChange={(checked) =>
            dispatch(editBoard({ type: "updateItem", itemId, changes: { checked } }))
          }
        />
      )}
      <View style={[styles.main, variant === "paragraph" && styles.paragraph]}>
        <ItemText item={item} variant={variant} caretPosition={selection?.caretPosition ?? null} />
        {!isTableRow && (isSelected || item.owner !== "" || item.dueDate !== null) && (
          // Empty fields appear on the selected item only, which keeps the other items short.
          <View style={[styles.fieldRow, variant === "card" && styles.cardFieldRow]}>
            {(isSelected || item.owner !== "") && <OwnerButton item={item} />}
            {(isSelected || item.dueDate !== null) && <DueDateButton item={item} />}
            {isSelected && sourceButton}
          </View>
        )}
      </View>
      {isTableRow && (
        <>
          <View style={styles.ownerColumn}>
            <OwnerButton item={item} />
          </View>
          <View style={styles.dueDateColumn}>
            <DueDateButton item={item} />
          </View>
          {sourceButton}
        </>
      )}
      <IconButton
        icon="more-horiz"
        label={t("board.item.actions", { text: name })}
        onPress={() => openSheet({ type: "itemMenu", itemId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  paragraph: { paddingLeft: spacing.md },
  fieldRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xs + 2,
    marginTop: -spacing.sm - 2,
  },
  cardFieldRow: { marginRight: -spacing.xxl - spacing.xs },
  ownerColumn: {
    flexDirection: "row",
    width: 124,
    marginLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  dueDateColumn: { flexDirection: "row", width: 164 },
});
