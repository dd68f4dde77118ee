/** Finds the glyphs of a strip's own line, without rules, underlines and the neighbouring lines. */
import { getCenterY, getHeight, getWidth, uniteBounds, type Bounds } from "./bounds";
import { findComponents, type Component, type Run } from "./findComponents";
import { BAND_HEIGHT_PX, type LineStrip } from "./lineStrip";

const MIN_AREA_PX = 6;
/** No character has a longer horizontal stroke. */
const MAX_STROKE_LENGTH_PX = 1.7 * BAND_HEIGHT_PX;
const MAX_RULE_THICKNESS_PX = 0.2 * BAND_HEIGHT_PX;
const MIN_VERTICAL_RULE_LENGTH_PX = 1.2 * BAND_HEIGHT_PX;
const MIN_STRAY_STROKE_LENGTH_PX = 0.75 * BAND_HEIGHT_PX;
/** The detector leaves about this much room at each end of a line. */
const BAND_PADDING_PX = 0.25 * BAND_HEIGHT_PX;
const MAX_OVERSHOOT_PX = 5;
/** Ink whose center is farther from the middle of the band belongs to another line. */
const MAX_CENTER_OFFSET_PX = 0.45 * BAND_HEIGHT_PX;

/** The ink between two blank columns: a character, a part of one, or several that touch. */
export type Glyph = Component;

function isRule(component: Component): boolean {
  const width = getWidth(component);
  const height = getHeight(component);
  const isVertical =
    height >= MIN_VERTICAL_RULE_LENGTH_PX &&
    component.area <= height * MAX_RULE_THICKNESS_PX &&
    width <= height / 3;
  const isHorizontal = width > MAX_STROKE_LENGTH_PX && height <= 1.5 * MAX_RULE_THICKNESS_PX;
  return isVertical || isHorizontal;
}

/** Leaves out what remains of a horizontal rule that crosses `component` below or above the text. */
function getWidthInBand({ runs }: Component, band: Bounds): number {
  const bandRuns = runs.filter(({ y }) => y >= band.top && y < band.bottom);
  return (
    Math.max(...bandRuns.map(({ right }) => right)) - Math.min(...bandRuns.map(({ left }) => left))
  );
}

/** Beside the detected line, such ink is a rule, a drawing, a frame or the edge of a note. */
function isStrayInk(component: Component, { band, pixels }: LineStrip): boolean {
  const width = getWidth(component);
  const height = getHeight(component);
  const leavesBand = component.top < band.top || component.bottom > band.bottom;
  const isStroke =
    leavesBand &&
    height >= MIN_STRAY_STROKE_LENGTH_PX &&
    getWidthInBand(component, band) <= height / 3;
  const isCutAtSide =
    (component.left === 0 && band.left > 0) ||
    (component.right === pixels.width && band.right < pixels.width);
  // The tick of a checkbox may leave the strip at the top.
  const isCutAtTop = component.top === 0 && width < height / 2;
  return isStroke || isCutAtSide || isCutAtTop || component.bottom === pixels.height;
}

function belongsToLine(component: Component, strip: LineStrip): boolean {
  const { band } = strip;
  if (Math.abs(getCenterY(component) - getCenterY(band)) > MAX_CENTER_OFFSET_PX) return false;
  const isDetected =
    component.right > band.left + BAND_PADDING_PX && component.left < band.right - BAND_PADDING_PX;
  return isDetected || !isStrayInk(component, strip);
}

/** A tilted underline or a neighbouring line can connect glyphs to ink that is not theirs. */
function cutAtBand(component: Component, band: Bounds): Component[] {
  const top = band.top - MAX_OVERSHOOT_PX;
  const bottom = band.bottom + MAX_OVERSHOOT_PX;
  const leavesBand = component.top < top || component.bottom > bottom;
  if (!leavesBand || getWidth(component) <= MAX_STROKE_LENGTH_PX) return [component];
  return findComponents(component.runs.filter(({ y }) => y >= top && y < bottom));
}

function uniteComponents(first: Component, second: Component): Component {
  const runs = [...first.runs, ...second.runs];
  return { ...uniteBounds([first, second]), runs, area: first.area + second.area };
}

/** Returns the glyphs from left to right. */
export function findGlyphs(strip: LineStrip, inkRuns: Run[]): Glyph[] {
  const strokeRuns = inkRuns.filter((run) => run.right - run.left <= MAX_STROKE_LENGTH_PX);
  const components = findComponents(strokeRuns)
    .flatMap((component) => cutAtBand(component, strip.band))
    .filter((component) => component.area >= MIN_AREA_PX && !isRule(component))
    .filter((component) => belongsToLine(component, strip))
    .sort((first, second) => first.left - second.left);
  const glyphs: Glyph[] = [];
  for (const component of components) {
    const previous = glyphs[glyphs.length - 1];
    if (previous && component.left < previous.right) {
      glyphs[glyphs.length - 1] = uniteComponents(previous, component);
    } else {
      glyphs.push(component);
    }
  }
  return glyphs;
}

/** The bounds of `glyphs`, without strokes that run on into the line above or below. */
export function getInkBounds(glyphs: Glyph[], band: Bounds): Bounds {
  const bounds = uniteBounds(glyphs);

  return {
    ...bounds,
    top: Math.max(bounds.top, band.top - MAX_OVERSHOOT_PX),
    bottom: Math.min(bounds.bottom, band.bottom + MAX_OVERSHOOT_PX),
  };
}
