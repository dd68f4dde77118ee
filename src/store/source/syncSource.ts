import { getCorrectionEdits } from "../../board/corrections/getCorrectionEdits";
import { matchSourceLinks } from "../../board/matchSourceLinks";
import { getIncludedTokens } from "../../board/tokenText";
import type { BoardDocument, DataRepository, Token } from "../../types";
import {
  editBoard,
  selectBoardDocument,
  selectRestorableItems,
  sourceLinksReplaced,
} from "../board";
import { saveTokenEdits } from "../capture/saveTokenEdits";
import type { AppThunk } from "../createAppStore";
import { selectSource, sourceLoaded, sourceLoadFailed } from "./sourceSlice";
import type { Source } from "./sourceSlice";

async function readSource(repository: DataRepository, captureId: string | null): Promise<Source> {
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

/** Returns the version of `tokens` that the board reflects. */
function getPreviousTokens(previousSource: Source, tokens: Token[], hasStaleLinks: boolean) {
  if (hasStaleLinks) {
    // No item has seen the tokens of a new recognition, so each of their edits is a correction.
    return tokens.map((token) => ({ ...token, editedText: null }));
  }
  const hadNoText =
    previousSource.capture !== null && getIncludedTokens(previousSource.tokens).length === 0;
  return hadNoText ? tokens.map((token) => ({ ...token, included: false })) : previousSource.tokens;
}

/** Returns whether the board changed. */
function applyCorrections(previousTokens: Token[], tokens: Token[]): AppThunk<boolean> {
  return (dispatch, getState, { createId }) => {
    const document = selectBoardDocument(getState());
    const edits = document ? getCorrectionEdits(document, previousTokens, tokens, createId) : [];
    if (edits.length > 0) {
      dispatch(editBoard({ type: "batch", edits }));
    }
    return edits.length > 0;
  };
}

/**
 * Loads the open board's capture and tokens, and brings the board up to date with what changed in
 * Review since the last load. Resolves to whether its content changed.
 */
export function syncSource(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repository }) => {
    const board = selectBoardDocument(getState())?.board;
    if (board === undefined) {
      return false;
    }
    // Review saves after a delay, so its last edits may not be stored yet.
    await dispatch(saveTokenEdits());
    const source = await readSource(repository, board.captureId).catch(() => null);
    const document = selectBoardDocument(getState());
    if (document?.board.id !== board.id) {
      return false;
    }
    if (source === null) {
      dispatch(sourceLoadFailed());
      return false;
    }

    const previousSource = selectSource(getState());
    dispatch(sourceLoaded(source));
    if (source.capture?.ocrStatus !== "done") {
      return false;
    }
    const hasStaleLinks = dispatch(replaceStaleLinks(document, source.tokens));
    const previousTokens = getPreviousTokens(previousSource, source.tokens, hasStaleLinks);
    return dispatch(applyCorrections(previousTokens, source.tokens));
  };
}
