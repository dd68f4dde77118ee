import { recognizePhoto } from "../../pipeline/recognizePhoto";
import type { RecognizedPhoto } from "../../pipeline/recognizePhoto";
import type { Capture, RecognitionOptions, Services, Token } from "../../types";
import type { AppThunk } from "../createAppStore";
import {
  captureLoaded,
  recognitionFailed,
  recognitionProgressed,
  selectCapture,
} from "./captureSlice";
import { getCorrection } from "./correction";
import { createImageFile, deleteUnreferencedImages, writeImagesThenRow } from "./imageFiles";
import { startRecognitionJob } from "./recognitionJob";
import { acquirePhoto } from "./sharedPhoto";
import { getWriteFailure } from "./writeFailure";

async function recognizeOriginal(
  services: Services,
  capture: Capture,
  options: RecognitionOptions,
): Promise<RecognizedPhoto> {
  if (capture.originalPath === null) {
    throw new Error(`originalPath of capture ${capture.id} is null`);
  }
  const photo = acquirePhoto(services, capture.originalPath);
  try {
    const correctedPhoto = await photo.corrector.takeCorrectedPhoto(getCorrection(capture));
    return await recognizePhoto(services, correctedPhoto, options);
  } finally {
    await photo.release();
  }
}

async function saveRecognition(
  services: Services,
  previousCapture: Capture,
  result: RecognizedPhoto,
): Promise<{ capture: Capture; tokens: Token[] }> {
  const { imageStore, repository, createId } = services;
  const corrected = createImageFile(services, result.correctedJpeg);
  const thumbnail = createImageFile(services, result.thumbnailJpeg);
  const capture: Capture = {
    ...previousCapture,
    rotation: result.rotation,
    correctedPath: corrected.path,
    thumbnailPath: thumbnail.path,
    ocrStatus: "done",
  };
  const tokens = result.tokens.map((token) => ({
    ...token,
    id: createId(),
    captureId: capture.id,
    editedText: null,
  }));
  await writeImagesThenRow(imageStore, [corrected, thumbnail], () =>
    repository.updateCapture(capture, tokens),
  );
  await deleteUnreferencedImages(imageStore, [
    previousCapture.correctedPath,
    previousCapture.thumbnailPath,
  ]);
  return { capture, tokens };
}

function runRecognition(capture: Capture, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    try {
      const runningCapture: Capture = { ...capture, ocrStatus: "running" };
      dispatch(captureLoaded({ capture: runningCapture, tokens: [] }));
      await services.repository.updateCapture(runningCapture);
      const result = await recognizeOriginal(services, capture, {
        signal,
        onProgress: (fraction) => dispatch(recognitionProgressed(fraction)),
      });
      dispatch(captureLoaded(await saveRecognition(services, capture, result)));
    } catch (error) {
      const stoppedCapture: Capture = {
        ...capture,
        ocrStatus: signal.aborted ? "pending" : "failed",
      };
      // If this write fails too, the row stays running, which the next launch turns into failed.
      await services.repository.updateCapture(stoppedCapture).catch(() => {});
      dispatch(
        signal.aborted
          ? captureLoaded({ capture: stoppedCapture, tokens: [] })
          : recognitionFailed({ capture: stoppedCapture, failure: getWriteFailure(error) }),
      );
    }
  };
}

/** Takes the open capture through running to done or failed, or back to pending when cancelled. */
export function recognizeCapture(): AppThunk<Promise<void>> {
  return (dispatch, getState, services) =>
    startRecognitionJob(services, async (signal) => {
      const capture = selectCapture(getState());
      if (capture !== null && capture.ocrStatus !== "done" && !signal.aborted) {
        await dispatch(runRecognition(capture, signal));
      }
    });
}

/** Like `recognizeCapture`, but leaves a failed capture for the user to retry. */
export function recognizePendingCapture(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectCapture(getState())?.ocrStatus !== "failed") {
      await dispatch(recognizeCapture());
    }
  };
}
