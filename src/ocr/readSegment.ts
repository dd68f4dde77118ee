/** Runs the recognizer on a tight crop of a segment. */
import { getHeight, getWidth, type Bounds } from "./bounds";
import { decodeSteps, type DecodedCharacter } from "./decodeSteps";
import { isCheckbox } from "./detectMark";
import { getRecognizerInputSize, type InferenceModels } from "./inferenceModels";
import { cropStrip, type LineStrip } from "./lineStrip";
import type { Segment } from "./segmentStrip";

// Margins are in ink heights. A smaller vertical one enlarges the text, which is slower to read.
const VERTICAL_MARGIN = 0.2;
const SIDE_MARGIN = 0.25;

export interface SegmentReading {
  segment: Segment;
  characters: DecodedCharacter[];
}

/** The crop leaves out a bullet or a dash, but holds a checkbox for `confirmCheckbox`. */
function getCropBounds({ pixels }: LineStrip, { inkBounds, mark }: Segment): Bounds {
  const sideMarginPx = Math.round(SIDE_MARGIN * getHeight(inkBounds));
  const verticalMarginPx = Math.round(VERTICAL_MARGIN * getHeight(inkBounds));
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

export async function readSegment(
  models: InferenceModels,
  strip: LineStrip,
  segment: Segment,
): Promise<SegmentReading> {
  const crop = getCropBounds(strip, segment);
  const inputSize = getRecognizerInputSize(getWidth(crop) / getHeight(crop));
  const steps = await models.runRecognizer(cropStrip(strip, crop), inputSize);
  return { segment, characters: decodeSteps(steps, crop.left, crop.right) };
}
