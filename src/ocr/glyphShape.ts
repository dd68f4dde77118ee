/** Measures how the ink of a glyph is distributed. */
import { getHeight, getWidth, type Bounds } from "./bounds";
import type { Glyph } from "./findGlyphs";
import { getSum } from "./statistics";

/** A start and an end, as fractions of a length. */
type Range = [number, number];

export function getPart(bounds: Bounds, [left, right]: Range, [top, bottom]: Range): Bounds {
  return {
    left: Math.round(bounds.left + left * getWidth(bounds)),
    right: Math.round(bounds.left + right * getWidth(bounds)),
    top: Math.round(bounds.top + top * getHeight(bounds)),
    bottom: Math.round(bounds.top + bottom * getHeight(bounds)),
  };
}

/** Returns the ink of `glyph` that lies inside `area`, as rectangles one pixel high. */
export function clipRuns(glyph: Glyph, area: Bounds): Bounds[] {
  return glyph.runs
    .filter((run) => run.y >= area.top && run.y < area.bottom)
    .filter((run) => run.right > area.left && run.left < area.right)
    .map(({ y, left, right }) => ({
      left: Math.max(left, area.left),
      right: Math.min(right, area.right),
      top: y,
      bottom: y + 1,
    }));
}

/** The fraction of the pixels of `area` that are ink. */
export function getFill(glyph: Glyph, area: Bounds): number {
  const inkArea = getSum(clipRuns(glyph, area).map(getWidth));
  return inkArea / Math.max(1, getWidth(area) * getHeight(area));
}

/** The fraction of the rows of `area` that hold ink. */
export function getRowCoverage(glyph: Glyph, area: Bounds): number {
  return new Set(clipRuns(glyph, area).map(({ top }) => top)).size / getHeight(area);
}

/** The fraction of the columns of `area` that hold ink. */
export function getColumnCoverage(glyph: Glyph, area: Bounds): number {
  const columns = new Set<number>();
  for (const { left, right } of clipRuns(glyph, area)) {
    for (let x = left; x < right; x++) columns.add(x);
  }
  return columns.size / getWidth(area);
}
