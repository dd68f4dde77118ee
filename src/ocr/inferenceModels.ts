/** Runs the two graphs that scripts/prepareModels.ts writes, on any ONNX Runtime package. */
import type { InferenceSession, Tensor } from "onnxruntime-common";

import type { Pixels, Size } from "../types";
import { clampValue } from "./statistics";

/** What differs between the device, the preview and Node. */
export interface InferenceRuntime {
  Tensor: typeof Tensor;
  createSession(
    modelName: ModelName,
    options: InferenceSession.SessionOptions,
  ): Promise<InferenceSession>;
}

export type ModelName = "detector" | "recognizer";

/** One value of 0–255 a pixel, row by row. */
export interface GrayMap extends Size {
  data: Uint8Array;
}

/** The recognizer's output, with one entry for each CTC step from left to right. */
export interface CtcSteps {
  /** The likeliest character. 0 is the CTC blank. */
  codePoints: Int32Array;
  probabilities: Float32Array;
  spaceProbabilities: Float32Array;
}

/** Both methods may detach the buffer of `pixels`. */
export interface InferenceModels {
  /** Returns the probability of text, at half the resolution of `pixels`. */
  runDetector(pixels: Pixels): Promise<GrayMap>;
  /** Resizes the `pixels` of one line to `inputSize` and reads them. */
  runRecognizer(pixels: Pixels, inputSize: Size): Promise<CtcSteps>;
}

/** Input sizes vary from run to run, so a memory plan for one size is never reused. */
const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  graphOptimizationLevel: "all",
  enableMemPattern: false,
};

export async function loadInferenceModels(runtime: InferenceRuntime): Promise<InferenceModels> {
  const detector = await runtime.createSession("detector", SESSION_OPTIONS);
  const recognizer = await runtime.createSession("recognizer", SESSION_OPTIONS);

  function createPixelTensor({ data, width, height }: Pixels): Tensor {
    return new runtime.Tensor("uint8", data, [1, height, width, 4]);
  }

  return {
    async runDetector(pixels) {
      const { textProbabilities } = await detector.run({ pixels: createPixelTensor(pixels) });
      const [, , height, width] = textProbabilities.dims;
      return { data: textProbabilities.data as Uint8Array, width, height };
    },

    async runRecognizer(pixels, { width, height }) {
      const outputs = await recognizer.run({
        pixels: createPixelTensor(pixels),
        resizedShape: new runtime.Tensor("int32", Int32Array.of(1, 3, height, width), [4]),
      });
      return {
        codePoints: outputs.codePoints.data as Int32Array,
        probabilities: outputs.probabilities.data as Float32Array,
        spaceProbabilities: outputs.spaceProbabilities.data as Float32Array,
      };
    },
  };
}

const RECOGNIZER_HEIGHT_PX = 48;
const CTC_STEP_PX = 8;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 500;

/** The recognizer's input size for a line whose width is `aspectRatio` times its height. */
export function getRecognizerInputSize(aspectRatio: number): Size {
  const stepCount = Math.round((aspectRatio * RECOGNIZER_HEIGHT_PX) / CTC_STEP_PX);
  return {
    width: clampValue(stepCount, MIN_STEP_COUNT, MAX_STEP_COUNT) * CTC_STEP_PX,
    height: RECOGNIZER_HEIGHT_PX,
  };
}
