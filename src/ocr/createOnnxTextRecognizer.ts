import type { ImageProcessor, TextRecognizer } from "../types";
import {
  loadInferenceModels,
  type InferenceModels,
  type InferenceRuntime,
} from "./inferenceModels";
import { recognizeImage } from "./recognizeImage";

/** Creates the PP-OCRv4 recognizer. `loadRuntime` is not called before the first use. */
export function createOnnxTextRecognizer(
  imageProcessor: ImageProcessor,
  loadRuntime: () => Promise<InferenceRuntime>,
): TextRecognizer {
  let modelsPromise: Promise<InferenceModels> | undefined;

  async function getModels(): Promise<InferenceModels> {
    modelsPromise ??= loadRuntime().then(loadInferenceModels);
    try {
      return await modelsPromise;
    } catch (error) {
      modelsPromise = undefined;
      throw error;
    }
  }

  return {
    async loadModels() {
      await getModels();
    },

    async recognizeText(image, options = {}) {
      return recognizeImage(imageProcessor, await getModels(), image, options);
    },
  };
}
