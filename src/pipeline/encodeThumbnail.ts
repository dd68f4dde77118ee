import type { ImageHandle, ImageProcessor } from "../types";
import { runWithImage } from "./runWithImage";

/** Sharp in a History row on a 3× screen. */
export const THUMBNAIL_SIDE_PX = 360;

export function encodeThumbnail(
  imageProcessor: ImageProcessor,
  image: ImageHandle,
): Promise<Uint8Array> {
  return runWithImage(
    imageProcessor,
    imageProcessor.resizeImage(image, THUMBNAIL_SIDE_PX),
    (thumbnail) => imageProcessor.encodeJpeg(thumbnail),
  );
}
