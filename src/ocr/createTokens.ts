/** Turns the fragments of an image into its tokens, and decides which of them start excluded. */
import type { Box, RecognizedToken, Size } from "../types";
import { getLanguage, isSymbolic } from "./characters";
import type { Fragment } from "./createFragment";
import { joinFragments } from "./joinFragments";
import { removeDuplicates } from "./removeDuplicates";
import { getResidueThreshold } from "./residue";
import { restoreCapitals } from "./restoreCapitals";
import { sortByReadingOrder } from "./sortByReadingOrder";
import { clampValue } from "./statistics";
import { getImageBounds, isLevel, type TextRegion } from "./textRegion";

/** Drawings and textures are read with less than this mean probability. */
const MIN_TEXT_CONFIDENCE = 0.5;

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

function hasText({ words }: Fragment): boolean {
  return words.some(({ text }) => !isSymbolic(text));
}

/** A fragment that is faint, illegible or only symbols is excluded. With two faults it is dropped. */
function selectLines(fragments: Fragment[]): { included: Fragment[]; excluded: Fragment[] } {
  const residueThreshold = getResidueThreshold(fragments);
  const isInk = ({ contrast }: Fragment) => contrast >= residueThreshold;
  const isLegible = ({ confidence }: Fragment) => confidence >= MIN_TEXT_CONFIDENCE;
  const sound = fragments.filter((fragment) => isInk(fragment) && isLegible(fragment));
  const doubtful = fragments.filter((fragment) => isInk(fragment) !== isLegible(fragment));
  const lines = joinFragments(removeDuplicates(sound));
  return {
    included: restoreCapitals(lines.filter(hasText)),
    excluded: [...doubtful.filter(hasText), ...lines.filter((line) => !hasText(line))],
  };
}

export function createTokens(fragments: Fragment[], imageSize: Size): RecognizedToken[] {
  const { included, excluded } = selectLines(fragments);
  // Excluded lines come last, where they cannot close the gutter between two columns.
  const lines = [...sortByReadingOrder(included), ...sortByReadingOrder(excluded)];
  return lines.flatMap(({ words }, lineIndex) =>
    words.map(({ text, region, confidence, hasLeadingSpace }) => ({
      text,
      box: getTokenBox(region, imageSize),
      confidence,
      language: getLanguage(text),
      lineIndex,
      hasLeadingSpace,
      included: lineIndex < included.length,
    })),
  );
}
