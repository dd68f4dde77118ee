import { Asset } from "expo-asset";

import detectorAsset from "../../assets/models/detector.onnx";
import recognizerAsset from "../../assets/models/recognizer.onnx";
import { createOnnxTextRecognizer } from "../ocr/createOnnxTextRecognizer";
import type { InferenceRuntime, ModelName } from "../ocr/inferenceModels";
import type { ImageProcessor, TextRecognizer } from "../types";

const MODEL_ASSETS = { detector: detectorAsset, recognizer: recognizerAsset };

/** In a release build, `downloadAsync` only copies the bundled asset to a readable file. */
async function getModelPath(modelName: ModelName): Promise<string> {
  const { localUri } = await Asset.fromModule(MODEL_ASSETS[modelName]).downloadAsync();
  if (!localUri) throw new Error(`localUri of the ${modelName} model is ${localUri}`);
  return decodeURIComponent(localUri.replace(/^file:\/\//, ""));
}

/** Importing the package installs its native binding, so a failure must not happen at launch. */
async function loadRuntime(): Promise<InferenceRuntime> {
  const { InferenceSession, Tensor } = await import("onnxruntime-react-native");
  return {
    Tensor,
    // A session that is created from a buffer ignores its options, so this passes a path.
    createSession: async (modelName, options) =>
      InferenceSession.create(await getModelPath(modelName), options),
  };
}

export function createTextRecognizer(imageProcessor: ImageProcessor): TextRecognizer {
  return createOnnxTextRecognizer(imageProcessor, loadRuntime);
}
