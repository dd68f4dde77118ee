import type { BoardDocument, BoardLayout, Item } from "../types";
import { addColumn, deleteColumn, moveColumn, renameColumn } from "./columnEdits";
import type { NewColumn } from "./columnEdits";
import { addItem, deleteItem, mergeItems, moveItem, splitItem, updateItem } from "./itemEdits";
import type { ItemChanges, ItemPosition } from "./itemEdits";
import { switchLayout } from "./switchLayout";
import type { DefaultColumns } from "./switchLayout";

/** One undoable change. `typeTitle` and `typeItemText` are keystrokes, which undo coalesces. */
export type BoardEdit =
  | { type: "typeTitle"; title: string }
  | { type: "typeItemText"; itemId: string; text: string }
  | { type: "updateItem"; itemId: string; changes: ItemChanges }
  | { type: "addItem"; itemId: string; position: ItemPosition }
  | { type: "deleteItem"; itemId: string }
  | { type: "moveItem"; itemId: string; position: ItemPosition }
  | { type: "mergeItems"; itemId: string; nextItemId: string }
  | { type: "splitItem"; itemId: string; text: string; newItems: Pick<Item, "id" | "text">[] }
  | { type: "addColumn"; column: NewColumn }
  | { type: "renameColumn"; columnId: string; name: string }
  | { type: "moveColumn"; columnId: string; index: number }
  | { type: "deleteColumn"; columnId: string }
  | { type: "switchLayout"; layout: BoardLayout; defaultColumns: DefaultColumns }
  | { type: "batch"; edits: BoardEdit[] };

function setTitle(document: BoardDocument, title: string): BoardDocument {
  return title === document.board.title
    ? document
    : { ...document, board: { ...document.board, title } };
}

/** Returns `document` itself when `edit` changes nothing. Unchanged rows keep their identity. */
export function applyEdit(document: BoardDocument, edit: BoardEdit): BoardDocument {
  switch (edit.type) {
    case "typeTitle":
      return setTitle(document, edit.title);
    case "typeItemText":
      return updateItem(document, edit.itemId, { text: edit.text });
    case "updateItem":
      return updateItem(document, edit.itemId, edit.changes);
    case "addItem":
      return addItem(document, edit.itemId, edit.position);
    case "deleteItem":
      return deleteItem(document, edit.itemId);
    case "moveItem":
      return moveItem(document, edit.itemId, edit.position);
    case "mergeItems":
      return mergeItems(document, edit.itemId, edit.nextItemId);
    case "splitItem":
      return splitItem(document, edit.itemId, edit.text, edit.newItems);
    case "addColumn":
      return addColumn(document, edit.column);
    case "renameColumn":
      return renameColumn(document, edit.columnId, edit.name);
    case "moveColumn":
      return moveColumn(document, edit.columnId, edit.index);
    case "deleteColumn":
      return deleteColumn(document, edit.columnId);
    case "switchLayout":
      return switchLayout(document, edit.layout, edit.defaultColumns);
    case "batch":
      return edit.edits.reduce(applyEdit, document);
  }
}
