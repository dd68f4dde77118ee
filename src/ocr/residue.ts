/** Erased marker can be read with high confidence, so it is told from ink by its contrast. */
import type { Fragment } from "./createFragment";
import { clampValue, getQuantile } from "./statistics";

/** Text below this contrast is residue even when the image has no stronger ink. */
export const MIN_INK_CONTRAST = 0.11;
/** Text above this contrast is never residue. */
const MAX_RESIDUE_CONTRAST = 0.17;
/** Between the two, residue has less than this fraction of the contrast of strong ink. */
const MAX_RESIDUE_RATIO = 0.22;
const STRONG_INK_QUANTILE = 0.9;
/** Only text that is read this confidently counts as strong ink. */
const MIN_REFERENCE_CONFIDENCE = 0.8;

/** Returns the contrast below which a fragment of this image is residue. */
export function getResidueThreshold(fragments: Fragment[]): number {
  const contrasts = fragments
    .filter(({ confidence }) => confidence >= MIN_REFERENCE_CONFIDENCE)
    .map(({ contrast }) => contrast);
  const inkContrast = getQuantile(contrasts, STRONG_INK_QUANTILE);
  return clampValue(MAX_RESIDUE_RATIO * inkContrast, MIN_INK_CONTRAST, MAX_RESIDUE_CONTRAST);
}
