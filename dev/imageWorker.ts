// The preview's counterpart of the device's worklet runtime: CanvasKit in a web worker.

import {
  createImageOperations,
  runOperation,
  type ImageOperations,
  type OperationCall,
} from "../src/imaging/imageOperations";
import { loadSkia } from "./loadSkia";

export interface ImageWorkerRequest {
  call: OperationCall;
  /** Only the page can resolve a Metro asset. */
  wasmUrl: string;
}

export type ImageWorkerResponse = { result: unknown } | { errorMessage: string };

let operationsPromise: Promise<ImageOperations> | undefined;

async function loadOperations(wasmUrl: string): Promise<ImageOperations> {
  return createImageOperations(await loadSkia({ locateFile: () => wasmUrl }));
}

async function getResponse({ call, wasmUrl }: ImageWorkerRequest): Promise<ImageWorkerResponse> {
  try {
    operationsPromise ??= loadOperations(wasmUrl);
    return { result: runOperation(await operationsPromise, call) };
  } catch (error) {
    return { errorMessage: String(error) };
  }
}

self.addEventListener("message", async (event: MessageEvent<ImageWorkerRequest>) => {
  self.postMessage(await getResponse(event.data));
});
