import type { Capture, Correction } from "../../types";
import type { AppThunk } from "../createAppStore";
import { captureLoaded, selectCapture } from "./captureSlice";
import { deleteUnreferencedImages } from "./imageFiles";
import { cancelRecognition } from "./recognitionJob";

export function getCorrection(capture: Capture): Correction {
  const { corners, rotation, removeShadows, monochrome, contrast } = capture;
  return { corners, rotation, removeShadows, monochrome, contrast };
}

export function isSameCorrection(first: Correction, second: Correction): boolean {
  return (
    first.rotation === second.rotation &&
    first.removeShadows === second.removeShadows &&
    first.monochrome === second.monochrome &&
    first.contrast === second.contrast &&
    first.corners.every(
      ({ x, y }, index) => x === second.corners[index].x && y === second.corners[index].y,
    )
  );
}

/** Whether the capture's tokens were recognized with exactly this correction. */
export function isRecognizedWith(capture: Capture, correction: Correction): boolean {
  return capture.ocrStatus === "done" && isSameCorrection(capture, correction);
}

/**
 * Saves the open capture's correction, removes its tokens and sets it to pending, in one
 * transaction. Tokens that were recognized with the same correction are kept.
 */
export function saveCorrection(correction: Correction): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository, imageStore }) => {
    await dispatch(cancelRecognition());
    const previousCapture = selectCapture(getState());
    if (previousCapture === null || isRecognizedWith(previousCapture, correction)) {
      return;
    }
    const capture: Capture = {
      ...previousCapture,
      ...correction,
      correctedPath: null,
      ocrStatus: "pending",
    };
    await repository.updateCapture(capture, []);
    dispatch(captureLoaded({ capture, tokens: [] }));
    await deleteUnreferencedImages(imageStore, [previousCapture.correctedPath]);
  };
}
