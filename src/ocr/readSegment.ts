/** Runs the recognizer on a tight crop of a segment. */
import { getHeight, getWidth, type Bounds } from "./bounds";
import { decodeSteps, getMeanProbability, type DecodedCharacter } from "./decodeSteps";
import { getRecognizerInputSize, type InferenceModels } from "./inferenceModels";
import { cropStrip, type LineStrip } from "./lineStrip";
import type { Segment } from "./segmentStrip";

/** How a segment is presented to the recognizer. */
interface Framing {
  /** The margin above and below the ink, in ink heights. */
  margin: number;
  /** The factor on the crop's natural width. */
  stretch: number;
}

const FIRST_FRAMING: Framing = { margin: 0.15, stretch: 1 };
const SECOND_FRAMING: Framing = { margin: 0.25, stretch: 1.3 };
const SIDE_MARGIN = 0.25;
/** A segment with a less probable character is read a second time. */
const MIN_FINAL_PROBABILITY = 0;

function getCropBounds({ pixels }: LineStrip, segment: Segment, framing: Framing): Bounds {
  const { inkBounds, mark } = segment;
  const inkHeight = getHeight(inkBounds);
  const minLeft = mark ? mark.bounds.right + 2 : 0;
  return {
    left: Math.max(minLeft, Math.round(inkBounds.left - SIDE_MARGIN * inkHeight)),
    right: Math.min(pixels.width, Math.round(inkBounds.right + SIDE_MARGIN * inkHeight)),
    top: Math.max(0, Math.round(inkBounds.top - framing.margin * inkHeight)),
    bottom: Math.min(pixels.height, Math.round(inkBounds.bottom + framing.margin * inkHeight)),
  };
}

async function readWithFraming(
  models: InferenceModels,
  strip: LineStrip,
  segment: Segment,
  framing: Framing,
): Promise<DecodedCharacter[]> {
  const crop = getCropBounds(strip, segment, framing);
  const inputSize = getRecognizerInputSize((framing.stretch * getWidth(crop)) / getHeight(crop));
  const steps = await models.runRecognizer(cropStrip(strip, crop), inputSize);
  return decodeSteps(steps, crop.left, crop.right);
}

export async function readSegment(
  models: InferenceModels,
  strip: LineStrip,
  segment: Segment,
): Promise<DecodedCharacter[]> {
  const first = await readWithFraming(models, strip, segment, FIRST_FRAMING);
  if (first.every(({ probability }) => probability >= MIN_FINAL_PROBABILITY)) return first;
  const second = await readWithFraming(models, strip, segment, SECOND_FRAMING);
  return getMeanProbability(second) > getMeanProbability(first) ? second : first;
}
