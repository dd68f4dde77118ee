import wasmAsset from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";

import { createSkiaImageProcessor } from "../src/imaging/createSkiaImageProcessor";
import type { ImageProcessor } from "../src/types";
import type { ImageWorkerRequest, ImageWorkerResponse } from "./imageWorker";

type SendRequest = (request: ImageWorkerRequest) => Promise<ImageWorkerResponse>;

function startWorker(): SendRequest {
  const worker = new Worker(new URL("./imageWorker", window.location.href));
  // The worker answers in request order.
  const pendingResolvers: ((response: ImageWorkerResponse) => void)[] = [];
  let failure: ImageWorkerResponse | undefined;

  worker.onmessage = (event: MessageEvent<ImageWorkerResponse>) => {
    pendingResolvers.shift()?.(event.data);
  };
  worker.onerror = (event) => {
    const response = { errorMessage: `image worker failed: ${event.message}` };
    failure = response;
    pendingResolvers.splice(0).forEach((resolve) => resolve(response));
  };

  return async (request) => {
    if (failure) {
      return failure;
    }
    worker.postMessage(request);
    return new Promise((resolve) => pendingResolvers.push(resolve));
  };
}

/** Runs the image routines on CanvasKit in a web worker, which starts on the first call. */
export function createPreviewImageProcessor(): ImageProcessor {
  const wasmUrl = new URL(Asset.fromModule(wasmAsset).uri, window.location.href).href;
  let sendRequest: SendRequest | undefined;

  return createSkiaImageProcessor(async (call) => {
    sendRequest ??= startWorker();
    const response = await sendRequest({ call, wasmUrl });
    if ("errorMessage" in response) {
      throw new Error(response.errorMessage);
    }
    return response.result;
  });
}
