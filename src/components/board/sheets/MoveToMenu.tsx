import { useTranslation } from "react-i18next";

import { getColumnItems } from "../../../board/itemEdits";
import { useAppDispatch } from "../../../hooks/useStore";
import { editBoard } from "../../../store/board";
import type { Column } from "../../../types";
import { MenuSheet, useToast } from "../../ui";
import type { MenuAction } from "../../ui";
import { useEditorActions } from "../editorContext";
import type { ItemSheetProps } from "./itemSheetProps";

export function MoveToMenu({ document, item }: ItemSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { closeSheet } = useEditorActions();

  function moveToColumn({ id: columnId, name }: Column) {
    const position = { columnId, index: getColumnItems(document, columnId).length };
    dispatch(editBoard({ type: "moveItem", itemId: item.id, position }));
    // The column may be off screen.
    showToast({ message: t("board.item.moved", { name }), tone: "success" });
  }

  const actions = document.columns.map<MenuAction>((column) => ({
    label: column.name,
    icon: column.id === item.columnId ? "check" : "view-column",
    disabled: column.id === item.columnId,
    onPress: () => moveToColumn(column),
  }));

  return <MenuSheet title={t("board.item.moveTo")} actions={actions} onClose={closeSheet} />;
}
