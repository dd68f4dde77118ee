import {
  CancellationError,
  type ImageHandle,
  type ImageProcessor,
  type Recognition,
  type RecognitionOptions,
  type RecognizedToken,
} from "../types";
import { extractRegions } from "./extractRegions";
import type { InferenceModels } from "./inferenceModels";
import { getImagePoint, getRegionCorners } from "./textRegion";

export async function recognizeImage(
  imageProcessor: ImageProcessor,
  models: InferenceModels,
  image: ImageHandle,
  { signal, onProgress }: RecognitionOptions,
): Promise<Recognition> {
  const { width, height } = image;
  const scale = Math.min(1, 1280 / Math.max(width, height));
  const toStride = (side: number) => Math.max(1, Math.round((side * scale) / 32)) * 32;
  const frame = { center: { x: width / 2, y: height / 2 }, angle: 0, width, height };
  const outputSize = { width: toStride(width), height: toStride(height) };
  const [overview] = await imageProcessor.readRegions(image, [
    { corners: getRegionCorners(frame), outputSize },
  ]);
  const regions = extractRegions(await models.runDetector(overview), image);
  regions.sort((first, second) => first.center.y - second.center.y);
  const tokens: RecognizedToken[] = [];
  let lineIndex = 0;
  for (const [regionIndex, region] of regions.entries()) {
    if (signal?.aborted) throw new CancellationError("signal was aborted");
    const size = { width: Math.ceil((6 * region.width) / region.height) * 8, height: 48 };
    const [pixels] = await imageProcessor.readRegions(image, [
      { corners: getRegionCorners(region), outputSize: size },
    ]);
    const steps = await models.runRecognizer(pixels, size);
    const words: { text: string; start: number; end: number; score: number; space: boolean }[] = [];
    let spaceProbability = 0;
    steps.codePoints.forEach((codePoint, step) => {
      spaceProbability = Math.max(spaceProbability, steps.spaceProbabilities[step]);
      if (codePoint <= 32 || codePoint === steps.codePoints[step - 1]) return;
      const word = words.at(-1);
      const text = String.fromCodePoint(codePoint);
      const score = steps.probabilities[step];
      if (!word || (spaceProbability > 0.02 && word.text !== "@")) {
        words.push({ text, start: step, end: step, score, space: Boolean(word) });
      } else {
        Object.assign(word, { text: word.text + text, end: step });
        word.score = Math.min(word.score, score);
      }
      spaceProbability = 0;
    });
    const stepWidth = region.width / steps.codePoints.length;
    for (const word of words) {
      const x = ((word.start + word.end + 1) / 2) * stepWidth - region.width / 2;
      const center = getImagePoint(region, { x, y: 0 });
      const w = ((word.end - word.start + 2.5) * stepWidth) / width;
      const h = (0.8 * region.height) / height;
      tokens.push({
        text: word.text,
        box: { x: center.x / width - w / 2, y: center.y / height - h / 2, w, h },
        confidence: word.score,
        language: /[\u4e00-\u9fff]/.test(word.text) ? "zh" : "en",
        lineIndex,
        hasLeadingSpace: word.space,
        included: true,
      });
    }
    if (words.length > 0) lineIndex++;
    onProgress?.((regionIndex + 1) / regions.length);
  }
  return { tokens, uprightRotation: 0 };
}
