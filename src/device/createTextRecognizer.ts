import { NativeModules } from "react-native";

import detectorAsset from "../../assets/models/detector.onnx";
import recognizerAsset from "../../assets/models/recognizer.onnx";
import { createOnnxTextRecognizer } from "../ocr/createOnnxTextRecognizer";
import type { InferenceRuntime } from "../ocr/inferenceModels";
import type { ImageProcessor, TextRecognizer } from "../types";
import { getAssetPath } from "./getAssetPath";

const MODEL_ASSETS = { detector: detectorAsset, recognizer: recognizerAsset };

/**
 * The package installs its binding on import and throws when that fails. Metro reports an exception
 * during an import as fatal, so the binding is installed first, where a failure is a rejection.
 */
function installBinding(): void {
  const isInstalled = () => "OrtApi" in globalThis;
  if (!isInstalled()) NativeModules.Onnxruntime?.install();
  if (!isInstalled()) throw new Error("NativeModules.Onnxruntime did not install OrtApi");
}

async function loadRuntime(): Promise<InferenceRuntime> {
  installBinding();
  const { InferenceSession, Tensor } = await import("onnxruntime-react-native");
  return {
    Tensor,
    // A session that is created from a buffer ignores its options, so this passes a path.
    createSession: async (modelName, options) =>
      InferenceSession.create(await getAssetPath(MODEL_ASSETS[modelName]), options),
  };
}

export function createTextRecognizer(imageProcessor: ImageProcessor): TextRecognizer {
  return createOnnxTextRecognizer(imageProcessor, loadRuntime);
}
