import { MAX_LENGTHS } from "../types";
import type { BoardDraft, DraftItem } from "./boardDraft";

const SENTENCE_END = /[。！？；]|[.!?;] /g;
const WORD_END = /[ ，、]/g;

export function fitsLength(text: string, maxLength: number): boolean {
  return Array.from(text).length <= maxLength;
}

/** Returns the index after the last match in the second half of `text`, or null. */
function findLastBreak(text: string, pattern: RegExp): number | null {
  const match = [...text.matchAll(pattern)].pop();
  return match && match.index >= text.length / 2 ? match.index + match[0].length : null;
}

/** Splits after a sentence if possible, else after a word, else at the limit. */
function splitText(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  const codePoints = Array.from(text);
  let offset = 0;
  while (codePoints.length - offset > maxLength) {
    const head = codePoints.slice(offset, offset + maxLength).join("");
    const end = findLastBreak(head, SENTENCE_END) ?? findLastBreak(head, WORD_END) ?? head.length;
    const part = head.slice(0, end);
    parts.push(part.trim());
    offset += Array.from(part).length;
  }
  return [...parts, codePoints.slice(offset).join("").trim()];
}

function limitItem(item: DraftItem): DraftItem[] {
  const ownerFits = fitsLength(item.owner, MAX_LENGTHS.owner);
  const owner = ownerFits ? item.owner : "";
  const text = ownerFits ? item.text : `${item.text} @${item.owner}`;
  return splitText(text, MAX_LENGTHS.itemText).map((part) => ({ ...item, text: part, owner }));
}

function createTextItem(text: string, columnIndex: number | null): DraftItem {
  return { text, checked: false, owner: "", dueDate: null, sourceTokenIds: [], columnIndex };
}

/** Brings `draft` within `MAX_LENGTHS`. Text that does not fit its field becomes item text. */
export function applyLengthLimits(draft: BoardDraft): BoardDraft {
  const overflowItems: DraftItem[] = [];

  function limitName(name: string | null, maxLength: number, columnIndex: number | null) {
    if (name === null || fitsLength(name, maxLength)) {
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
