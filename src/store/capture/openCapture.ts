import type { AppThunk } from "../createAppStore";
import { captureLoaded } from "./captureSlice";
import { cancelRecognition } from "./recognitionJob";

/** Loads a capture and its tokens. Resolves to whether the capture exists. */
export function openCapture(captureId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { repository }) => {
    // A job that is still ending would otherwise overwrite the loaded state.
    await dispatch(cancelRecognition());
    const capture = await repository.getCapture(captureId);
    if (capture === null) {
      return false;
    }
    dispatch(captureLoaded({ capture, tokens: await repository.listTokens(captureId) }));
    return true;
  };
}
