import { FULL_FRAME } from "../imaging/quadrilateral";
import {
  CancellationError,
  type ImageProcessor,
  type RecognitionOptions,
  type RecognizedToken,
  type Rotation,
  type Services,
} from "../types";
import { correctPhoto, type CorrectedPhoto, type EncodedImage } from "./correctPhoto";

/** The progress at which text recognition starts and ends. Correction and rotation take the rest. */
const RECOGNITION_START_FRACTION = 0.2;
const RECOGNITION_END_FRACTION = 0.95;

/** The images are upright, and the token boxes refer to them. */
export interface RecognizedPhoto extends EncodedImage {
  tokens: RecognizedToken[];
  /** The requested rotation plus the one that made the text upright. */
  rotation: Rotation;
}

async function getRotatedImage(
  imageProcessor: ImageProcessor,
  { image, encodedImage }: CorrectedPhoto,
  rotation: Rotation,
): Promise<EncodedImage> {
  if (rotation === 0) {
    return encodedImage;
  }
  const rotatedPhoto = await correctPhoto(imageProcessor, image, {
    corners: FULL_FRAME,
    rotation,
    removeShadows: false,
    monochrome: false,
    contrast: 0,
  });
  await imageProcessor.releaseImage(rotatedPhoto.image);
  return rotatedPhoto.encodedImage;
}

/** Recognizes the text of `photo`, and releases its image, also after an error. */
export async function recognizePhoto(
  { imageProcessor, textRecognizer }: Pick<Services, "imageProcessor" | "textRecognizer">,
  photo: CorrectedPhoto,
  { signal, onProgress }: RecognitionOptions = {},
): Promise<RecognizedPhoto> {
  /** Ends the work if it was cancelled, and otherwise reports its progress. */
  function passCheckpoint(fraction: number): void {
    if (signal?.aborted) {
      throw new CancellationError("signal was aborted during recognizePhoto");
    }
    onProgress?.(fraction);
  }

  try {
    passCheckpoint(RECOGNITION_START_FRACTION);
    const { tokens, uprightRotation } = await textRecognizer.recognizeText(photo.image, {
      signal,
      onProgress: (fraction) =>
        onProgress?.(
          RECOGNITION_START_FRACTION * (1 - fraction) + RECOGNITION_END_FRACTION * fraction,
        ),
    });
    passCheckpoint(RECOGNITION_END_FRACTION);
    const encodedImage = await getRotatedImage(imageProcessor, photo, uprightRotation);
    passCheckpoint(1);
    const rotation = ((photo.rotation + uprightRotation) % 360) as Rotation;
    return { ...encodedImage, tokens, rotation };
  } finally {
    await imageProcessor.releaseImage(photo.image);
  }
}
