import { createAsyncThunk, createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";

import type { BoardSummary, Capture, Services } from "../../types";
import type { AppThunk, RootState } from "../createAppStore";

export const HISTORY_PAGE_SIZE = 50;

interface HistoryState {
  status: "loading" | "loaded" | "failed";
  /** The search that `boards` answers. */
  searchText: string;
  boards: BoardSummary[];
  hasMoreBoards: boolean;
  /** All stored boards, whatever the search. */
  boardCount: number;
  unfinishedCaptures: Capture[];
  /** Only the latest request may change the list. Null when none is in progress. */
  requestId: string | null;
}

const initialState: HistoryState = {
  status: "loading",
  searchText: "",
  boards: [],
  hasMoreBoards: false,
  boardCount: 0,
  unfinishedCaptures: [],
  requestId: null,
};

interface HistoryRequest {
  searchText: string;
  offset: number;
  limit: number;
}

const requestHistory = createAsyncThunk.withTypes<{ extra: Services }>()(
  "history/request",
  async ({ searchText, offset, limit }: HistoryRequest, { extra: { repository } }) => {
    const [boards, boardCount, unfinishedCaptures] = await Promise.all([
      repository.listBoards(searchText, { offset, limit }),
      repository.countBoards(),
      repository.listUnfinishedCaptures(),
    ]);
    return { boards, boardCount, unfinishedCaptures };
  },
);

export const historySlice = createSlice({
  name: "history",
  initialState,
  reducers: {
    boardDeleted(state, { payload: boardId }: PayloadAction<string>) {
      const remainingBoards = state.boards.filter((board) => board.id !== boardId);
      state.boardCount -= state.boards.length - remainingBoards.length;
      state.boards = remainingBoards;
    },
    captureDiscarded(state, { payload: captureId }: PayloadAction<string>) {
      state.unfinishedCaptures = state.unfinishedCaptures.filter(({ id }) => id !== captureId);
    },
    historyCleared: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(requestHistory.pending, (state, { meta }) => {
        state.requestId = meta.requestId;
      })
      .addCase(requestHistory.fulfilled, (state, { payload, meta }): HistoryState | undefined => {
        if (meta.requestId !== state.requestId) {
          return undefined;
        }
        const { searchText, offset, limit } = meta.arg;
        return {
          ...payload,
          status: "loaded",
          searchText,
          boards: [...state.boards.slice(0, offset), ...payload.boards],
          hasMoreBoards: payload.boards.length === limit,
          requestId: null,
        };
      })
      .addCase(requestHistory.rejected, (state, { meta }) => {
        if (meta.requestId === state.requestId) {
          state.status = "failed";
          state.requestId = null;
        }
      }),
});

export const { boardDeleted, captureDiscarded, historyCleared } = historySlice.actions;

export const selectHistory = (state: RootState): HistoryState => state.history;

/** Repeating the current search reloads every loaded row, which keeps the scroll position. */
export function loadHistory(searchText: string): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const history = selectHistory(getState());
    const loadedCount = history.searchText === searchText ? history.boards.length : 0;
    const limit = Math.max(HISTORY_PAGE_SIZE, loadedCount);
    return dispatch(requestHistory({ searchText, offset: 0, limit }));
  };
}

export function loadNextHistoryPage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { searchText, boards, hasMoreBoards, requestId } = selectHistory(getState());
    if (hasMoreBoards && requestId === null) {
      await dispatch(
        requestHistory({ searchText, offset: boards.length, limit: HISTORY_PAGE_SIZE }),
      );
    }
  };
}
