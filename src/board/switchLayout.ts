import type { BoardDocument, BoardLayout } from "../types";
import { setColumns } from "./columnEdits";
import type { NewColumn } from "./columnEdits";
import { ORDER_STEP } from "./ordering";

/** The columns that a switch to kanban creates. */
export interface DefaultColumns {
  toDo: NewColumn;
  done: NewColumn;
}

function createColumns(document: BoardDocument, { toDo, done }: DefaultColumns): BoardDocument {
  const columns = [toDo, done].map((column, index) => ({
    ...column,
    boardId: document.board.id,
    order: index * ORDER_STEP,
  }));
  const items = document.items.map((item) => ({
    ...item,
    columnId: item.checked ? done.id : toDo.id,
  }));
  return setColumns({ ...document, items }, columns);
}

function removeColumns(document: BoardDocument): BoardDocument {
  const items = document.items.map((item, index) => ({
    ...item,
    columnId: null,
    order: index * ORDER_STEP,
  }));
  return { board: { ...document.board, columnIds: [] }, columns: [], items };
}

/** Changes only `columnId` and `order` of each item. */
export function switchLayout(
  document: BoardDocument,
  layout: BoardLayout,
  defaultColumns: DefaultColumns,
): BoardDocument {
  if (layout === document.board.layout) {
    return document;
  }
  const switchedDocument = { ...document, board: { ...document.board, layout } };
  if (layout === "kanban") {
    return createColumns(switchedDocument, defaultColumns);
  }
  return document.board.layout === "kanban" ? removeColumns(switchedDocument) : switchedDocument;
}
