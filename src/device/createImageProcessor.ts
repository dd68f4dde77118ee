import { Skia } from "@shopify/react-native-skia";
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from "react-native-worklets";

import { createSkiaImageProcessor } from "../imaging/createSkiaImageProcessor";
import {
  createImageOperations,
  runOperation,
  type ImageOperations,
  type OperationCall,
} from "../imaging/imageOperations";
import type { ImageProcessor } from "../types";

type ImageRuntimeGlobal = typeof globalThis & { imageOperations?: ImageOperations };

function runOnImageRuntime(call: OperationCall): unknown {
  "worklet";
  // A worklet's closure is a copy, so state that outlives a call is on the runtime's global object.
  const runtimeGlobal: ImageRuntimeGlobal = globalThis;
  runtimeGlobal.imageOperations ??= createImageOperations(Skia);
  return runOperation(runtimeGlobal.imageOperations, call);
}

/** Runs the image routines on a worklet runtime with its own thread, created on the first call. */
export function createImageProcessor(): ImageProcessor {
  let runtime: WorkletRuntime | undefined;

  return createSkiaImageProcessor(async (call) => {
    runtime ??= createWorkletRuntime({ name: "imaging" });
    return runOnRuntimeAsync(runtime, runOnImageRuntime, call);
  });
}
