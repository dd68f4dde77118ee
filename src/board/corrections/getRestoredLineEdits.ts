import { MAX_LENGTHS } from "../../types";
import type { BoardDocument, Box, Token } from "../../types";
import { applyEdit } from "../applyEdit";
import type { BoardEdit } from "../applyEdit";
import { getItemPosition } from "../itemEdits";
import type { ItemPosition } from "../itemEdits";
import { readItemFields } from "../parseItemLine";
import { getExcessLength } from "../textLength";
import { removeTrailingColon } from "../tokenText";
import { getIncludedTokenIds, readText } from "./tokenVersions";
import type { TokenVersions } from "./tokenVersions";

/** Returns the position beside the item that starts nearest to `box` in the photo. */
function findPosition(
  document: BoardDocument,
  box: Box,
  tokensById: Map<string, Token>,
): ItemPosition {
  const neighbors = document.items.flatMap((item) => {
    const itemBox = tokensById.get(item.sourceTokenIds[0])?.box;
    if (itemBox === undefined) {
      return [];
    }
    const distance = Math.hypot(itemBox.x - box.x, itemBox.y - box.y);
    return { itemId: item.id, distance, isAbove: itemBox.y <= box.y };
  });
  const nearest = neighbors.sort((a, b) => a.distance - b.distance).at(0);
  if (nearest === undefined) {
    return { columnId: document.board.columnIds.at(0) ?? null, index: 0 };
  }
  const { columnId, index } = getItemPosition(document, nearest.itemId);
  return { columnId, index: nearest.isAbove ? index + 1 : index };
}

/** Adds an item for each of `lines` that had no included token before and has one now. */
export function getRestoredLineEdits(
  document: BoardDocument,
  lines: TokenVersions[][],
  tokens: Token[],
  createId: () => string,
): BoardEdit[] {
  const { board, columns } = document;
  const names = [board.title, ...columns.map(({ name }) => name)];
  const tokensById = new Map(tokens.map((token) => [token.id, token]));
  const edits: BoardEdit[] = [];
  let editedDocument = document;
  for (const line of lines) {
    const text = readText(line, "current");
    const isRestored = text !== "" && readText(line, "previous") === "";
    const isName = names.includes(removeTrailingColon(text));
    if (!isRestored || isName || getExcessLength(text, MAX_LENGTHS.itemText) > 0) {
      continue;
    }
    const itemId = createId();
    const position = findPosition(editedDocument, line[0].current.box, tokensById);
    const fields = readItemFields(text, board.layout, new Date(board.createdAt));
    const changes = { ...fields, sourceTokenIds: getIncludedTokenIds(line) };
    const lineEdits: BoardEdit[] = [
      { type: "addItem", itemId, position },
      { type: "updateItem", itemId, changes },
    ];
    edits.push(...lineEdits);
    editedDocument = lineEdits.reduce(applyEdit, editedDocument);
  }
  return edits;
}
