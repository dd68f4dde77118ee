import type { RecognizedToken } from "./capture";
import type { Rotation } from "./geometry";
import type { ImageHandle } from "./imaging";

export interface RecognitionOptions {
  /** Aborting rejects the call with `CancellationError`. */
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface Recognition {
  /** Boxes refer to the image after `uprightRotation`. */
  tokens: RecognizedToken[];
  /** The rotation that makes the text of the input image upright. */
  uprightRotation: Rotation;
}

export interface TextRecognizer {
  /** Loads the models once. A failed load is tried again by the next call. */
  loadModels(): Promise<void>;
  recognizeText(image: ImageHandle, options?: RecognitionOptions): Promise<Recognition>;
}
