import type { BoardLayout, Item } from "../types";

export interface DraftItem extends Pick<
  Item,
  "text" | "checked" | "owner" | "dueDate" | "sourceTokenIds"
> {
  /** An index into `columnNames`. Null unless the layout is kanban. */
  columnIndex: number | null;
}

/** The content of a board before it has ids, timestamps and translated default names. */
export interface BoardDraft {
  layout: BoardLayout;
  /** Null selects the default title. */
  title: string | null;
  /** Empty unless the layout is kanban. Null selects the default column name. */
  columnNames: (string | null)[];
  /** In reading order, column by column. */
  items: DraftItem[];
}
