import { createSlice, freeze, original } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";

import type { BoardEdit } from "../../board/applyEdit";
import { linkReminder, recordExport, replaceSourceLinks } from "../../board/permanentChanges";
import { createUndoHistory, recordEdit, redoEdit, undoEdit } from "../../board/undoHistory";
import type { UndoHistory } from "../../board/undoHistory";
import type { BoardDocument, Timestamp } from "../../types";

export type SaveError = "storageFull" | "failed";

export interface BoardState {
  /** Null while no board is open. */
  history: UndoHistory | null;
  /** The last stored version, against which a save finds the changed rows. */
  savedDocument: BoardDocument | null;
  /** Stays set until a save succeeds. */
  saveError: SaveError | null;
  /** Suppresses saving until the next change. */
  isSaveDiscarded: boolean;
  /** The title field holds text that is too long to store. */
  isTitleTooLong: boolean;
}

const initialState: BoardState = {
  history: null,
  savedDocument: null,
  saveError: null,
  isSaveDiscarded: false,
  isTitleTooLong: false,
};

/**
 * Keeps Immer from traversing the items of 100 undo steps: `update` reads plain objects instead of
 * drafts, and its result is frozen shallowly, where Immer's own deep freeze stops.
 */
function updateHistory(
  draft: BoardState,
  update: (history: UndoHistory) => UndoHistory,
): BoardState {
  const state = original(draft) ?? draft;
  const history = state.history && freeze(update(state.history));
  return history === state.history ? state : { ...state, history, isSaveDiscarded: false };
}

const prepareTimestamp = () => ({ payload: new Date().toISOString() });

export const boardSlice = createSlice({
  name: "board",
  initialState,
  reducers: {
    boardOpened: (_state, { payload: document }: PayloadAction<BoardDocument>) => ({
      ...initialState,
      history: createUndoHistory(document),
      savedDocument: document,
    }),
    boardClosed: () => initialState,

    editBoard: {
      prepare: (edit: BoardEdit) => ({ payload: { edit, timestamp: new Date().toISOString() } }),
      reducer: (state, { payload }: PayloadAction<{ edit: BoardEdit; timestamp: Timestamp }>) =>
        updateHistory(state, (history) => recordEdit(history, payload.edit, payload.timestamp)),
    },
    editUndone: {
      prepare: prepareTimestamp,
      reducer: (state, { payload: timestamp }: PayloadAction<Timestamp>) =>
        updateHistory(state, (history) => undoEdit(history, timestamp)),
    },
    editRedone: {
      prepare: prepareTimestamp,
      reducer: (state, { payload: timestamp }: PayloadAction<Timestamp>) =>
        updateHistory(state, (history) => redoEdit(history, timestamp)),
    },

    reminderLinked: (state, { payload }: PayloadAction<{ itemId: string; reminderId: string }>) =>
      updateHistory(state, (history) => linkReminder(history, payload.itemId, payload.reminderId)),
    boardExported: (state, { payload: timestamp }: PayloadAction<Timestamp>) =>
      updateHistory(state, (history) => recordExport(history, timestamp)),
    /** The payload maps item ids to token ids. Items that it omits keep their links. */
    sourceLinksReplaced: (state, { payload }: PayloadAction<Record<string, string[]>>) =>
      updateHistory(state, (history) => replaceSourceLinks(history, payload)),

    titleValidated: (state, { payload }: PayloadAction<{ isTooLong: boolean }>) => {
      state.isTitleTooLong = payload.isTooLong;
    },
    saveSucceeded: (state, { payload: document }: PayloadAction<BoardDocument>) => {
      state.savedDocument = document;
      state.saveError = null;
    },
    saveFailed: (state, { payload: saveError }: PayloadAction<SaveError>) => {
      state.saveError = saveError;
    },
    saveDiscarded: (state) => {
      state.isSaveDiscarded = true;
    },
    /** For a deletion that failed, after which the board's changes need saving again. */
    saveResumed: (state) => {
      state.isSaveDiscarded = false;
    },
  },
});

export const {
  boardOpened,
  boardClosed,
  editBoard,
  editUndone,
  editRedone,
  reminderLinked,
  boardExported,
  sourceLinksReplaced,
  titleValidated,
  saveSucceeded,
  saveFailed,
  saveDiscarded,
  saveResumed,
} = boardSlice.actions;
