import { CancellationError } from "../../src/types";
import type { RecognizedToken, TextRecognizer } from "../../src/types";

export interface FixedTokenRecognizerOptions {
  /** The result for every image. Empty by default. */
  tokens?: RecognizedToken[];
  /** The number of calls that reject before one succeeds. `Infinity` rejects every call. */
  failureCount?: number;
  /** Reports half progress, then stays pending until the call is aborted. */
  waitsForAbort?: boolean;
}

function waitForAbort(signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve) => signal?.addEventListener("abort", () => resolve()));
}

export function createFixedTokenRecognizer({
  tokens = [],
  failureCount = 0,
  waitsForAbort = false,
}: FixedTokenRecognizerOptions = {}): TextRecognizer {
  let callCount = 0;

  return {
    async loadModels() {},

    async recognizeText(_image, { signal, onProgress } = {}) {
      callCount += 1;
      onProgress?.(0.5);
      if (waitsForAbort && !signal?.aborted) {
        await waitForAbort(signal);
      }
      if (signal?.aborted) {
        throw new CancellationError("signal was aborted");
      }
      if (callCount <= failureCount) {
        throw new Error(`call ${callCount} fails because failureCount is ${failureCount}`);
      }
      onProgress?.(1);
      return { tokens, uprightRotation: 0 };
    },
  };
}
