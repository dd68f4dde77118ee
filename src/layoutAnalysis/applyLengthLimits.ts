import { getExcessLength, splitIntoChunks } from "../board/textLength";
import { MAX_LENGTHS } from "../types";
import type { BoardDraft, DraftItem } from "./boardDraft";

function limitItem(item: DraftItem): DraftItem[] {
  const ownerFits = getExcessLength(item.owner, MAX_LENGTHS.owner) === 0;
  const owner = ownerFits ? item.owner : "";
  const text = ownerFits ? item.text : `${item.text} @${item.owner}`;
  return splitIntoChunks(text, MAX_LENGTHS.itemText).map((chunk) => ({
    ...item,
    text: chunk.trim(),
    owner,
  }));
}

function createTextItem(text: string, columnIndex: number | null): DraftItem {
  return { text, checked: false, owner: "", dueDate: null, sourceTokenIds: [], columnIndex };
}

/** Brings `draft` within `MAX_LENGTHS`. Text that does not fit its field becomes item text. */
export function applyLengthLimits(draft: BoardDraft): BoardDraft {
  const overflowItems: DraftItem[] = [];

  function limitName(name: string | null, maxLength: number, columnIndex: number | null) {
    if (name === null || getExcessLength(name, maxLength) === 0) {
      return name;
    }
    overflowItems.push(createTextItem(name, columnIndex));
    return null;
  }

  const title = limitName(draft.title, MAX_LENGTHS.title, draft.layout === "kanban" ? 0 : null);
  const columnNames = draft.columnNames.map((name, columnIndex) =>
    limitName(name, MAX_LENGTHS.columnName, columnIndex),
  );
  const items = [...overflowItems, ...draft.items]
    .flatMap(limitItem)
    .sort((a, b) => (a.columnIndex ?? 0) - (b.columnIndex ?? 0));
  return { layout: draft.layout, title, columnNames, items };
}
