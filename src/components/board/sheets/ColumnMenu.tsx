import { useTranslation } from "react-i18next";

import { getNeighborColumn } from "../../../board/columnEdits";
import { getColumnItems } from "../../../board/itemEdits";
import { useAppDispatch } from "../../../hooks/useStore";
import { editBoard } from "../../../store/board";
import type { BoardDocument, Column } from "../../../types";
import { MenuSheet } from "../../ui";
import type { MenuAction } from "../../ui";
import { useEditorActions } from "../editorContext";

export function ColumnMenu({ document, column }: { document: BoardDocument; column: Column }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openSheet, closeSheet, showUndoToast } = useEditorActions();
  const columnId = column.id;
  const index = document.columns.indexOf(column);
  const neighbor = getNeighborColumn(document, columnId);

  function deleteColumn() {
    const count = getColumnItems(document, columnId).length;
    dispatch(editBoard({ type: "deleteColumn", columnId }));
    showUndoToast(
      count === 0
        ? t("board.column.deleted")
        : t("board.column.itemsMoved", { count, name: neighbor?.name }),
    );
  }

  const actions: MenuAction[] = [
    {
      label: t("board.column.rename"),
      icon: "edit",
      onPress: () => openSheet({ type: "renameColumn", columnId }),
    },
    {
      label: t("board.column.moveLeft"),
      icon: "arrow-back",
      disabled: index === 0,
      onPress: () => dispatch(editBoard({ type: "moveColumn", columnId, index: index - 1 })),
    },
    {
      label: t("board.column.moveRight"),
      icon: "arrow-forward",
      disabled: index === document.columns.length - 1,
      onPress: () => dispatch(editBoard({ type: "moveColumn", columnId, index: index + 1 })),
    },
    {
      label: t("board.column.delete"),
      icon: "delete-outline",
      isDestructive: true,
      disabled: neighbor === null,
      onPress: deleteColumn,
    },
  ];

  return <MenuSheet title={column.name} actions={actions} onClose={closeSheet} />;
}
