"worklet";

// Chooses among the outlines. Cropping text away is worse than not cropping, so an outline with
// writing outside it is never chosen.

import type { Pixels, Point, Quadrilateral } from "../../types";
import { getSignedArea } from "../quadrilateral";
import { getSupportPx } from "./findLines";
import type { Outline, Side } from "./findOutlines";
import type { Writing } from "./findWriting";
import { connectPoints, getOffset, getPosition } from "./line";
import {
  filterPointsOnSurface,
  getSideContrast,
  getStripSurfaceFraction,
  type SideEnds,
} from "./sideColors";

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
/** Less than one short word. Corner caps and markers give fewer points. */
const MAX_OUTSIDE_SMALL_PRINT_COUNT = 14;
/** A side with less contrast has the same surface on both sides, as a drawn line does. */
const MAX_DRAWN_CONTRAST = 0.02;
/** Smudges and uneven light give less contrast than this. */
const MIN_WALL_CONTRAST = 0.045;
const MIN_CLEAR_CONTRAST = 0.15;
/** Text or a second rule beside a drawn line raises its contrast up to this. */
const MAX_CROWDED_DRAWN_CONTRAST = 0.08;
const CONTINUATION_WINDOW_PX = 10;
/** An edge that fills this much of the window past a corner is longer than a frame is wide. */
const MIN_CONTINUATION_PX = 7;
/** The frame, the tray and an adjoining object take at most the rest of the outer outline. */
const MIN_INNER_AREA_RATIO = 0.8;
const MIN_INNER_SIDE_COVERAGE = 0.8;
const MAX_STRIP_SURFACE_FRACTION = 0.3;

interface SurfaceWriting extends Writing {
  /** The possible writing on the board's own colour, such as that of a second, distant board. */
  smallPrint: Point[];
}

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

function isUnbroken(side: Side): boolean {
  return side.supportPx >= MIN_UNBROKEN_COVERAGE * side.lengthPx;
}

function hasUnbrokenSides(outline: Outline): boolean {
  return outline.sides.every(isUnbroken);
}

/** An outline with a broken side is doubtful, so it must also keep what may be writing. */
function keepsWriting(outline: Outline, writing: SurfaceWriting): boolean {
  const points = hasUnbrokenSides(outline) ? writing.certain : writing.possible;
  return (
    countPointsOutside(outline, points, WRITING_TOLERANCE_PX) <= MAX_OUTSIDE_POINT_COUNT &&
    countPointsOutside(outline, writing.smallPrint, WRITING_TOLERANCE_PX) <=
      MAX_OUTSIDE_SMALL_PRINT_COUNT
  );
}

/** Letters too thick to count as writing have straight edges, and can form a small outline. */
function mayBeLargeLetters(outline: Outline, pixels: Pixels, writing: Writing): boolean {
  const isLarge =
    getSignedArea(outline.corners) >= MIN_BLANK_AREA_RATIO * pixels.width * pixels.height;
  const hasWriting = countPointsOutside(outline, writing.possible, 0) < writing.possible.length;
  return !hasWriting && !(isLarge && hasUnbrokenSides(outline));
}

/** Whether an adjoining side's edge runs on past this side, as the board's edge passes a rule. */
function hasEdgePastSide({ sides }: Outline, sideIndex: number): boolean {
  // Lines point right or down, so the top and left sides meet the starts of their neighbours.
  const isAtStart = sideIndex === 0 || sideIndex === 3;
  return [sides[(sideIndex + 1) % 4], sides[(sideIndex + 3) % 4]].some(({ line, start, end }) => {
    const position = isAtStart
      ? getPosition(line, start) - CONTINUATION_WINDOW_PX
      : getPosition(line, end);
    return getSupportPx(line, position, position + CONTINUATION_WINDOW_PX) >= MIN_CONTINUATION_PX;
  });
}

/**
 * A side without contrast is a drawn line. The exception is a white board on a white wall, whose
 * other sides have more contrast than a drawn rectangle's, but less than on a coloured wall. Its
 * edges also end at its corners.
 */
function hasSideOnSurface(outline: Outline, pixels: Pixels): boolean {
  const contrasts = outline.sides.map((_side, index) =>
    getSideContrast(pixels, getSideEnds(outline, index)),
  );
  const [lowest, , secondHighest] = [...contrasts].sort((first, second) => first - second);
  const isWhiteOnWhite = secondHighest >= MIN_WALL_CONTRAST && secondHighest < MIN_CLEAR_CONTRAST;
  // A rule has little contrast, and a row of sticky notes has gaps.
  const dividesBoard = contrasts.some(
    (contrast, index) =>
      (contrast < MAX_CROWDED_DRAWN_CONTRAST || !isUnbroken(outline.sides[index])) &&
      hasEdgePastSide(outline, index),
  );
  return dividesBoard || (lowest <= MAX_DRAWN_CONTRAST && !isWhiteOnWhite);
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
function findInnerOutline(
  outer: Outline,
  outlines: Outline[],
  pixels: Pixels,
  writing: SurfaceWriting,
) {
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
  photoWriting: Writing,
): Quadrilateral | null {
  if (outlines.length === 0) {
    return null;
  }
  const bestSides = outlines[0].sides.map((_side, index) => getSideEnds(outlines[0], index));
  const smallPrint = filterPointsOnSurface(pixels, bestSides, photoWriting.possible);
  const writing = { ...photoWriting, smallPrint };
  const outer = outlines
    .slice(0, MAX_ATTEMPT_COUNT)
    .find(
      (outline) =>
        !hasSideOnSurface(outline, pixels) &&
        keepsWriting(outline, writing) &&
        !mayBeLargeLetters(outline, pixels, writing),
    );
  return outer ? (findInnerOutline(outer, outlines, pixels, writing) ?? outer).corners : null;
}
