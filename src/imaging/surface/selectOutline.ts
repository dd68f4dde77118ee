"worklet";

// Chooses among the outlines. Cropping text away is worse than not cropping, so an outline with
// writing outside it is never chosen.

import type { Pixels, Point, Quadrilateral } from "../../types";
import { getSignedArea } from "../quadrilateral";
import type { Outline } from "./findOutlines";
import type { Writing } from "./findWriting";
import { connectPoints, getOffset } from "./line";
import { getSideContrast, getStripSurfaceFraction, type SideEnds } from "./sideColors";

const MAX_ATTEMPT_COUNT = 150;
/** Two fits of one edge differ by this much. */
const CORNER_TOLERANCE_PX = 1.5;
/** Strokes this close to a side are fragments of the frame. */
const WRITING_TOLERANCE_PX = 4;
/** An outline with no writing inside must cover this fraction of the photo. */
const MIN_BLANK_AREA_RATIO = 0.25;
const MIN_UNBROKEN_COVERAGE = 0.85;
/** Less than one letter. */
const MAX_OUTSIDE_POINT_COUNT = 3;
/** A side with less contrast has the same surface on both sides, as a drawn line does. */
const MAX_DRAWN_CONTRAST = 0.02;
/** Smudges and uneven light give less contrast than this. */
const MIN_WALL_CONTRAST = 0.045;
const MIN_CLEAR_CONTRAST = 0.15;
/** The frame, the tray and an adjoining object take at most the rest of the outer outline. */
const MIN_INNER_AREA_RATIO = 0.8;
const MIN_INNER_SIDE_COVERAGE = 0.8;
const MAX_STRIP_SURFACE_FRACTION = 0.3;

function getSideEnds(outline: Outline, sideIndex: number): SideEnds {
  return [outline.corners[sideIndex], outline.corners[(sideIndex + 1) % 4]];
}

function countPointsOutside(
  outline: Outline,
  points: readonly Point[],
  tolerancePx: number,
): number {
  const lines = outline.sides.map((_side, index) => connectPoints(...getSideEnds(outline, index)));
  return points.filter((point) => lines.some((line) => getOffset(line, point) < -tolerancePx))
    .length;
}

function hasUnbrokenSides(outline: Outline): boolean {
  return outline.sides.every((side) => side.supportPx >= MIN_UNBROKEN_COVERAGE * side.lengthPx);
}

/** An outline with a broken side is doubtful, so it must also keep what may be writing. */
function keepsWriting(outline: Outline, writing: Writing): boolean {
  const points = hasUnbrokenSides(outline) ? writing.certain : writing.possible;
  return countPointsOutside(outline, points, WRITING_TOLERANCE_PX) <= MAX_OUTSIDE_POINT_COUNT;
}

/** Letters too thick to count as writing have straight edges, and can form a small outline. */
function mayBeLargeLetters(outline: Outline, pixels: Pixels, writing: Writing): boolean {
  const isLarge =
    getSignedArea(outline.corners) >= MIN_BLANK_AREA_RATIO * pixels.width * pixels.height;
  const hasWriting = countPointsOutside(outline, writing.possible, 0) < writing.possible.length;
  return !hasWriting && !(isLarge && hasUnbrokenSides(outline));
}

/**
 * A side without contrast is a drawn line. The exception is a white board on a white wall, whose
 * other sides have more contrast than a drawn rectangle's, but less than on a coloured wall.
 */
function hasDrawnSide(outline: Outline, pixels: Pixels): boolean {
  const contrasts = outline.sides.map((_side, index) =>
    getSideContrast(pixels, getSideEnds(outline, index)),
  );
  const [lowest, , secondHighest] = contrasts.sort((first, second) => first - second);
  const isWhiteOnWhite = secondHighest >= MIN_WALL_CONTRAST && secondHighest < MIN_CLEAR_CONTRAST;
  return lowest <= MAX_DRAWN_CONTRAST && !isWhiteOnWhite;
}

/** Whether a side of `inner` cuts off only what is not surface: the frame, the tray or a door. */
function isTrimmingSide(inner: Outline, outer: Outline, sideIndex: number, pixels: Pixels) {
  const { line, supportPx, lengthPx } = inner.sides[sideIndex];
  if (line === outer.sides[sideIndex].line) {
    return true;
  }
  const [innerEnds, outerEnds] = [inner, outer].map((outline) => getSideEnds(outline, sideIndex));
  return (
    supportPx >= MIN_INNER_SIDE_COVERAGE * lengthPx &&
    getStripSurfaceFraction(pixels, innerEnds, outerEnds) <= MAX_STRIP_SURFACE_FRACTION
  );
}

/** The smallest outline inside `outer` that still holds the whole surface. */
function findInnerOutline(outer: Outline, outlines: Outline[], pixels: Pixels, writing: Writing) {
  const minArea = MIN_INNER_AREA_RATIO * getSignedArea(outer.corners);
  return outlines
    .filter((outline) => getSignedArea(outline.corners) >= minArea)
    .filter((outline) => countPointsOutside(outer, outline.corners, CORNER_TOLERANCE_PX) === 0)
    .sort((first, second) => getSignedArea(first.corners) - getSignedArea(second.corners))
    .find(
      (outline) =>
        outline.sides.every((_side, index) => isTrimmingSide(outline, outer, index, pixels)) &&
        keepsWriting(outline, writing),
    );
}

/** Returns the corners of the writing surface, or null in doubt. `outlines` are sorted best first. */
export function selectOutline(
  outlines: Outline[],
  pixels: Pixels,
  writing: Writing,
): Quadrilateral | null {
  const outer = outlines
    .slice(0, MAX_ATTEMPT_COUNT)
    .find(
      (outline) =>
        !hasDrawnSide(outline, pixels) &&
        keepsWriting(outline, writing) &&
        !mayBeLargeLetters(outline, pixels, writing),
    );
  return outer ? (findInnerOutline(outer, outlines, pixels, writing) ?? outer).corners : null;
}
