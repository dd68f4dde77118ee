import { getIncludedTokens, groupTokensByLine } from "../board/tokenText";
import type { Token } from "../types";
import type { BoardDraft } from "./boardDraft";

/** Whether `draft`, from `analyzeLayout`, differs from the board that has one item per line. */
export function differsFromLineDraft(draft: BoardDraft, tokens: readonly Token[]): boolean {
  const lineTokenIds = groupTokensByLine(getIncludedTokens(tokens)).map((lineTokens) =>
    lineTokens.map((token) => token.id),
  );
  // A title or a heading takes its line out of the items, so it also shows in this comparison.
  const itemTokenIds = draft.items.map((item) => item.sourceTokenIds);
  return JSON.stringify(itemTokenIds) !== JSON.stringify(lineTokenIds);
}
