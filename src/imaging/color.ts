"worklet";

import type { Correction } from "../types";

const RED_WEIGHT = 0.299;
const GREEN_WEIGHT = 0.587;
const BLUE_WEIGHT = 0.114;
const CONTRAST_PIVOT_LEVEL = 128;

export function getLuminance(red: number, green: number, blue: number): number {
  return RED_WEIGHT * red + GREEN_WEIGHT * green + BLUE_WEIGHT * blue;
}

/**
 * A 4×5 colour matrix for monochrome followed by `(v − 128) × (1 + contrast / 100) + 128`.
 * Skia clamps the result, and takes the offset column as a fraction of 255.
 */
export function getColorMatrix(correction: Pick<Correction, "monochrome" | "contrast">): number[] {
  const gain = 1 + correction.contrast / 100;
  const offset = (CONTRAST_PIVOT_LEVEL * (1 - gain)) / 255;
  const luminanceWeights = [RED_WEIGHT, GREEN_WEIGHT, BLUE_WEIGHT];
  const identityWeights = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ];
  const colorRows = identityWeights.flatMap((channelWeights) => {
    const weights = correction.monochrome ? luminanceWeights : channelWeights;
    return [...weights.map((weight) => weight * gain), 0, offset];
  });
  return [...colorRows, 0, 0, 0, 1, 0];
}
