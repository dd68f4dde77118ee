import { getIncludedTokens, groupTokensByLine } from "../board/tokenText";
import type { BoardLayout, Token } from "../types";
import type { BoardDraft } from "./boardDraft";
import { createDraftItem } from "./createDraftItem";

/** Makes one item from each included line. A kanban board gets the single default column. */
export function createLineDraft(
  tokens: readonly Token[],
  layout: BoardLayout,
  referenceDate: Date,
): BoardDraft {
  return {
    layout,
    title: null,
    columnNames: layout === "kanban" ? [null] : [],
    items: groupTokensByLine(getIncludedTokens(tokens)).map((lineTokens) =>
      createDraftItem([lineTokens], { layout, columnIndex: 0, referenceDate }),
    ),
  };
}
