import { getTokenCorrections } from "../../board/getTokenCorrections";
import { matchSourceLinks } from "../../board/matchSourceLinks";
import type { BoardDocument, Capture, DataRepository, Token } from "../../types";
import {
  editBoard,
  selectBoardDocument,
  selectRestorableItems,
  sourceLinksReplaced,
} from "../board";
import { saveTokenEdits } from "../capture/saveTokenEdits";
import type { AppThunk } from "../createAppStore";
import { selectSource, sourceLoaded, sourceLoadFailed } from "./sourceSlice";

async function readSource(
  repository: DataRepository,
  captureId: string | null,
): Promise<{ capture: Capture | null; tokens: Token[] }> {
  if (captureId === null) {
    return { capture: null, tokens: [] };
  }
  return {
    capture: await repository.getCapture(captureId),
    tokens: await repository.listTokens(captureId),
  };
}

/** Returns whether any link was stale. */
function replaceStaleLinks(document: BoardDocument, tokens: Token[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const referenceDate = new Date(document.board.createdAt);
    // Deleted items are matched separately, so that they cannot take a line from a present item.
    const links = {
      ...matchSourceLinks(selectRestorableItems(getState()), tokens, referenceDate),
      ...matchSourceLinks(document.items, tokens, referenceDate),
    };
    const hasStaleLinks = Object.keys(links).length > 0;
    if (hasStaleLinks) {
      dispatch(sourceLinksReplaced(links));
    }
    return hasStaleLinks;
  };
}

/** Returns the number of changed items. */
function applyCorrections(previousTokens: Token[], tokens: Token[]): AppThunk<number> {
  return (dispatch, getState) => {
    const document = selectBoardDocument(getState());
    const changesByItemId = document ? getTokenCorrections(document, previousTokens, tokens) : {};
    const changedCount = Object.keys(changesByItemId).length;
    if (changedCount > 0) {
      dispatch(editBoard({ type: "updateItems", changesByItemId }));
    }
    return changedCount;
  };
}

/**
 * Loads the open board's capture and tokens, and brings the items up to date with what changed in
 * Review since the last load. Resolves to the number of items whose content changed.
 */
export function syncSource(): AppThunk<Promise<number>> {
  return async (dispatch, getState, { repository }) => {
    const board = selectBoardDocument(getState())?.board;
    if (board === undefined) {
      return 0;
    }
    // Review saves after a delay, so its last edits may not be stored yet.
    await dispatch(saveTokenEdits());
    const source = await readSource(repository, board.captureId).catch(() => null);
    const document = selectBoardDocument(getState());
    if (document?.board.id !== board.id) {
      return 0;
    }
    if (source === null) {
      dispatch(sourceLoadFailed());
      return 0;
    }

    const loadedTokens = selectSource(getState()).tokens;
    dispatch(sourceLoaded(source));
    if (source.capture?.ocrStatus !== "done") {
      return 0;
    }
    const isNewRecognition = dispatch(replaceStaleLinks(document, source.tokens));
    // No item has seen the tokens of a new recognition, so each of their edits is a correction.
    const previousTokens = isNewRecognition
      ? source.tokens.map((token) => ({ ...token, editedText: null }))
      : loadedTokens;
    return dispatch(applyCorrections(previousTokens, source.tokens));
  };
}
