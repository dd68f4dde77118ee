// Edits that need new ids or depend on an item's neighbors. A returned id is the item to focus.
import { getColumnItems, getItem, getItemPosition, getMergedItem } from "../../board/itemEdits";
import type { ItemPosition } from "../../board/itemEdits";
import { getExcessLength, splitIntoChunks } from "../../board/textLength";
import { MAX_LENGTHS } from "../../types";
import type { BoardLayout } from "../../types";
import type { AppThunk } from "../createAppStore";
import { selectOpenDocument } from "./boardSelectors";
import { editBoard } from "./boardSlice";

export function addItemAt(position: ItemPosition): AppThunk<string> {
  return (dispatch, _getState, { createId }) => {
    const itemId = createId();
    dispatch(editBoard({ type: "addItem", itemId, position }));
    return itemId;
  };
}

/** Splits the text at `offset`. With no text on one side, an empty item is added on that side. */
export function splitItemAt(itemId: string, offset: number): AppThunk<string> {
  return (dispatch, getState, { createId }) => {
    const document = selectOpenDocument(getState());
    const { text } = getItem(document, itemId);
    const { columnId, index } = getItemPosition(document, itemId);
    const textBefore = text.slice(0, offset).trimEnd();
    const textAfter = text.slice(offset).trimStart();
    if (textBefore === "" || textAfter === "") {
      return dispatch(addItemAt({ columnId, index: textAfter === "" ? index + 1 : index }));
    }
    const newItem = { id: createId(), text: textAfter };
    dispatch(editBoard({ type: "splitItem", itemId, text: textBefore, newItems: [newItem] }));
    return newItem.id;
  };
}

/** Stores over-long `text` whole, by continuing it in new items after the item. */
export function storeLongText(itemId: string, text: string): AppThunk {
  return (dispatch, _getState, { createId }) => {
    const [firstChunk, ...otherChunks] = splitIntoChunks(text, MAX_LENGTHS.itemText);
    const newItems = otherChunks.map((chunk) => ({ id: createId(), text: chunk }));
    dispatch(editBoard({ type: "splitItem", itemId, text: firstChunk, newItems }));
  };
}

/** Returns false, and changes nothing, when the merged text would exceed the length limit. */
export function mergeIfWithinLimit(itemId: string, nextItemId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const document = selectOpenDocument(getState());
    const { text } = getMergedItem(getItem(document, itemId), getItem(document, nextItemId));
    const isWithinLimit = getExcessLength(text, MAX_LENGTHS.itemText) === 0;
    if (isWithinLimit) {
      dispatch(editBoard({ type: "mergeItems", itemId, nextItemId }));
    }
    return isWithinLimit;
  };
}

/** Returns the id of the previous item of the column, or null for the first item. */
export function deleteItemBackward(itemId: string): AppThunk<string | null> {
  return (dispatch, getState) => {
    const document = selectOpenDocument(getState());
    const { columnId, index } = getItemPosition(document, itemId);
    dispatch(editBoard({ type: "deleteItem", itemId }));
    return index === 0 ? null : getColumnItems(document, columnId)[index - 1].id;
  };
}

export function switchToLayout(
  layout: BoardLayout,
  columnNames: { toDo: string; done: string },
): AppThunk {
  return (dispatch, _getState, { createId }) => {
    const defaultColumns = {
      toDo: { id: createId(), name: columnNames.toDo },
      done: { id: createId(), name: columnNames.done },
    };
    dispatch(editBoard({ type: "switchLayout", layout, defaultColumns }));
  };
}
