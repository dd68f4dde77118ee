import type { Correction, ImageHandle, ImageProcessor, Size } from "../types";
import { runWithImage } from "./runWithImage";

/** The long side of the copy, from `resizeImage`, that the live preview is rendered from. */
export const PREVIEW_SIDE_PX = 800;

export interface CorrectionPreview {
  jpeg: Uint8Array;
  size: Size;
}

/** Applies `correction`, whose corners must be valid, to a reduced copy of the photo. */
export function renderCorrectionPreview(
  imageProcessor: ImageProcessor,
  reducedImage: ImageHandle,
  correction: Correction,
): Promise<CorrectionPreview> {
  return runWithImage(
    imageProcessor,
    imageProcessor.correctImage(reducedImage, correction),
    async (image) => ({
      jpeg: await imageProcessor.encodeJpeg(image),
      size: { width: image.width, height: image.height },
    }),
  );
}
