/**
 * Reads a list mark from the shape of a line's first glyph. The recognizer has no class for a drawn
 * checkbox, and it drops or misreads bullets and dashes.
 */
import { getCenterY, getHeight, getWidth, uniteBounds, type Bounds } from "./bounds";
import type { Glyph } from "./findGlyphs";
import { clampValue, getQuantile } from "./statistics";

export interface Mark {
  text: string;
  bounds: Bounds;
  confidence: number;
}

/** The text that follows a candidate. */
interface FollowingText {
  left: number;
  centerY: number;
  height: number;
}

const MIN_SIDE_COVERAGE = 0.75;
/** A circle stays 0.29 of its diameter from a corner of its bounds, summed over both axes. */
const MAX_CORNER_DISTANCE = 0.22;
/** A character such as O, 口 or 回 is nearer to the next one than this, in text heights. */
const MIN_CHECKBOX_GAP = 0.36;
/** The part of that gap that a tick may cross. */
const MAX_TICK_OVERSHOOT = 0.12;
const MIN_TICK_FILL = 0.06;

/** Returns the part of `bounds` between the given fractions of its width and height. */
function getPart(bounds: Bounds, [left, right]: number[], [top, bottom]: number[]): Bounds {
  return {
    left: Math.round(bounds.left + left * getWidth(bounds)),
    right: Math.round(bounds.left + right * getWidth(bounds)),
    top: Math.round(bounds.top + top * getHeight(bounds)),
    bottom: Math.round(bounds.top + bottom * getHeight(bounds)),
  };
}

/** Returns the runs of `glyph` that lie inside `area`, each as a rectangle one pixel high. */
function clipRuns(glyph: Glyph, area: Bounds): Bounds[] {
  return glyph.runs
    .filter(({ y }) => y >= area.top && y < area.bottom)
    .map(({ y, left, right }) => ({
      left: Math.max(left, area.left),
      right: Math.min(right, area.right),
      top: y,
      bottom: y + 1,
    }))
    .filter((run) => run.right > run.left);
}

function getFill(glyph: Glyph, area: Bounds): number {
  const inkArea = clipRuns(glyph, area).reduce((sum, run) => sum + getWidth(run), 0);
  return inkArea / Math.max(1, getWidth(area) * getHeight(area));
}

function getRowCoverage(glyph: Glyph, area: Bounds): number {
  return new Set(clipRuns(glyph, area).map(({ top }) => top)).size / getHeight(area);
}

function getColumnCoverage(glyph: Glyph, area: Bounds): number {
  const columns = new Set<number>();
  for (const { left, right } of clipRuns(glyph, area)) {
    for (let x = left; x < right; x++) columns.add(x);
  }
  return columns.size / getWidth(area);
}

/** A tick may overshoot the top and the right, so the square is measured on its other sides. */
function findSquare(glyph: Glyph): Bounds {
  const leftSide = uniteBounds(clipRuns(glyph, getPart(glyph, [0, 0.2], [0, 1])));
  const bottomSide = uniteBounds(clipRuns(glyph, getPart(glyph, [0, 1], [0.8, 1])));
  return { left: glyph.left, top: leftSide.top, right: bottomSide.right, bottom: glyph.bottom };
}

function getSideCoverage(glyph: Glyph, square: Bounds): number {
  return Math.min(
    getRowCoverage(glyph, getPart(square, [0, 0.25], [0, 1])),
    getRowCoverage(glyph, getPart(square, [0.75, 1], [0, 1])),
    getColumnCoverage(glyph, getPart(square, [0, 1], [0, 0.25])),
    getColumnCoverage(glyph, getPart(square, [0, 1], [0.75, 1])),
  );
}

/** Returns the second largest of the four distances, since one corner may be drawn open or round. */
function getCornerDistance(glyph: Glyph, square: Bounds): number {
  const runs = clipRuns(glyph, square);
  const getDistance = (x: "left" | "right", y: "top" | "bottom") =>
    Math.min(
      ...runs.map(
        (run) =>
          Math.abs(run[x] - square[x]) / getWidth(square) +
          Math.abs(run[y] - square[y]) / getHeight(square),
      ),
    );
  const distances = [
    getDistance("left", "top"),
    getDistance("right", "top"),
    getDistance("left", "bottom"),
    getDistance("right", "bottom"),
  ];
  return distances.sort((first, second) => second - first)[1];
}

function detectCheckbox(glyph: Glyph, text: FollowingText): Mark | undefined {
  const square = findSquare(glyph);
  const side = getHeight(square);
  const aspectRatio = getWidth(square) / side;
  const gap = Math.min(
    (text.left - square.right) / text.height,
    (text.left - glyph.right) / text.height + MAX_TICK_OVERSHOOT,
  );
  const isPlausible =
    side >= 0.7 * text.height &&
    side <= 2.5 * text.height &&
    aspectRatio >= 0.6 &&
    aspectRatio <= 1.5 &&
    gap >= MIN_CHECKBOX_GAP;
  if (!isPlausible) return undefined;
  const coverage = getSideCoverage(glyph, square);
  const isSquare =
    coverage >= MIN_SIDE_COVERAGE && getCornerDistance(glyph, square) <= MAX_CORNER_DISTANCE;
  const fill = getFill(glyph, getPart(square, [0.28, 0.72], [0.28, 0.72]));
  if (!isSquare || getFill(glyph, square) > 0.9) return undefined;
  const fillCertainty = clampValue(0.5 + Math.abs(fill / MIN_TICK_FILL - 1) / 2, 0, 0.99);
  return {
    text: fill >= MIN_TICK_FILL ? "☑" : "☐",
    bounds: glyph,
    confidence: Math.min(coverage, fillCertainty),
  };
}

function detectBulletOrDash(glyph: Glyph, text: FollowingText): Mark | undefined {
  const width = getWidth(glyph) / text.height;
  const height = getHeight(glyph) / text.height;
  const fill = getFill(glyph, glyph);
  const isApart = text.left - glyph.right >= 0.2 * text.height;
  const isCentered = Math.abs(getCenterY(glyph) - text.centerY) <= 0.3 * text.height;
  if (!isApart || !isCentered || fill < 0.55 || height > 0.6 || width > 0.8 || width < 0.12) {
    return undefined;
  }
  if (height > 1.7 * width) return undefined;
  const isDash = width > 1.5 * height;
  return { text: isDash ? "-" : "•", bounds: glyph, confidence: clampValue(fill + 0.2, 0, 0.99) };
}

/** Returns the mark that `glyph` shows, given the glyphs that follow it on its line. */
export function detectMark(glyph: Glyph, followingGlyphs: Glyph[]): Mark | undefined {
  if (followingGlyphs.length === 0) return undefined;
  const nearGlyphs = followingGlyphs.slice(0, 8);
  const top = getQuantile(
    nearGlyphs.map((near) => near.top),
    0,
  );
  const bottom = getQuantile(
    nearGlyphs.map((near) => near.bottom),
    0.7,
  );
  const text = { left: nearGlyphs[0].left, centerY: (top + bottom) / 2, height: bottom - top };
  return detectBulletOrDash(glyph, text) ?? detectCheckbox(glyph, text);
}

export function isCheckbox(mark: Mark): boolean {
  return mark.text === "☐" || mark.text === "☑";
}
