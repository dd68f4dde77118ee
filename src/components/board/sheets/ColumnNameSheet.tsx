import { useTranslation } from "react-i18next";

import { useServices } from "../../../hooks/useServices";
import { useAppDispatch } from "../../../hooks/useStore";
import { editBoard } from "../../../store/board";
import { MAX_LENGTHS } from "../../../types";
import type { Column } from "../../../types";
import { useEditorActions } from "../editorContext";
import { NameSheet } from "./NameSheet";

/** Renames `column`, or adds a column when it is null. A blank name changes nothing. */
export function ColumnNameSheet({ column }: { column: Column | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const { closeSheet } = useEditorActions();

  function submitName(name: string) {
    closeSheet();
    if (name === "") {
      return;
    }
    dispatch(
      column === null
        ? editBoard({ type: "addColumn", column: { id: createId(), name } })
        : editBoard({ type: "renameColumn", columnId: column.id, name }),
    );
  }

  return (
    <NameSheet
      title={t(column === null ? "board.column.add" : "board.column.rename")}
      fieldLabel={t("board.column.name")}
      submitLabel={t(column === null ? "board.add" : "board.save")}
      initialName={column?.name ?? ""}
      maxLength={MAX_LENGTHS.columnName}
      onSubmit={submitName}
      onClose={closeSheet}
    />
  );
}
