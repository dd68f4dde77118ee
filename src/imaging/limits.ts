import { PhotoError, type Size } from "../types";

/** The long side of an imported or corrected image. */
export const MAX_IMAGE_SIDE_PX = 4096;

/** Decoding needs 4 bytes a pixel, so a larger photo could exhaust the device's memory. */
export const MAX_PHOTO_MEGAPIXELS = 120;

/** Throws a `PhotoError` if a photo of `size` is too large to decode. */
export function assertPhotoSizeWithinLimit(size: Size): void {
  if (size.width * size.height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new PhotoError(
      "tooLarge",
      `image size ${size.width}x${size.height} exceeds ${MAX_PHOTO_MEGAPIXELS} megapixels`,
    );
  }
}
