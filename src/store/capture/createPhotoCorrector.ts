import { correctPhoto, type CorrectedPhoto } from "../../pipeline/correctPhoto";
import type { Correction, ImageHandle, ImageProcessor } from "../../types";
import { isSameCorrection } from "./correction";

/** Makes the full-size corrections of one photo, the first of them ahead of time if asked to. */
export interface PhotoCorrector {
  /** Starts `correction` in the background. Does nothing once any correction has been started. */
  prepareCorrection: (correction: Correction) => void;
  /** Returns the prepared result if it matches, or else a new one. The caller owns its image. */
  takeCorrectedPhoto: (correction: Correction) => Promise<CorrectedPhoto>;
  /** Releases a prepared result that was not taken. */
  discardPreparation: () => Promise<void>;
}

interface Preparation {
  correction: Correction;
  /** Null after a failure, which the next attempt reports if it recurs. */
  result: Promise<CorrectedPhoto | null>;
}

export function createPhotoCorrector(
  imageProcessor: ImageProcessor,
  photo: Promise<ImageHandle>,
): PhotoCorrector {
  let preparation: Preparation | null = null;
  let hasStarted = false;

  async function startCorrection(correction: Correction): Promise<CorrectedPhoto> {
    return correctPhoto(imageProcessor, await photo, correction);
  }

  function takePreparedResult(): Promise<CorrectedPhoto | null> | undefined {
    const result = preparation?.result;
    preparation = null;
    return result;
  }

  async function discardPreparation(): Promise<void> {
    const result = await takePreparedResult();
    if (result) {
      await imageProcessor.releaseImage(result.image);
    }
  }

  return {
    prepareCorrection(correction) {
      if (!hasStarted) {
        hasStarted = true;
        preparation = { correction, result: startCorrection(correction).catch(() => null) };
      }
    },

    async takeCorrectedPhoto(correction) {
      hasStarted = true;
      if (preparation !== null && isSameCorrection(preparation.correction, correction)) {
        return (await takePreparedResult()) ?? startCorrection(correction);
      }
      await discardPreparation();
      return startCorrection(correction);
    },

    discardPreparation,
  };
}
