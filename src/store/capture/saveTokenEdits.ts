import type { AppThunk } from "../createAppStore";
import {
  selectTokenById,
  selectUnsavedTokenIds,
  tokenSaveFailed,
  tokensSaved,
} from "./captureSlice";
import { getWriteFailure } from "./writeFailure";

/** Writes the tokens that have unsaved edits. Rejects when the write fails. */
export function writeTokenEdits(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    const state = getState();
    const tokens = Object.keys(selectUnsavedTokenIds(state)).map((tokenId) =>
      selectTokenById(state, tokenId),
    );
    if (tokens.length > 0) {
      await repository.updateTokens(tokens);
      dispatch(tokensSaved(tokens));
    }
  };
}

/** Resolves to whether the edits are saved. A failure is recorded for Review, and keeps them. */
export function saveTokenEdits(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    try {
      await dispatch(writeTokenEdits());
      return true;
    } catch (error) {
      dispatch(tokenSaveFailed(getWriteFailure(error)));
      return false;
    }
  };
}
