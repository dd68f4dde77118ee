/** Runs the recognizer on a tight crop of a segment. */
import { getHeight, getWidth, type Bounds } from "./bounds";
import { decodeSteps, isDoubtfulReading, type DecodedCharacter } from "./decodeSteps";
import { isCheckbox } from "./detectMark";
import { getRecognizerInputSize, type InferenceModels } from "./inferenceModels";
import { cropStrip, type LineStrip } from "./lineStrip";
import { MIN_INK_CONTRAST } from "./residue";
import type { Segment } from "./segmentStrip";
import { getSum } from "./statistics";

/** A doubtful line is tried again at these widths, since handwriting is often wide or narrow. */
const RETRY_STRETCHES = [0.8, 1.35];
// Margins are in ink heights. A smaller vertical one enlarges the text, which is slower to read.
const CROP_VERTICAL_MARGIN = 0.24;
const CROP_SIDE_MARGIN = 0.25;

export interface SegmentReading {
  segment: Segment;
  characters: DecodedCharacter[];
}

/** The crop leaves out a bullet or a dash, but holds a checkbox for `confirmCheckbox`. */
function getCropBounds({ pixels }: LineStrip, { inkBounds, mark }: Segment): Bounds {
  const sideMarginPx = Math.round(CROP_SIDE_MARGIN * getHeight(inkBounds));
  const verticalMarginPx = Math.round(CROP_VERTICAL_MARGIN * getHeight(inkBounds));
  const left =
    mark && isCheckbox(mark)
      ? mark.bounds.left - sideMarginPx
      : Math.max(mark?.bounds.right ?? 0, inkBounds.left - sideMarginPx);
  return {
    left: Math.max(0, left),
    right: Math.min(pixels.width, inkBounds.right + sideMarginPx),
    top: Math.max(0, inkBounds.top - verticalMarginPx),
    bottom: Math.min(pixels.height, inkBounds.bottom + verticalMarginPx),
  };
}

async function readCrop(
  models: InferenceModels,
  strip: LineStrip,
  crop: Bounds,
  stretch: number,
): Promise<DecodedCharacter[]> {
  const inputSize = getRecognizerInputSize((stretch * getWidth(crop)) / getHeight(crop));
  const steps = await models.runRecognizer(cropStrip(strip, crop), inputSize);
  return decodeSteps(steps, crop.left, crop.right);
}

/** The expected number of correct characters less that of wrong ones. */
function scoreReading(characters: DecodedCharacter[]): number {
  return getSum(characters.map(({ probability }) => 2 * probability - 1));
}

export async function readSegment(
  models: InferenceModels,
  strip: LineStrip,
  segment: Segment,
): Promise<SegmentReading> {
  const crop = getCropBounds(strip, segment);
  let characters = await readCrop(models, strip, crop, 1);

  if (isDoubtfulReading(characters) && segment.contrast >= MIN_INK_CONTRAST) {
    for (const stretch of RETRY_STRETCHES) {
      const candidate = await readCrop(models, strip, crop, stretch);
      if (scoreReading(candidate) > scoreReading(characters)) characters = candidate;
    }
  }
  return { segment, characters };
}
