import { parseItemLine } from "../board/parseItemLine";
import { joinLines, joinTokens } from "../board/tokenText";
import type { BoardLayout, Token } from "../types";
import type { DraftItem } from "./boardDraft";

export interface DraftItemOptions {
  layout: BoardLayout;
  columnIndex: number;
  referenceDate: Date;
}

/** Makes one item from the tokens of one or more lines. Notes keep their text as written. */
export function createDraftItem(
  tokenLines: Token[][],
  { layout, columnIndex, referenceDate }: DraftItemOptions,
): DraftItem {
  const text = joinLines(tokenLines.map(joinTokens));
  const fields =
    layout === "notes"
      ? { text, checked: false, owner: "", dueDate: null }
      : parseItemLine(text, referenceDate);
  return {
    ...fields,
    sourceTokenIds: tokenLines.flat().map((token) => token.id),
    columnIndex: layout === "kanban" ? columnIndex : null,
  };
}
