/**
 * Decides once for an image which way is up. The direction of the detected lines gives the axis.
 * Samples of the longest lines are then read both ways, and the more confident reading wins.
 */
import type { Rotation } from "../types";
import { decodeSteps, getMeanProbability } from "./decodeSteps";
import type { ImageView } from "./imageView";
import { getRecognizerInputSize, type InferenceModels } from "./inferenceModels";
import { getMean, getSum } from "./statistics";
import { isLevel, type TextRegion } from "./textRegion";

/** A squarer region is one character, which shows no direction. */
const MIN_LINE_ASPECT_RATIO = 1.3;
const SAMPLE_COUNT = 4;
const QUICK_SAMPLE_COUNT = 2;
const MAX_SAMPLE_ASPECT_RATIO = 5;
/** Inverted text is not read this confidently, so the opposite direction need not be tried. */
const DECISIVE_PROBABILITY = 0.95;
/** An image is turned only when that is clearly better than leaving it. */
const MIN_ADVANTAGE = 0.05;

function selectSamples(lines: TextRegion[], getAngle: (line: TextRegion) => number): TextRegion[] {
  return [...lines]
    .sort((first, second) => second.width - first.width)
    .slice(0, SAMPLE_COUNT)
    .map((line) => ({
      ...line,
      angle: getAngle(line),
      width: Math.min(line.width, MAX_SAMPLE_ASPECT_RATIO * line.height),
    }));
}

function getTotalLength(lines: TextRegion[]): number {
  return getSum(lines.map(({ width }) => width));
}

export async function detectOrientation(
  models: InferenceModels,
  view: ImageView,
  regions: TextRegion[],
): Promise<Rotation> {
  async function scoreSamples(samples: TextRegion[], addedAngle: number): Promise<number> {
    const scores: number[] = [];
    for (const sample of samples) {
      const size = getRecognizerInputSize(sample.width / sample.height);
      const pixels = await view.readPixels({ ...sample, angle: sample.angle + addedAngle }, size);
      scores.push(getMeanProbability(decodeSteps(await models.runRecognizer(pixels, size), 0, 1)));
    }
    return getMean(scores);
  }

  const lines = regions.filter(({ width, height }) => width > MIN_LINE_ASPECT_RATIO * height);
  const levelLines = lines.filter(isLevel);
  const verticalLines = lines.filter((line) => !isLevel(line));
  if (getTotalLength(verticalLines) > getTotalLength(levelLines)) {
    const downward = selectSamples(verticalLines, ({ angle }) => (angle + Math.PI) % Math.PI);
    const downwardScore = await scoreSamples(downward, 0);
    return downwardScore > (await scoreSamples(downward, Math.PI)) ? 270 : 90;
  }
  const samples = selectSamples(levelLines, ({ angle }) => angle);
  if ((await scoreSamples(samples.slice(0, QUICK_SAMPLE_COUNT), 0)) >= DECISIVE_PROBABILITY)
    return 0;
  const uprightScore = await scoreSamples(samples, 0);
  return (await scoreSamples(samples, Math.PI)) > uprightScore + MIN_ADVANTAGE ? 180 : 0;
}
