import { isBelowHighConfidence } from "../../board/confidence";
import { groupTokensByLine } from "../../board/tokenText";
import type { Token } from "../../types";

/** A token without its edited text, which only the token's own row reads. */
export type TokenOutline = Omit<Token, "editedText">;

export interface LineRow {
  type: "line";
  key: string;
  /** Starts at 1. */
  lineNumber: number;
  /** Every token of the line, also those that the filter hides. */
  tokenIds: string[];
  hasIncludedToken: boolean;
}

export type ReviewRow = LineRow | { type: "token"; key: string };

/** Lets the list and the boxes skip rendering while the user types. */
export function haveSameOutlines(first: TokenOutline[], second: TokenOutline[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ id, included }, index) => id === second[index].id && included === second[index].included,
    )
  );
}

/** Lists each line's heading, then its tokens. A token row's key is the token's id. */
export function createReviewRows(tokens: TokenOutline[], isFiltered: boolean): ReviewRow[] {
  const rows: ReviewRow[] = [];
  groupTokensByLine(tokens).forEach((lineTokens, index) => {
    const listedTokens = isFiltered
      ? lineTokens.filter((token) => isBelowHighConfidence(token.confidence))
      : lineTokens;
    if (listedTokens.length > 0) {
      rows.push(
        {
          type: "line",
          key: `line-${index}`,
          lineNumber: index + 1,
          tokenIds: lineTokens.map((token) => token.id),
          hasIncludedToken: lineTokens.some((token) => token.included),
        },
        ...listedTokens.map((token) => ({ type: "token" as const, key: token.id })),
      );
    }
  });
  return rows;
}

function needsCheck(token: Token): boolean {
  return token.included && token.editedText === null && isBelowHighConfidence(token.confidence);
}

/** Finds the next doubtful token that is not edited, excluded or visited, and wraps at the end. */
export function findNextTokenToCheck(
  tokens: Token[],
  selectedId: string | null,
  visitedIds: ReadonlySet<string>,
): Token | null {
  const startIndex = tokens.findIndex((token) => token.id === selectedId) + 1;
  const candidates = [...tokens.slice(startIndex), ...tokens.slice(0, startIndex)];
  return candidates.find((token) => !visitedIds.has(token.id) && needsCheck(token)) ?? null;
}
