/** The steps from an image to its tokens. docs/recognition.md describes each. */
import {
  CancellationError,
  type ImageHandle,
  type ImageProcessor,
  type Recognition,
  type RecognitionOptions,
} from "../types";
import { confirmCheckbox } from "./confirmCheckbox";
import { createFragment, type Fragment } from "./createFragment";
import { createTokens } from "./createTokens";
import { detectOrientation } from "./detectOrientation";
import { detectRegions } from "./detectRegions";
import { createImageView, type ImageView } from "./imageView";
import type { InferenceModels } from "./inferenceModels";
import { readLineStrip, type LineStrip } from "./lineStrip";
import { mergeRegions } from "./mergeRegions";
import { readSegment } from "./readSegment";
import { segmentStrip } from "./segmentStrip";
import type { TextRegion } from "./textRegion";

/** The share of the usual time that passes before the first line is read. */
const DETECTION_PROGRESS = 0.25;

/** Every step waits for a model, so checking before each run stops the work promptly. */
function makeCancellable(models: InferenceModels, signal?: AbortSignal): InferenceModels {
  function assertNotAborted(): void {
    if (signal?.aborted) throw new CancellationError("signal was aborted during recognition");
  }
  return {
    runDetector: async (pixels) => {
      assertNotAborted();
      return models.runDetector(pixels);
    },
    runRecognizer: async (pixels, inputSize) => {
      assertNotAborted();
      return models.runRecognizer(pixels, inputSize);
    },
  };
}

async function readFragments(models: InferenceModels, strip: LineStrip): Promise<Fragment[]> {
  const fragments: Fragment[] = [];
  for (const segment of segmentStrip(strip)) {
    const reading = confirmCheckbox(await readSegment(models, strip, segment));
    if (reading.characters.length > 0) fragments.push(createFragment(strip, reading));
  }
  return fragments;
}

/** Skia and ONNX Runtime have their own threads, so the next strip is drawn while one is read. */
async function readLines(
  models: InferenceModels,
  view: ImageView,
  lines: TextRegion[],
  onProgress: (fraction: number) => void,
): Promise<Fragment[]> {
  const readStrip = (index: number) =>
    index < lines.length ? readLineStrip(view, lines[index], lines) : undefined;
  const fragments: Fragment[] = [];
  let strip = await readStrip(0);
  for (let nextIndex = 1; strip; nextIndex++) {
    const [nextStrip, stripFragments] = await Promise.all([
      readStrip(nextIndex),
      readFragments(models, strip),
    ]);
    fragments.push(...stripFragments);
    strip = nextStrip;
    onProgress(nextIndex / lines.length);
  }
  return fragments;
}

export async function recognizeImage(
  imageProcessor: ImageProcessor,
  loadedModels: InferenceModels,
  image: ImageHandle,
  { signal, onProgress }: RecognitionOptions,
): Promise<Recognition> {
  const models = makeCancellable(loadedModels, signal);
  const inputView = createImageView(imageProcessor, image, 0);
  const inputRegions = await detectRegions(models, inputView);
  const uprightRotation = await detectOrientation(models, inputView, inputRegions);
  const view = createImageView(imageProcessor, image, uprightRotation);
  // The detector is more accurate on upright text, so a turned image is searched again.
  const regions = uprightRotation === 0 ? inputRegions : await detectRegions(models, view);
  onProgress?.(DETECTION_PROGRESS);
  const fragments = await readLines(models, view, mergeRegions(regions), (fraction) =>
    onProgress?.(DETECTION_PROGRESS + (1 - DETECTION_PROGRESS) * fraction),
  );
  return { tokens: createTokens(fragments, view), uprightRotation };
}
