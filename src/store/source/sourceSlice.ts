import { createSelector, createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";

import type { Capture, Token } from "../../types";

/** The capture and tokens that the open board was made from. */
export interface Source {
  capture: Capture | null;
  tokens: Token[];
}

interface SourceState extends Source {
  status: "loading" | "loaded" | "failed";
}

const initialState: SourceState = { status: "loading", capture: null, tokens: [] };

export const sourceSlice = createSlice({
  name: "source",
  initialState,
  reducers: {
    sourceLoaded: (_state, action: PayloadAction<Source>): SourceState => ({
      status: "loaded",
      ...action.payload,
    }),
    /** Keeps the tokens, because the next load compares against them to find corrections. */
    sourceLoadFailed(state) {
      state.status = "failed";
    },
    sourceClosed: () => initialState,
  },
  selectors: {
    selectSource: (state) => state,
    selectSourceTokensById: createSelector(
      (state: SourceState) => state.tokens,
      (tokens) => new Map(tokens.map((token) => [token.id, token])),
    ),
  },
});

export const { sourceLoaded, sourceLoadFailed, sourceClosed } = sourceSlice.actions;
export const { selectSource, selectSourceTokensById } = sourceSlice.selectors;
