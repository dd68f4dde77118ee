import { FULL_FRAME } from "../imaging/quadrilateral";
import {
  CancellationError,
  type Correction,
  type ImageHandle,
  type ImageProcessor,
  type RecognitionOptions,
  type RecognizedToken,
  type Rotation,
  type Services,
  type Size,
} from "../types";
import { encodeThumbnail } from "./encodeThumbnail";
import { runWithImage } from "./runWithImage";

/** The progress at which text recognition starts and ends. Correction and encoding take the rest. */
const RECOGNITION_START_FRACTION = 0.2;
const RECOGNITION_END_FRACTION = 0.95;

interface EncodedImage {
  correctedJpeg: Uint8Array;
  correctedSize: Size;
  thumbnailJpeg: Uint8Array;
}

/** The images are upright, and the token boxes refer to them. */
export interface RecognizedPhoto extends EncodedImage {
  tokens: RecognizedToken[];
  /** The requested rotation plus the one that made the text upright. */
  rotation: Rotation;
}

async function encodeImage(
  imageProcessor: ImageProcessor,
  image: ImageHandle,
): Promise<EncodedImage> {
  return {
    correctedJpeg: await imageProcessor.encodeJpeg(image),
    correctedSize: { width: image.width, height: image.height },
    thumbnailJpeg: await encodeThumbnail(imageProcessor, image),
  };
}

function encodeRotatedImage(
  imageProcessor: ImageProcessor,
  image: ImageHandle,
  rotation: Rotation,
): Promise<EncodedImage> {
  if (rotation === 0) {
    return encodeImage(imageProcessor, image);
  }
  const rotatedImage = imageProcessor.correctImage(image, {
    corners: FULL_FRAME,
    rotation,
    removeShadows: false,
    monochrome: false,
    contrast: 0,
  });
  return runWithImage(imageProcessor, rotatedImage, (uprightImage) =>
    encodeImage(imageProcessor, uprightImage),
  );
}

/** Corrects `photo` and recognizes its text. The caller still owns `photo`. */
export async function recognizePhoto(
  { imageProcessor, textRecognizer }: Pick<Services, "imageProcessor" | "textRecognizer">,
  photo: ImageHandle,
  correction: Correction,
  { signal, onProgress }: RecognitionOptions = {},
): Promise<RecognizedPhoto> {
  /** Ends the work if it was cancelled, and otherwise reports its progress. */
  function passCheckpoint(fraction: number): void {
    if (signal?.aborted) {
      throw new CancellationError("signal was aborted during recognizePhoto");
    }
    onProgress?.(fraction);
  }

  passCheckpoint(0);
  const correctedImage = imageProcessor.correctImage(photo, correction);
  return runWithImage(imageProcessor, correctedImage, async (image) => {
    passCheckpoint(RECOGNITION_START_FRACTION);
    const { tokens, uprightRotation } = await textRecognizer.recognizeText(image, {
      signal,
      onProgress: (fraction) =>
        onProgress?.(
          RECOGNITION_START_FRACTION * (1 - fraction) + RECOGNITION_END_FRACTION * fraction,
        ),
    });
    passCheckpoint(RECOGNITION_END_FRACTION);
    const encodedImage = await encodeRotatedImage(imageProcessor, image, uprightRotation);
    passCheckpoint(1);
    const rotation = ((correction.rotation + uprightRotation) % 360) as Rotation;
    return { ...encodedImage, tokens, rotation };
  });
}
