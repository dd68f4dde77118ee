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
/** Clear of the frame, where a side is the frame's outer edge. */
const FAR_OFFSET_PX = 15;
const PATCH_RADIUS_PX = 8;
const PATCH_OFFSETS_PX = [-1, -0.5, 0, 0.5, 1].map((fraction) => fraction * PATCH_RADIUS_PX);
/** Print covers less of a patch than this, and foliage covers more. */
const MAX_INK_FRACTION = 0.3;
/** Across a photo, light changes a surface's brightness more than the balance of its channels. */
const MAX_BRIGHTNESS_DIFFERENCE = 0.25;
const MAX_CHANNEL_IMBALANCE = 0.06;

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

/** The median level of each channel. */
function getMedianColor(colors: Color[]): Color {
  return [0, 1, 2].map((channel) => {
    const levels = colors.map((color) => color[channel]).sort((first, second) => first - second);
    return levels[Math.floor(levels.length / 2)];
  });
}

function getColorDifferences(first: Color, second: Color): Color {
  return first.map((level, channel) => getRelativeDifference(level, second[channel]));
}

/** The median relative difference across `side`, in the channel where it is largest. */
export function getSideContrast(pixels: Pixels, side: SideEnds): number {
  const innerColors = getBackgroundColors(pixels, side, NEAR_OFFSET_PX);
  const outerColors = getBackgroundColors(pixels, side, -NEAR_OFFSET_PX);
  const differences = innerColors.map((color, index) =>
    getColorDifferences(color, outerColors[index]),
  );
  return Math.max(...getMedianColor(differences).map((difference) => Math.abs(difference)));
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

/** The colour around `point` without its darkest part, which is the ink. */
function getPatchColor(pixels: Pixels, { x, y }: Point): Color {
  const colors = PATCH_OFFSETS_PX.flatMap((offsetY) =>
    PATCH_OFFSETS_PX.map((offsetX) => getColor(pixels, { x: x + offsetX, y: y + offsetY })),
  );
  colors.sort((first, second) => first[1] - second[1]);
  return colors[Math.floor(MAX_INK_FRACTION * colors.length)];
}

function isPatchInImage({ width, height }: Pixels, { x, y }: Point): boolean {
  return Math.min(x, y, width - x, height - y) >= PATCH_RADIUS_PX;
}

/** Keeps the `points` that are surrounded by the colour found inside `sides`. */
export function filterPointsOnSurface(pixels: Pixels, sides: SideEnds[], points: Point[]): Point[] {
  const surfaceColor = getMedianColor(
    sides.flatMap((side) => getBackgroundColors(pixels, side, FAR_OFFSET_PX)),
  );
  return points
    .filter((point) => isPatchInImage(pixels, point))
    .filter((point) => {
      const differences = getColorDifferences(getPatchColor(pixels, point), surfaceColor);
      return (
        Math.abs(differences[1]) <= MAX_BRIGHTNESS_DIFFERENCE &&
        Math.max(...differences) - Math.min(...differences) <= MAX_CHANNEL_IMBALANCE
      );
    });
}
