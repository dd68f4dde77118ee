import type { Correction, ImageHandle, ImageProcessor, Rotation, Size } from "../types";
import { encodeThumbnail } from "./encodeThumbnail";

export interface EncodedImage {
  correctedJpeg: Uint8Array;
  correctedSize: Size;
  thumbnailJpeg: Uint8Array;
}

export interface CorrectedPhoto {
  image: ImageHandle;
  encodedImage: EncodedImage;
  /** The rotation that the correction applied. */
  rotation: Rotation;
}

/** Corrects `photo` at full size and encodes the result. The caller must release its `image`. */
export async function correctPhoto(
  imageProcessor: ImageProcessor,
  photo: ImageHandle,
  correction: Correction,
): Promise<CorrectedPhoto> {
  const image = await imageProcessor.correctImage(photo, correction);
  try {
    const encodedImage = {
      correctedJpeg: await imageProcessor.encodeJpeg(image),
      correctedSize: { width: image.width, height: image.height },
      thumbnailJpeg: await encodeThumbnail(imageProcessor, image),
    };
    return { image, encodedImage, rotation: correction.rotation };
  } catch (error) {
    await imageProcessor.releaseImage(image);
    throw error;
  }
}
