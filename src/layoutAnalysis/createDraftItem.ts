import { readItemFields } from "../board/parseItemLine";
import { joinLines, joinTokens } from "../board/tokenText";
import type { BoardLayout, Token } from "../types";
import type { DraftItem } from "./boardDraft";

export interface DraftItemOptions {
  layout: BoardLayout;
  columnIndex: number;
  referenceDate: Date;
}

/** Makes one item from the tokens of one or more lines. */
export function createDraftItem(
  tokenLines: Token[][],
  { layout, columnIndex, referenceDate }: DraftItemOptions,
): DraftItem {
  const text = joinLines(tokenLines.map(joinTokens));
  return {
    ...readItemFields(text, layout, referenceDate),
    sourceTokenIds: tokenLines.flat().map((token) => token.id),
    columnIndex: layout === "kanban" ? columnIndex : null,
  };
}
