import type { BoardLayout, Item } from "../types";
import { findDueDate } from "./itemLine/findDueDate";
import { findLeadingMark } from "./itemLine/findLeadingMark";
import { findOwner } from "./itemLine/findOwner";
import { foldToAscii, maskSpan, normalizeSpaces } from "./itemLine/lineText";
import { removeSpans } from "./itemLine/removeSpans";

export type ParsedItemLine = Pick<Item, "text" | "checked" | "owner" | "dueDate">;

/**
 * Separates the leading mark, the owner and the due date from the text of one item.
 * A date without a year takes the year of `referenceDate`.
 */
export function parseItemLine(line: string, referenceDate: Date): ParsedItemLine {
  const normalizedLine = normalizeSpaces(line);
  const mark = findLeadingMark(normalizedLine);
  const content = normalizedLine.slice(mark?.length ?? 0);
  const foldedContent = foldToAscii(content);

  // The date is found first, because it ends the name in "@Lin2025-03-04".
  const date = findDueDate(foldedContent, referenceDate);
  const owner = findOwner(date ? maskSpan(foldedContent, date, " ") : foldedContent);

  const fieldSpans = [date, owner].filter((span) => span !== null);
  return {
    text: fieldSpans.length > 0 ? removeSpans(content, fieldSpans) : content,
    checked: mark?.checked ?? false,
    owner: owner ? foldedContent.slice(owner.nameSpan.start, owner.nameSpan.end) : "",
    dueDate: date?.dueDate ?? null,
  };
}

/** Parses `line` for a checklist or kanban item. Notes keep their text as written. */
export function readItemFields(
  line: string,
  layout: BoardLayout,
  referenceDate: Date,
): ParsedItemLine {
  return layout === "notes"
    ? { text: line, checked: false, owner: "", dueDate: null }
    : parseItemLine(line, referenceDate);
}
