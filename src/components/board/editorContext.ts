import { createContext, useContext } from "react";

export type CaretPosition = "start" | "end";

export type EditorSheet =
  | { type: "export" | "reminders" | "deleteBoard" | "boardMenu" | "addColumn" }
  | { type: "itemMenu" | "owner" | "dueDate" | "moveTo" | "split"; itemId: string }
  | { type: "columnMenu" | "renameColumn"; columnId: string };

export interface ItemSelection {
  itemId: string;
  /** Where the caret starts while the item's text is being edited, and otherwise null. */
  caretPosition: CaretPosition | null;
  isSourceOpen: boolean;
}

/** The object never changes, so reading it does not re-render a row. */
export interface EditorActions {
  startEditing(itemId: string, caretPosition?: CaretPosition): void;
  /** Does nothing when another item is being edited by now. */
  stopEditing(itemId: string): void;
  openSource(itemId: string): void;
  closeSource(): void;
  openSheet(sheet: EditorSheet): void;
  closeSheet(): void;
  /** Offers to undo the last edit, until the next one. */
  showUndoToast(message: string): void;
}

export const EditorActionsContext = createContext<EditorActions | null>(null);
export const SelectionContext = createContext<ItemSelection | null>(null);

export function useEditorActions(): EditorActions {
  const actions = useContext(EditorActionsContext);
  if (actions === null) {
    throw new Error("useEditorActions must be called inside EditorActionsContext");
  }
  return actions;
}
