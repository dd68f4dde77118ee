import { createEntityAdapter, createSlice } from "@reduxjs/toolkit";
import type { EntityState, PayloadAction } from "@reduxjs/toolkit";

import type { Capture, Token } from "../../types";
import type { WriteFailure } from "./writeFailure";

/** The capture that Correction and Review have open. */
interface CaptureState {
  capture: Capture | null;
  tokens: EntityState<Token, string>;
  /** A fraction from 0 to 1. */
  recognitionProgress: number;
  /** Null when the capture failed before it was opened, because the cause is not stored. */
  recognitionFailure: WriteFailure | null;
  unsavedTokenIds: Record<string, true>;
  tokenSaveFailure: WriteFailure | null;
}

const tokenAdapter = createEntityAdapter<Token>();

const initialState: CaptureState = {
  capture: null,
  tokens: tokenAdapter.getInitialState(),
  recognitionProgress: 0,
  recognitionFailure: null,
  unsavedTokenIds: {},
  tokenSaveFailure: null,
};

const tokenSelectors = tokenAdapter.getSelectors((state: CaptureState) => state.tokens);

export const captureSlice = createSlice({
  name: "capture",
  initialState,
  reducers: {
    captureLoaded(_state, action: PayloadAction<{ capture: Capture; tokens: Token[] }>) {
      const { capture, tokens } = action.payload;
      return { ...initialState, capture, tokens: tokenAdapter.setAll(initialState.tokens, tokens) };
    },

    recognitionProgressed(state, action: PayloadAction<number>) {
      state.recognitionProgress = action.payload;
    },

    recognitionFailed(_state, action: PayloadAction<{ capture: Capture; failure: WriteFailure }>) {
      const { capture, failure } = action.payload;
      return { ...initialState, capture, recognitionFailure: failure };
    },

    tokenTextEdited(state, action: PayloadAction<{ tokenId: string; text: string }>) {
      const { tokenId, text } = action.payload;
      const token = state.tokens.entities[tokenId];
      token.editedText = text === token.text ? null : text;
      state.unsavedTokenIds[tokenId] = true;
    },

    tokenInclusionChanged(state, action: PayloadAction<{ tokenIds: string[]; included: boolean }>) {
      for (const tokenId of action.payload.tokenIds) {
        state.tokens.entities[tokenId].included = action.payload.included;
        state.unsavedTokenIds[tokenId] = true;
      }
    },

    /** A token that changed again during the write stays unsaved. */
    tokensSaved(state, action: PayloadAction<Token[]>) {
      for (const { id, editedText, included } of action.payload) {
        const token: Token | undefined = state.tokens.entities[id];
        if (token?.editedText === editedText && token.included === included) {
          delete state.unsavedTokenIds[id];
        }
      }
      state.tokenSaveFailure = null;
    },

    tokenSaveFailed(state, action: PayloadAction<WriteFailure>) {
      state.tokenSaveFailure = action.payload;
    },
  },
  selectors: {
    selectCapture: (state) => state.capture,
    selectTokens: tokenSelectors.selectAll,
    selectTokenById: tokenSelectors.selectById,
    selectTokenCount: tokenSelectors.selectTotal,
    selectRecognitionProgress: (state) => state.recognitionProgress,
    selectRecognitionFailure: (state) => state.recognitionFailure,
    selectUnsavedTokenIds: (state) => state.unsavedTokenIds,
    selectHasUnsavedTokens: (state) => Object.keys(state.unsavedTokenIds).length > 0,
    selectTokenSaveFailure: (state) => state.tokenSaveFailure,
  },
});

export const {
  captureLoaded,
  recognitionProgressed,
  recognitionFailed,
  tokenTextEdited,
  tokenInclusionChanged,
  tokensSaved,
  tokenSaveFailed,
} = captureSlice.actions;

export const {
  selectCapture,
  selectTokens,
  selectTokenById,
  selectTokenCount,
  selectRecognitionProgress,
  selectRecognitionFailure,
  selectUnsavedTokenIds,
  selectHasUnsavedTokens,
  selectTokenSaveFailure,
} = captureSlice.selectors;
