/** Shown as green, amber and red. */
export type ConfidenceLevel = "high" | "medium" | "low";

const HIGH_MIN_PERCENT = 80;
const MEDIUM_MIN_PERCENT = 50;

/** Absorbs binary representation error: `0.29 * 100` is 28.999999999999996. */
const ROUNDING_TOLERANCE = 1e-9;

function getWholePercent(confidence: number): number {
  return Math.floor(confidence * 100 + ROUNDING_TOLERANCE);
}

/** An unknown (null) confidence is low. */
export function getConfidenceLevel(confidence: number | null): ConfidenceLevel {
  const percent = getWholePercent(confidence ?? 0);
  if (percent >= HIGH_MIN_PERCENT) {
    return "high";
  }
  return percent >= MEDIUM_MIN_PERCENT ? "medium" : "low";
}

/** Whether the "Low confidence only" filter keeps the value: every level but high. */
export function isBelowHighConfidence(confidence: number | null): boolean {
  return getConfidenceLevel(confidence) !== "high";
}

/** Rounds down to two decimals, so that an amber 0.799 never reads "0.80". */
export function formatConfidence(confidence: number | null): string {
  return confidence === null ? "–" : (getWholePercent(confidence) / 100).toFixed(2);
}
