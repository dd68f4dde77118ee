import type { Correction, ImageProcessor, Quadrilateral, Size, SurfaceDetection } from "../types";
import { encodeThumbnail } from "./encodeThumbnail";
import { runWithImage } from "./runWithImage";

export interface ImportedPhoto {
  /** Upright, opaque, within the size limit and without metadata. */
  originalJpeg: Uint8Array;
  thumbnailJpeg: Uint8Array;
  size: Size;
  detectedCorners: Quadrilateral;
  correction: Correction;
}

export function getDefaultCorrection({ corners, isLight }: SurfaceDetection): Correction {
  return { corners, rotation: 0, removeShadows: isLight, monochrome: false, contrast: 0 };
}

/** Prepares the bytes of a photo file for storage. Rejects with `PhotoError`. */
export function importPhoto(
  imageProcessor: ImageProcessor,
  bytes: Uint8Array,
): Promise<ImportedPhoto> {
  return runWithImage(imageProcessor, imageProcessor.decodeImage(bytes), async (image) => {
    const detection = await imageProcessor.detectSurface(image);
    return {
      originalJpeg: await imageProcessor.encodeJpeg(image),
      thumbnailJpeg: await encodeThumbnail(imageProcessor, image),
      size: { width: image.width, height: image.height },
      detectedCorners: detection.corners,
      correction: getDefaultCorrection(detection),
    };
  });
}
