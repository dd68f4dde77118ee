/**
 * Reads a list mark from the shape of a line's first glyph. The recognizer has no class for a drawn
 * checkbox, and it drops or misreads bullets and dashes.
 */
import { getCenterY, getHeight, getWidth, uniteBounds, type Bounds } from "./bounds";
import type { Glyph } from "./findGlyphs";
import { clipRuns, getColumnCoverage, getFill, getPart, getRowCoverage } from "./glyphShape";
import { getMean, getQuantile } from "./statistics";

export interface Mark {
  text: string;
  bounds: Bounds;
  confidence: number;
}

const EMPTY_CHECKBOX = "☐";
const TICKED_CHECKBOX = "☑";
const MAX_CONFIDENCE = 0.99;
/** The number of glyphs after a mark from which the size of the text is taken. */
const REFERENCE_GLYPH_COUNT = 8;

// Lengths are in text heights.
const BULLET_WIDTH = { min: 0.12, max: 0.8 };
const MAX_BULLET_HEIGHT = 0.6;
const MAX_BULLET_OFFSET = 0.3;
const MIN_BULLET_GAP = 0.2;
const CHECKBOX_SIDE = { min: 0.7, max: 2.5 };
/** A character such as O, 口 or 回 is nearer than this to the next one of its word. */
const MIN_CHECKBOX_GAP = 0.36;
/** The part of that gap that a tick may cross. */
const MAX_TICK_OVERSHOOT = 0.2;

const MIN_BULLET_FILL = 0.55;
const MIN_BULLET_ASPECT_RATIO = 0.6;
const MIN_DASH_ASPECT_RATIO = 1.5;
const CHECKBOX_ASPECT_RATIO = { min: 0.6, max: 1.5 };
const MIN_SIDE_COVERAGE = 0.75;
/** A circle stays 0.29 of its diameter from each corner of its bounds, summed over both axes. */
const MAX_CORNER_DISTANCE = 0.2;
/** A fuller square is a bullet or a stain. */
const MAX_CHECKBOX_FILL = 0.9;
const MIN_TICK_FILL = 0.06;

function isWithin(value: number, { min, max }: { min: number; max: number }): boolean {
  return value >= min && value <= max;
}

/** A tick may overshoot the top right corner, so the square is measured on its other halves. */
function findSquare(glyph: Glyph): Bounds {
  const leftHalf = uniteBounds(clipRuns(glyph, getPart(glyph, [0, 0.4], [0, 1])));
  const bottomHalf = uniteBounds(clipRuns(glyph, getPart(glyph, [0, 1], [0.6, 1])));
  return { left: glyph.left, top: leftHalf.top, right: bottomHalf.right, bottom: glyph.bottom };
}

/** The drawn fraction of the least complete side. */
function getSideCoverage(glyph: Glyph, square: Bounds): number {
  return Math.min(
    getRowCoverage(glyph, getPart(square, [0, 0.3], [0, 1])),
    getRowCoverage(glyph, getPart(square, [0.7, 1], [0, 1])),
    getColumnCoverage(glyph, getPart(square, [0, 1], [0, 0.3])),
    getColumnCoverage(glyph, getPart(square, [0, 1], [0.7, 1])),
  );
}

/** The mean distance from a corner of `square` to the nearest ink, in side lengths. */
function getCornerDistance(glyph: Glyph, square: Bounds): number {
  const runs = clipRuns(glyph, square);
  const measureCorner = (x: "left" | "right", y: "top" | "bottom") => {
    const distances = runs.map(
      (run) =>
        Math.abs(run[x] - square[x]) / getWidth(square) +
        Math.abs(run[y] - square[y]) / getHeight(square),
    );
    return Math.min(...distances);
  };
  return getMean([
    measureCorner("left", "top"),
    measureCorner("right", "top"),
    measureCorner("left", "bottom"),
    measureCorner("right", "bottom"),
  ]);
}

function hasCheckboxProportions(glyph: Glyph, square: Bounds, text: Bounds): boolean {
  const textHeight = getHeight(text);
  return (
    isWithin(getHeight(square) / textHeight, CHECKBOX_SIDE) &&
    isWithin(getWidth(square) / getHeight(square), CHECKBOX_ASPECT_RATIO) &&
    (text.left - square.right) / textHeight >= MIN_CHECKBOX_GAP &&
    (text.left - glyph.right) / textHeight >= MIN_CHECKBOX_GAP - MAX_TICK_OVERSHOOT
  );
}

function detectCheckbox(glyph: Glyph, text: Bounds): Mark | undefined {
  const square = findSquare(glyph);
  if (!hasCheckboxProportions(glyph, square, text)) return undefined;
  const sideCoverage = getSideCoverage(glyph, square);
  const isOutline =
    sideCoverage >= MIN_SIDE_COVERAGE &&
    getCornerDistance(glyph, square) <= MAX_CORNER_DISTANCE &&
    getFill(glyph, square) <= MAX_CHECKBOX_FILL;
  if (!isOutline) return undefined;
  const innerFill = getFill(glyph, getPart(square, [0.3, 0.7], [0.3, 0.7]));
  // 0.5 at the threshold, and 1 for a blank inside or for twice the threshold.
  const stateConfidence = 0.5 + Math.abs(innerFill / MIN_TICK_FILL - 1) / 2;
  return {
    text: innerFill >= MIN_TICK_FILL ? TICKED_CHECKBOX : EMPTY_CHECKBOX,
    bounds: glyph,
    confidence: Math.min(sideCoverage, stateConfidence, MAX_CONFIDENCE),
  };
}

function detectBulletOrDash(glyph: Glyph, text: Bounds): Mark | undefined {
  const textHeight = getHeight(text);
  const aspectRatio = getWidth(glyph) / getHeight(glyph);
  const fill = glyph.area / (getWidth(glyph) * getHeight(glyph));
  const isMark =
    isWithin(getWidth(glyph) / textHeight, BULLET_WIDTH) &&
    getHeight(glyph) / textHeight <= MAX_BULLET_HEIGHT &&
    Math.abs(getCenterY(glyph) - getCenterY(text)) / textHeight <= MAX_BULLET_OFFSET &&
    (text.left - glyph.right) / textHeight >= MIN_BULLET_GAP &&
    aspectRatio >= MIN_BULLET_ASPECT_RATIO &&
    fill >= MIN_BULLET_FILL;
  if (!isMark) return undefined;
  return {
    text: aspectRatio > MIN_DASH_ASPECT_RATIO ? "-" : "•",
    bounds: glyph,
    // A disc fills π/4 of its bounds.
    confidence: Math.min(fill / (Math.PI / 4), MAX_CONFIDENCE),
  };
}

/** Returns the mark that `glyphs[index]` shows, judged against the text that follows it. */
export function detectMark(glyphs: Glyph[], index: number): Mark | undefined {
  const textGlyphs = glyphs.slice(index + 1, index + 1 + REFERENCE_GLYPH_COUNT);
  if (textGlyphs.length === 0) return undefined;
  const bottoms = textGlyphs.map(({ bottom }) => bottom);
  // The quantile leaves out descenders.
  const text = { ...uniteBounds(textGlyphs), bottom: getQuantile(bottoms, 0.7) };
  return detectBulletOrDash(glyphs[index], text) ?? detectCheckbox(glyphs[index], text);
}

export function isCheckbox(mark: Mark): boolean {
  return mark.text === EMPTY_CHECKBOX || mark.text === TICKED_CHECKBOX;
}
