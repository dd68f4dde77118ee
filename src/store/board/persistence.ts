import { StorageFullError } from "../../types";
import type { DataRepository } from "../../types";
import type { AppThunk } from "../createAppStore";
import { selectBoardDocument, selectHasPendingSave } from "./boardSelectors";
import { boardClosed, boardOpened, saveDiscarded, saveFailed, saveSucceeded } from "./boardSlice";

const lastTasks = new WeakMap<DataRepository, Promise<unknown>>();

/** Runs tasks one at a time, because each save is a difference from the result of the last one. */
function enqueueTask<Result>(task: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> {
  return (dispatch, _getState, { repository }) => {
    const runTask = () => dispatch(task);
    const result = (lastTasks.get(repository) ?? Promise.resolve()).then(runTask, runTask);
    lastTasks.set(repository, result);
    return result;
  };
}

const saveBoard: AppThunk<Promise<boolean>> = async (dispatch, getState, { repository }) => {
  const document = selectBoardDocument(getState());
  const { savedDocument } = getState().board;
  if (document === null || savedDocument === null || !selectHasPendingSave(getState())) {
    return true;
  }
  try {
    await repository.updateBoard(document, savedDocument);
    dispatch(saveSucceeded(document));
    return true;
  } catch (error) {
    dispatch(saveFailed(error instanceof StorageFullError ? "storageFull" : "failed"));
    return false;
  }
};

/** Saves pending changes now. Resolves to false when the write fails; the changes are kept. */
export function flushSave(): AppThunk<Promise<boolean>> {
  return enqueueTask(saveBoard);
}

/** Cancels the pending save. Resolves once no write of the open board is in progress. */
export function discardPendingSave(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(saveDiscarded());
    await dispatch(flushSave());
  };
}

/** Resolves to whether the board exists, and rejects when it cannot be read. */
export function openBoard(boardId: string): AppThunk<Promise<boolean>> {
  return enqueueTask(async (dispatch, _getState, { repository }) => {
    await dispatch(saveBoard);
    const document = await repository.getBoard(boardId);
    dispatch(document === null ? boardClosed() : boardOpened(document));
    return document !== null;
  });
}

/** Saves the board and clears its undo history, unless another board has been opened since. */
export function closeBoard(boardId: string): AppThunk<Promise<void>> {
  return enqueueTask(async (dispatch, getState) => {
    if (selectBoardDocument(getState())?.board.id === boardId) {
      await dispatch(saveBoard);
      dispatch(boardClosed());
    }
  });
}
