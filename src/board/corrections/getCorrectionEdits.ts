import type { Board, BoardDocument, Item, Token } from "../../types";
import type { BoardEdit } from "../applyEdit";
import { getItemChanges } from "./getItemChanges";
import { getNameEdits } from "./getNameEdits";
import { getRestoredLineEdits } from "./getRestoredLineEdits";
import { getIncludedTokenIds, isTokenChanged, pairLineTokens } from "./tokenVersions";
import type { TokenVersions } from "./tokenVersions";

function getItemEdits(item: Item, tokens: TokenVersions[], board: Board): BoardEdit[] {
  const changes = tokens.some(isTokenChanged) ? getItemChanges(item, tokens, board) : {};
  if (changes === null) {
    return [{ type: "deleteItem", itemId: item.id }];
  }
  if (Object.keys(changes).length === 0) {
    return [];
  }
  const sourceTokenIds = getIncludedTokenIds(tokens);
  return [{ type: "updateItem", itemId: item.id, changes: { ...changes, sourceTokenIds } }];
}

/**
 * Returns the edits that carry the differences between `previousTokens` and `currentTokens` into
 * the board. They never overwrite what the user has changed in the editor.
 */
export function getCorrectionEdits(
  document: BoardDocument,
  previousTokens: Token[],
  currentTokens: Token[],
  createId: () => string,
): BoardEdit[] {
  const lines = pairLineTokens(previousTokens, currentTokens);
  const linesByTokenId = new Map(
    lines.flatMap((line) => line.map(({ current }) => [current.id, line])),
  );
  // An item links only to included tokens, so its whole lines are read to find restored words.
  const getLines = (item: Item) => [
    ...new Set(item.sourceTokenIds.map((tokenId) => linesByTokenId.get(tokenId) ?? [])),
  ];
  const linkedLines = new Set(document.items.flatMap(getLines));
  const unlinkedLines = lines.filter((line) => !linkedLines.has(line) && line.some(isTokenChanged));

  // Additions come first, because their positions count the items that later edits delete.
  return [
    ...getRestoredLineEdits(document, unlinkedLines, currentTokens, createId),
    ...getNameEdits(document, unlinkedLines),
    ...document.items.flatMap((item) => getItemEdits(item, getLines(item).flat(), document.board)),
  ];
}
