/** Splits a strip where its ink shows a column gap, a rule or the edge of a sticky note. */
import type { Pixels } from "../types";
import { getHeight, type Bounds } from "./bounds";
import { detectMark, type Mark } from "./detectMark";
import type { Run } from "./findComponents";
import { findGlyphs, getInkBounds, type Glyph } from "./findGlyphs";
import { findInk, type Ink } from "./findInk";
import { BAND_HEIGHT_PX, type LineStrip } from "./lineStrip";
import { getQuantile } from "./statistics";

// Gaps are in ink heights.
const MIN_SPLIT_GAP = 1.25;
const MIN_DIVIDED_GAP = 0.5;
const MAX_UNDETECTED_GAP = 0.8;
/** The change of level in a gap, as a fraction of the ink's depth, that shows a rule or an edge. */
const MIN_DIVIDER_DEPTH = 0.12;
/** A smaller change, in levels, may be noise. */
const MIN_EDGE_CHANGE = 18;
/** Where a divider is looked for, as fractions of the band's height. */
const DIVIDER_ROWS = [0.15, 0.5, 0.85];
/** Glare fades only a part of a line, so its stronger columns give its contrast. */
const CONTRAST_QUANTILE = 0.85;
/** Keeps the blurred edge of a glyph out of the gap beside it. */
const GLYPH_BLUR_PX = 4;

/** A stretch of a line that is read in one run of the recognizer. Positions are in strip pixels. */
export interface Segment {
  mark: (Mark & { glyph: Glyph }) | undefined;
  /** The glyphs after the mark. */
  glyphs: Glyph[];
  inkBounds: Bounds;
  /** How strongly the ink differs from the surface, from 0 to 1. */
  contrast: number;
  /** Whether a rule or an edge lies to the left. */
  hasLeadingDivider: boolean;
}

/** An edge changes the colour within a few columns, which a shadow or glare does not. */
function hasEdge({ data, width }: Pixels, row: Run, minChange: number): boolean {
  const step = 4 * GLYPH_BLUR_PX;
  const end = 4 * (row.y * width + row.right) - 2 * step;
  for (let index = 4 * (row.y * width + row.left) + step; index < end; index++) {
    if (Math.abs(data[index + step] - data[index]) >= minChange) return true;
  }
  return false;
}

/** A rule or the side of a note crosses the whole band between columns `left` and `right`. */
function hasDivider({ pixels, band }: LineStrip, ink: Ink, left: number, right: number): boolean {
  const minChange = Math.max(MIN_EDGE_CHANGE, MIN_DIVIDER_DEPTH * ink.depth);
  return DIVIDER_ROWS.every((fraction) => {
    const y = Math.round(band.top + fraction * BAND_HEIGHT_PX);
    return hasEdge(pixels, { y, left, right }, minChange);
  });
}

/** Drops ink beside the detected line, unless it continues the text or is its list mark. */
function dropDistantGlyphs(glyphs: Glyph[], band: Bounds): Glyph[] {
  const isDetected = (glyph: Glyph) => glyph.right > band.left && glyph.left < band.right;
  const detectedGlyphs = glyphs.filter(isDetected);
  if (detectedGlyphs.length === 0) return [];
  const maxGap = MAX_UNDETECTED_GAP * getHeight(getInkBounds(detectedGlyphs, band));
  let start = glyphs.findIndex(isDetected);
  let end = start + detectedGlyphs.length;
  while (end < glyphs.length && glyphs[end].left - glyphs[end - 1].right <= maxGap) end++;

  while (start > 0 && !detectMark(glyphs, start)) {
    const isNear = glyphs[start].left - glyphs[start - 1].right <= maxGap;
    if (!isNear && !detectMark(glyphs, start - 1)) break;
    start--;
  }
  return glyphs.slice(start, end);
}

function findSegmentEnd(strip: LineStrip, ink: Ink, glyphs: Glyph[], start: number): number {
  const inkHeight = Math.max(getHeight(getInkBounds(glyphs, strip.band)), BAND_HEIGHT_PX / 2);
  for (let index = start + 1; index < glyphs.length; index++) {
    const left = glyphs[index - 1].right;
    const right = glyphs[index].left;
    const gap = (right - left) / inkHeight;
    if (gap >= MIN_SPLIT_GAP || (gap >= MIN_DIVIDED_GAP && hasDivider(strip, ink, left, right))) {
      return index;
    }
  }
  return glyphs.length;
}

export function segmentStrip(strip: LineStrip): Segment[] {
  const ink = findInk(strip);
  const glyphs = dropDistantGlyphs(findGlyphs(strip, ink.runs), strip.band);
  const segments: Segment[] = [];
  for (let start = 0; start < glyphs.length;) {
    const mark = detectMark(glyphs, start);
    const textStart = mark ? start + 1 : start;
    const end = findSegmentEnd(strip, ink, glyphs, textStart);
    const textGlyphs = glyphs.slice(textStart, end);
    const inkBounds = getInkBounds(textGlyphs, strip.band);
    segments.push({
      mark: mark && { ...mark, glyph: glyphs[start] },
      glyphs: textGlyphs,
      inkBounds,
      contrast: getQuantile(
        ink.contrasts.subarray(inkBounds.left, inkBounds.right),
        CONTRAST_QUANTILE,
      ),
      hasLeadingDivider: hasDivider(strip, ink, glyphs[start - 1]?.right ?? 0, glyphs[start].left),
    });
    start = end;
  }
  return segments;
}
