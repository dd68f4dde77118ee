import { ORDER_STEP } from "../board/ordering";
import type { BoardDocument, Column, Item } from "../types";
import { applyLengthLimits } from "./applyLengthLimits";
import type { BoardDraft } from "./boardDraft";

export interface BoardDocumentOptions {
  captureId: string | null;
  defaultTitle: string;
  defaultColumnName: string;
  createId: () => string;
  now: Date;
}

export function createBoardDocument(
  draft: BoardDraft,
  { captureId, defaultTitle, defaultColumnName, createId, now }: BoardDocumentOptions,
): BoardDocument {
  const { layout, title, columnNames, items: draftItems } = applyLengthLimits(draft);
  const boardId = createId();
  const columns = columnNames.map((name, index): Column => ({
    id: createId(),
    boardId,
    name: name ?? defaultColumnName,
    order: index * ORDER_STEP,
  }));
  const items = draftItems.map(({ columnIndex, ...fields }, index): Item => ({
    ...fields,
    id: createId(),
    boardId,
    columnId: columnIndex === null ? null : columns[columnIndex].id,
    order: index * ORDER_STEP,
    reminderId: null,
  }));
  return {
    board: {
      id: boardId,
      title: title ?? defaultTitle,
      layout,
      captureId,
      columnIds: columns.map((column) => column.id),
      createdAt: now.toISOString(),
      updatedAt: now.toISOString(),
      exportedAt: null,
    },
    columns,
    items,
  };
}
