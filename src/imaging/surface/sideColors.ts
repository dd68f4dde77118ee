"worklet";

// Compares the colours around a side of an outline. A side runs clockwise, so inside is its right.

import type { Pixels, Point } from "../../types";
import { connectPoints, getLinePoint, interpolatePoints } from "./line";
import { getPixelIndex } from "./pixelIndex";

export type SideEnds = readonly [Point, Point];

type Color = number[];

const ALONG_FRACTIONS = Array.from({ length: 15 }, (_value, index) => (index + 1) / 16);
const ACROSS_FRACTIONS = [0.15, 0.38, 0.62, 0.85];
/** The brightest of three pixels this far apart is background, not ink. */
const BACKGROUND_SPREAD_PX = [-2, 0, 2];
/** Just clear of a pen stroke on the side. */
const NEAR_OFFSET_PX = 5;
/** Uneven light changes a surface by less than this fraction over a few pixels. */
const MAX_SAME_SURFACE_DIFFERENCE = 0.1;

function getColor(pixels: Pixels, point: Point): Color {
  const offset = 4 * getPixelIndex(pixels, point);
  return [pixels.data[offset], pixels.data[offset + 1], pixels.data[offset + 2]];
}

/** The colours along a side at `offsetPx`, which is positive inside and negative outside. */
function getBackgroundColors(pixels: Pixels, [start, end]: SideEnds, offsetPx: number): Color[] {
  const line = connectPoints(start, end);
  return ALONG_FRACTIONS.map((fraction) => {
    const localLine = { ...line, origin: interpolatePoints(start, end, fraction) };
    return BACKGROUND_SPREAD_PX.map((spreadPx) =>
      getColor(pixels, getLinePoint(localLine, 0, offsetPx + spreadPx)),
    ).reduce((brightest, color) => (color[1] > brightest[1] ? color : brightest));
  });
}

function getRelativeDifference(first: number, second: number): number {
  return (first - second) / Math.max(first, second, 1);
}

/** The median relative difference across `side`, in the channel where it is largest. */
export function getSideContrast(pixels: Pixels, side: SideEnds): number {
  const innerColors = getBackgroundColors(pixels, side, NEAR_OFFSET_PX);
  const outerColors = getBackgroundColors(pixels, side, -NEAR_OFFSET_PX);
  const channelContrasts = [0, 1, 2].map((channel) => {
    const differences = innerColors
      .map((color, index) => getRelativeDifference(color[channel], outerColors[index][channel]))
      .sort((first, second) => first - second);
    return Math.abs(differences[Math.floor(differences.length / 2)]);
  });
  return Math.max(...channelContrasts);
}

/** The fraction of the strip between two sides that has the colour found inside `innerSide`. */
export function getStripSurfaceFraction(
  pixels: Pixels,
  innerSide: SideEnds,
  outerSide: SideEnds,
): number {
  const surfaceColors = getBackgroundColors(pixels, innerSide, NEAR_OFFSET_PX);
  const matches = ALONG_FRACTIONS.flatMap((alongFraction, index) => {
    const innerPoint = interpolatePoints(innerSide[0], innerSide[1], alongFraction);
    const outerPoint = interpolatePoints(outerSide[0], outerSide[1], alongFraction);
    return ACROSS_FRACTIONS.map((acrossFraction) =>
      getColor(pixels, interpolatePoints(innerPoint, outerPoint, acrossFraction)).every(
        (level, channel) =>
          Math.abs(getRelativeDifference(level, surfaceColors[index][channel])) <=
          MAX_SAME_SURFACE_DIFFERENCE,
      ),
    );
  });
  return matches.filter(Boolean).length / matches.length;
}
