import type { BoardDocument, Column } from "../types";
import { getColumnItems, setColumnItems } from "./itemEdits";
import { insertEntry, ORDER_STEP } from "./ordering";

export type NewColumn = Pick<Column, "id" | "name">;

/** Sets the columns, and sorts the items and `board.columnIds` to match. */
export function setColumns(document: BoardDocument, columns: Column[]): BoardDocument {
  return {
    board: { ...document.board, columnIds: columns.map(({ id }) => id) },
    columns,
    items: columns.flatMap(({ id }) => getColumnItems(document, id)),
  };
}

function getColumnIndex(document: BoardDocument, columnId: string): number {
  const index = document.columns.findIndex(({ id }) => id === columnId);
  if (index === -1) {
    throw new Error(`columnId must identify a column of the board; received ${columnId}`);
  }
  return index;
}

export function addColumn(document: BoardDocument, newColumn: NewColumn): BoardDocument {
  const column = { ...newColumn, boardId: document.board.id, order: 0 };
  return setColumns(document, insertEntry(document.columns, column, document.columns.length));
}

export function renameColumn(
  document: BoardDocument,
  columnId: string,
  name: string,
): BoardDocument {
  if (document.columns[getColumnIndex(document, columnId)].name === name) {
    return document;
  }
  const columns = document.columns.map((column) =>
    column.id === columnId ? { ...column, name } : column,
  );
  return { ...document, columns };
}

export function moveColumn(
  document: BoardDocument,
  columnId: string,
  index: number,
): BoardDocument {
  const currentIndex = getColumnIndex(document, columnId);
  if (currentIndex === index) {
    return document;
  }
  const otherColumns = document.columns.filter(({ id }) => id !== columnId);
  return setColumns(document, insertEntry(otherColumns, document.columns[currentIndex], index));
}

/** Returns the column that receives the items of a deleted column, or null for the only column. */
export function getNeighborColumn(document: BoardDocument, columnId: string): Column | null {
  const index = getColumnIndex(document, columnId);
  return document.columns[index === 0 ? 1 : index - 1] ?? null;
}

/** Appends the column's items to its neighbor. The only column is not deleted. */
export function deleteColumn(document: BoardDocument, columnId: string): BoardDocument {
  const neighbor = getNeighborColumn(document, columnId);
  if (neighbor === null) {
    return document;
  }
  const neighborItems = getColumnItems(document, neighbor.id);
  const lastOrder = neighborItems.at(-1)?.order ?? 0;
  const movedItems = getColumnItems(document, columnId).map((item, index) => ({
    ...item,
    columnId: neighbor.id,
    order: lastOrder + (index + 1) * ORDER_STEP,
  }));
  const otherColumns = document.columns.filter(({ id }) => id !== columnId);
  return setColumnItems(setColumns(document, otherColumns), neighbor.id, [
    ...neighborItems,
    ...movedItems,
  ]);
}
