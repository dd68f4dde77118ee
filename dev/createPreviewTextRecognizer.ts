import { Asset } from "expo-asset";
import type * as OnnxRuntime from "onnxruntime-common";

import detectorAsset from "../assets/models/detector.onnx";
import recognizerAsset from "../assets/models/recognizer.onnx";
import { createOnnxTextRecognizer } from "../src/ocr/createOnnxTextRecognizer";
import type { InferenceRuntime } from "../src/ocr/inferenceModels";
import type { ImageProcessor, TextRecognizer } from "../src/types";

const MODEL_ASSETS = { detector: detectorAsset, recognizer: recognizerAsset };
/** scripts/prepareModels.ts copies this file to dev/public/, because Metro cannot bundle it. */
const RUNTIME_PATH = "/onnxruntime/ort.wasm.bundle.min.mjs";

function getAbsoluteUrl(url: string): string {
  return new URL(url, location.href).href;
}

async function loadRuntime(): Promise<InferenceRuntime> {
  const runtimeUrl = getAbsoluteUrl(RUNTIME_PATH);
  const runtime: typeof OnnxRuntime = await import(/* @metro-ignore */ runtimeUrl);
  // The proxy runs inference in a worker, as the device does on a native thread. The thread count
  // stays at its default, half of the cores: idle threads spin, and would starve the image worker.
  runtime.env.wasm.proxy = true;
  return {
    Tensor: runtime.Tensor,
    createSession: (modelName, options) => {
      const modelUrl = getAbsoluteUrl(Asset.fromModule(MODEL_ASSETS[modelName]).uri);
      return runtime.InferenceSession.create(modelUrl, options);
    },
  };
}

export function createPreviewTextRecognizer(imageProcessor: ImageProcessor): TextRecognizer {
  return createOnnxTextRecognizer(imageProcessor, loadRuntime);
}
