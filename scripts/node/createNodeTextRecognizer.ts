import path from "node:path";

import { InferenceSession, Tensor } from "onnxruntime-node";

import { createOnnxTextRecognizer } from "../../src/ocr/createOnnxTextRecognizer";
import type { InferenceRuntime } from "../../src/ocr/inferenceModels";
import type { ImageProcessor, TextRecognizer } from "../../src/types";

const MODEL_DIRECTORY = path.resolve(__dirname, "../../assets/models");

export interface NodeRecognizerOptions {
  /** ONNX Runtime uses every physical core when this is omitted. */
  threadCount?: number;
}

export function createNodeRuntime({ threadCount = 0 }: NodeRecognizerOptions): InferenceRuntime {
  return {
    Tensor,
    createSession: (modelName, options) =>
      InferenceSession.create(path.join(MODEL_DIRECTORY, `${modelName}.onnx`), {
        ...options,
        intraOpNumThreads: threadCount,
      }),
  };
}

export function createNodeTextRecognizer(
  imageProcessor: ImageProcessor,
  options: NodeRecognizerOptions = {},
): TextRecognizer {
  return createOnnxTextRecognizer(imageProcessor, async () => createNodeRuntime(options));
}
