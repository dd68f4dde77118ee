import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { assignOwnerColors } from "../../board/owners";
import { getRestorableItems } from "../../board/permanentChanges";
import { AVATAR_COLORS } from "../../theme/colors";
import type { BoardDocument, Column, Item } from "../../types";
import type { BoardState } from "./boardSlice";

interface State {
  board: BoardState;
}

const NO_ITEMS: Item[] = [];
const NO_IDS: string[] = [];
const NO_COLUMNS: Column[] = [];

/** Returns null while no board is open. */
export const selectBoardDocument = (state: State): BoardDocument | null =>
  state.board.history?.document ?? null;

/** For code that runs only while a board is open. */
export function selectOpenDocument(state: State): BoardDocument {
  const document = selectBoardDocument(state);
  if (document === null) {
    throw new Error("selectOpenDocument requires an open board; state.board.history is null");
  }
  return document;
}

export const selectItems = (state: State) => selectBoardDocument(state)?.items ?? NO_ITEMS;
export const selectColumns = (state: State) => selectBoardDocument(state)?.columns ?? NO_COLUMNS;
export const selectCanUndo = (state: State) => Boolean(state.board.history?.undoSteps.length);
export const selectCanRedo = (state: State) => Boolean(state.board.history?.redoSteps.length);
export const selectSaveError = (state: State) => state.board.saveError;

export const selectHasPendingSave = (state: State) =>
  !state.board.isSaveDiscarded && selectBoardDocument(state) !== state.board.savedDocument;

export const selectHasUnsavedTitle = (state: State) =>
  !state.board.isSaveDiscarded && state.board.isTitleTooLong;

/** Undo steps keep old item arrays alive, so the default WeakMap cache would keep an index of each. */
const LATEST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

const selectItemsById = createSelector(
  [selectItems],
  (items) => new Map(items.map((item) => [item.id, item])),
  LATEST_RESULT_ONLY,
);

export const selectItem = (state: State, itemId: string): Item | undefined =>
  selectItemsById(state).get(itemId);

/** Items that undo or redo can bring back. Their source links need re-matching too. */
export const selectRestorableItems = (state: State): Item[] =>
  state.board.history === null ? NO_ITEMS : getRestorableItems(state.board.history);

export const selectTitle = (state: State) => selectBoardDocument(state)?.board.title ?? "";
export const selectItemCount = (state: State) => selectItems(state).length;
export const selectCheckedCount = (state: State) =>
  selectItems(state).filter((item) => item.checked).length;
export const selectLastEdit = (state: State) => state.board.history?.undoSteps.at(-1)?.edit;

const selectColorsByOwner = createSelector(
  [selectItems],
  (items) => assignOwnerColors(items, AVATAR_COLORS),
  LATEST_RESULT_ONLY,
);

export const selectOwnerColor = (state: State, owner: string): string =>
  selectColorsByOwner(state).get(owner) ?? AVATAR_COLORS[0];

const selectItemIdsByColumnId = createSelector(
  [selectItems],
  (items) => {
    const itemIdsByColumnId = new Map<string | null, string[]>();
    for (const { id, columnId } of items) {
      const itemIds = itemIdsByColumnId.get(columnId) ?? [];
      itemIds.push(id);
      itemIdsByColumnId.set(columnId, itemIds);
    }
    return itemIdsByColumnId;
  },
  LATEST_RESULT_ONLY,
);

/** Returns a new array after any item change, so compare it with `shallowEqual`. */
export const selectItemIds = (state: State, columnId: string | null): string[] =>
  selectItemIdsByColumnId(state).get(columnId) ?? NO_IDS;
