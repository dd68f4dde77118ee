import { discardPendingSave } from "../board";
import { cancelRecognition } from "../capture/recognitionJob";
import type { AppThunk } from "../createAppStore";

/** Resolves once neither autosave nor recognition can write again what is about to be deleted. */
export function cancelPendingWrites(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all([dispatch(discardPendingSave()), dispatch(cancelRecognition())]);
  };
}
