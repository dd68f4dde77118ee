/** An ISO 8601 instant in UTC, such as `2027-03-04T09:30:00.000Z`. */
export type Timestamp = string;

/** A calendar day as `yyyy-mm-dd`. It has no time zone and never passes through UTC. */
export type DateOnly = string;

export type BoardLayout = "checklist" | "kanban" | "notes";

/** Maximum lengths in code points. */
export const MAX_LENGTHS = { title: 120, columnName: 60, itemText: 1000, owner: 60 } as const;

export interface Board {
  id: string;
  title: string;
  layout: BoardLayout;
  captureId: string | null;
  /** In display order. Empty unless `layout` is kanban. */
  columnIds: string[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
  exportedAt: Timestamp | null;
}

export interface Column {
  id: string;
  boardId: string;
  name: string;
  order: number;
}

export interface Item {
  id: string;
  boardId: string;
  /** Null unless the board's layout is kanban. */
  columnId: string | null;
  /** An integer sort key within the item's column or list. Values need not be consecutive. */
  order: number;
  text: string;
  checked: boolean;
  owner: string;
  dueDate: DateOnly | null;
  sourceTokenIds: string[];
  reminderId: string | null;
}

/** A board with its content. `columns` is sorted by `order`, and `items` by column, then `order`. */
export interface BoardDocument {
  board: Board;
  columns: Column[];
  items: Item[];
}

/** One row of History. */
export interface BoardSummary extends Pick<Board, "id" | "title" | "layout" | "updatedAt"> {
  itemCount: number;
  checkedCount: number;
  thumbnailPath: string | null;
  /** The first item that matches a search, or null when there is no search or the title matches. */
  matchingItem: Pick<Item, "text" | "owner"> | null;
}
