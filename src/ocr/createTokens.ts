/** Turns the fragments of an image into its tokens, and decides which of them start excluded. */
import type { Box, RecognizedToken, Size } from "../types";
import { getLanguage } from "./characters";
import type { Fragment } from "./createFragment";
import { joinFragments } from "./joinFragments";
import { removeDuplicates } from "./removeDuplicates";
import { restoreCapitals } from "./restoreCapitals";
import { sortByReadingOrder } from "./sortByReadingOrder";
import { clampValue, getQuantile } from "./statistics";
import { getImageBounds, isLevel, type TextRegion } from "./textRegion";

/** Erased marker leaves less than this fraction of the contrast of the image's strong ink. */
const MAX_RESIDUE_RATIO = 0.22;
/** Text is residue below this contrast even when the image has no stronger ink, */
const MIN_INK_CONTRAST = 0.11;
/** and is never residue above this one. */
const MAX_RESIDUE_CONTRAST = 0.17;
/** Drawings and textures are read with less than this mean probability. */
const MIN_TEXT_CONFIDENCE = 0.5;

function getResidueThreshold(fragments: Fragment[]): number {
  const legible = fragments.filter(({ confidence }) => confidence >= 0.8);
  const inkContrast = getQuantile(
    legible.map(({ contrast }) => contrast),
    0.9,
  );
  return clampValue(MAX_RESIDUE_RATIO * inkContrast, MIN_INK_CONTRAST, MAX_RESIDUE_CONTRAST);
}

/** The box keeps the height of the text, so a tilted word does not appear to be in a larger font. */
function getTokenBox(region: TextRegion, imageSize: Size): Box {
  const bounds = getImageBounds(isLevel(region) ? { ...region, angle: 0 } : region);
  const x = clampValue(bounds.left / imageSize.width, 0, 1);
  const y = clampValue(bounds.top / imageSize.height, 0, 1);
  return {
    x,
    y,
    w: clampValue(bounds.right / imageSize.width, x, 1) - x,
    h: clampValue(bounds.bottom / imageSize.height, y, 1) - y,
  };
}

export function createTokens(fragments: Fragment[], imageSize: Size): RecognizedToken[] {
  const residueThreshold = getResidueThreshold(fragments);
  const isInk = ({ contrast }: Fragment) => contrast >= residueThreshold;
  const isLegible = ({ confidence }: Fragment) => confidence >= MIN_TEXT_CONFIDENCE;
  const included = fragments.filter((fragment) => isInk(fragment) && isLegible(fragment));
  const excluded = fragments.filter((fragment) => isInk(fragment) !== isLegible(fragment));
  // Excluded lines come last, where they cannot close the gutter between two columns.
  const includedLines = sortByReadingOrder(
    restoreCapitals(joinFragments(removeDuplicates(included))),
  );
  const lines = [...includedLines, ...sortByReadingOrder(excluded)];
  return lines.flatMap(({ words }, lineIndex) =>
    words.map(({ text, region, confidence, hasLeadingSpace }) => ({
      text,
      box: getTokenBox(region, imageSize),
      confidence,
      language: getLanguage(text),
      lineIndex,
      hasLeadingSpace,
      included: lineIndex < includedLines.length,
    })),
  );
}
