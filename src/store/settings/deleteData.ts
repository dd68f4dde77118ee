import type { ImageStore } from "../../types";
import { cancelRecognition } from "../capture/recognitionJob";
import type { AppThunk } from "../createAppStore";
import { cancelPendingWrites } from "../history/cancelPendingWrites";
import { historyCleared } from "../history/historySlice";
import { loadSettings } from "./settingsSlice";

/** Runs before the rows change, because on a full disk it frees the space for their journal. */
async function deleteAllFiles(imageStore: ImageStore): Promise<void> {
  await imageStore.deleteImages(await imageStore.listImages());
  await imageStore.clearCaches();
}

/** Keeps boards and tokens. An unfinished capture without tokens has nothing left, and is deleted. */
export function deleteAllImages(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository, imageStore }) => {
    await dispatch(cancelRecognition());
    dispatch(historyCleared());
    await deleteAllFiles(imageStore);
    await repository.clearImagePaths();
    for (const capture of await repository.listUnfinishedCaptures()) {
      if (capture.ocrStatus !== "done") {
        await repository.deleteCapture(capture.id);
      }
    }
  };
}

export function deleteEverything(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository, imageStore }) => {
    await dispatch(cancelPendingWrites());
    dispatch(historyCleared());
    await deleteAllFiles(imageStore);
    await repository.deleteAllRows();
    await dispatch(loadSettings());
  };
}
