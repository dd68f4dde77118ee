import { getImagePaths } from "../../storage/imagePaths";
import { StorageFullError } from "../../types";
import type { Services } from "../../types";
import { saveResumed } from "../board";
import type { AppThunk } from "../createAppStore";
import { cancelPendingWrites } from "./cancelPendingWrites";
import { boardDeleted, captureDiscarded } from "./historySlice";

/** Rows go first, so that an interruption leaves only files, which the next launch removes. */
async function deleteWithImages(
  { repository, imageStore }: Services,
  captureId: string | null,
  deleteRows: () => Promise<void>,
): Promise<void> {
  const capture = captureId === null ? null : await repository.getCapture(captureId);
  const imagePaths = capture === null ? [] : getImagePaths(capture);
  try {
    await deleteRows();
  } catch (error) {
    if (!(error instanceof StorageFullError)) {
      throw error;
    }
    // A deletion needs space for its journal, and the images are what can be freed.
    await imageStore.deleteImages(imagePaths);
    await deleteRows();
  }
  await Promise.allSettled([imageStore.deleteImages(imagePaths), imageStore.clearCaches()]);
}

/** Deletes a board with its capture, tokens and images. Rejects when the board remains. */
export function deleteBoard(boardId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const { repository } = services;
    await dispatch(cancelPendingWrites());
    try {
      const captureId = (await repository.getBoard(boardId))?.board.captureId ?? null;
      await deleteWithImages(services, captureId, () => repository.deleteBoard(boardId));
    } catch (error) {
      dispatch(saveResumed());
      throw error;
    }
    dispatch(boardDeleted(boardId));
  };
}

/** Deletes an unfinished capture with its tokens and images. Rejects when the capture remains. */
export function discardCapture(captureId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    await dispatch(cancelPendingWrites());
    await deleteWithImages(services, captureId, () => services.repository.deleteCapture(captureId));
    dispatch(captureDiscarded(captureId));
  };
}
