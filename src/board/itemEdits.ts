import type { BoardDocument, Item } from "../types";
import { insertEntry } from "./ordering";
import { joinLines } from "./tokenText";

/** An index within one kanban column, or within the whole list when `columnId` is null. */
export interface ItemPosition {
  columnId: string | null;
  index: number;
}

export type ItemChanges = Partial<
  Pick<Item, "text" | "checked" | "owner" | "dueDate" | "sourceTokenIds">
>;

export function getItem(document: BoardDocument, itemId: string): Item {
  const item = document.items.find(({ id }) => id === itemId);
  if (item === undefined) {
    throw new Error(`itemId must identify an item of the board; received ${itemId}`);
  }
  return item;
}

export function getColumnItems(document: BoardDocument, columnId: string | null): Item[] {
  return document.items.filter((item) => item.columnId === columnId);
}

export function getItemPosition(document: BoardDocument, itemId: string): ItemPosition {
  const item = getItem(document, itemId);
  return { columnId: item.columnId, index: getColumnItems(document, item.columnId).indexOf(item) };
}

/** Replaces the items of one column and keeps `document.items` sorted by column. */
export function setColumnItems(
  document: BoardDocument,
  columnId: string | null,
  columnItems: Item[],
): BoardDocument {
  if (columnId === null) {
    return { ...document, items: columnItems };
  }
  const items = document.columns.flatMap(({ id }) =>
    id === columnId ? columnItems : getColumnItems(document, id),
  );
  return { ...document, items };
}

function insertItem(document: BoardDocument, item: Item, position: ItemPosition): BoardDocument {
  const { columnId, index } = position;
  const columnItems = insertEntry(getColumnItems(document, columnId), { ...item, columnId }, index);
  return setColumnItems(document, columnId, columnItems);
}

function replaceItem(document: BoardDocument, newItem: Item): BoardDocument {
  const items = document.items.map((item) => (item.id === newItem.id ? newItem : item));
  return { ...document, items };
}

export function addItem(
  document: BoardDocument,
  itemId: string,
  position: ItemPosition,
): BoardDocument {
  const item: Item = {
    id: itemId,
    boardId: document.board.id,
    columnId: position.columnId,
    order: 0,
    text: "",
    checked: false,
    owner: "",
    dueDate: null,
    sourceTokenIds: [],
    reminderId: null,
  };
  return insertItem(document, item, position);
}

export function updateItem(
  document: BoardDocument,
  itemId: string,
  changes: ItemChanges,
): BoardDocument {
  const item = getItem(document, itemId);
  const fieldNames = Object.keys(changes) as (keyof ItemChanges)[];
  const isChanged = fieldNames.some((fieldName) => changes[fieldName] !== item[fieldName]);
  return isChanged ? replaceItem(document, { ...item, ...changes }) : document;
}

export function deleteItem(document: BoardDocument, itemId: string): BoardDocument {
  return { ...document, items: document.items.filter(({ id }) => id !== itemId) };
}

/** `position.index` is the index that the item has after the move. */
export function moveItem(
  document: BoardDocument,
  itemId: string,
  position: ItemPosition,
): BoardDocument {
  const { columnId, index } = getItemPosition(document, itemId);
  if (columnId === position.columnId && index === position.index) {
    return document;
  }
  return insertItem(deleteItem(document, itemId), getItem(document, itemId), position);
}

/** An item has one owner and one date, so differing values of `nextItem` move into the text. */
export function getMergedItem(item: Item, nextItem: Item): Item {
  const owner = item.owner || nextItem.owner;
  const dueDate = item.dueDate ?? nextItem.dueDate;
  const textParts = [
    joinLines([item.text, nextItem.text]),
    nextItem.owner !== "" && nextItem.owner !== owner ? `@${nextItem.owner}` : "",
    nextItem.dueDate !== null && nextItem.dueDate !== dueDate ? nextItem.dueDate : "",
  ];
  return {
    ...item,
    text: textParts.filter((part) => part !== "").join(" "),
    checked: item.checked && nextItem.checked,
    owner,
    dueDate,
    sourceTokenIds: [...new Set([...item.sourceTokenIds, ...nextItem.sourceTokenIds])],
    reminderId: item.reminderId ?? nextItem.reminderId,
  };
}

export function mergeItems(
  document: BoardDocument,
  itemId: string,
  nextItemId: string,
): BoardDocument {
  const mergedItem = getMergedItem(getItem(document, itemId), getItem(document, nextItemId));
  return replaceItem(deleteItem(document, nextItemId), mergedItem);
}

/** The item keeps `text` and its reminder. `newItems` follow it and inherit its other fields. */
export function splitItem(
  document: BoardDocument,
  itemId: string,
  text: string,
  newItems: Pick<Item, "id" | "text">[],
): BoardDocument {
  const item = getItem(document, itemId);
  const { columnId, index } = getItemPosition(document, itemId);
  let result = replaceItem(document, { ...item, text });
  newItems.forEach((newItem, offset) => {
    const position = { columnId, index: index + 1 + offset };
    result = insertItem(result, { ...item, ...newItem, reminderId: null }, position);
  });
  return result;
}
