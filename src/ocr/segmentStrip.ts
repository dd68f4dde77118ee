/** Splits a strip where its ink shows a column gap, a rule or the edge of a sticky note. */

import { getHeight, type Bounds } from "./bounds";
import { detectMark, type Mark } from "./detectMark";
import { hasDivider, hasPaperChange, type Gap } from "./dividers";
import { findGlyphs, getInkBounds, type Glyph } from "./findGlyphs";
import { findInk, type Ink } from "./findInk";
import { BAND_HEIGHT_PX, type LineStrip } from "./lineStrip";
import { getQuantile } from "./statistics";

// Gaps are in ink heights.
const MIN_SPLIT_GAP = 1.25;
const MIN_DIVIDED_GAP = 0.5;
const MIN_PAPER_CHANGE_GAP = 0.15;
const MAX_UNDETECTED_GAP = 0.8;
/** Glare fades only a part of a line, so its stronger columns give its contrast. */
const CONTRAST_QUANTILE = 0.85;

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

function getLeadingGap(glyphs: Glyph[], index: number): Gap {
  return { left: glyphs[index - 1]?.right ?? 0, right: glyphs[index].left };
}

/** Drops ink beside the detected line, unless it continues the text or is its list mark. */
function dropDistantGlyphs(strip: LineStrip, ink: Ink, glyphs: Glyph[]): Glyph[] {
  const { band } = strip;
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
    if (hasDivider(strip, getLeadingGap(glyphs, start), ink.depth)) break;
    start--;
  }
  return glyphs.slice(start, end);
}

function findSegmentEnd(strip: LineStrip, ink: Ink, glyphs: Glyph[], start: number): number {
  const inkHeight = Math.max(getHeight(getInkBounds(glyphs, strip.band)), BAND_HEIGHT_PX / 2);
  for (let index = start + 1; index < glyphs.length; index++) {
    const gap = getLeadingGap(glyphs, index);
    const gapWidth = (gap.right - gap.left) / inkHeight;
    const isBoundary =
      gapWidth >= MIN_SPLIT_GAP ||
      (gapWidth >= MIN_DIVIDED_GAP && hasDivider(strip, gap, ink.depth)) ||
      (gapWidth >= MIN_PAPER_CHANGE_GAP && hasPaperChange(strip, gap));
    if (isBoundary) return index;
  }
  return glyphs.length;
}

export function segmentStrip(strip: LineStrip): Segment[] {
  const ink = findInk(strip);
  const glyphs = dropDistantGlyphs(strip, ink, findGlyphs(strip, ink.runs));
  const segments: Segment[] = [];
  for (let start = 0; start < glyphs.length;) {
    const mark = detectMark(glyphs, start);
    const textStart = mark ? start + 1 : start;
    const end = findSegmentEnd(strip, ink, glyphs, textStart);
    const textGlyphs = glyphs.slice(textStart, end);
    const inkBounds = getInkBounds(textGlyphs, strip.band);
    const leadingGap = getLeadingGap(glyphs, start);
    segments.push({
      mark: mark && { ...mark, glyph: glyphs[start] },
      glyphs: textGlyphs,
      inkBounds,
      contrast: getQuantile(
        ink.contrasts.subarray(inkBounds.left, inkBounds.right),
        CONTRAST_QUANTILE,
      ),
      hasLeadingDivider:
        hasDivider(strip, leadingGap, ink.depth) || hasPaperChange(strip, leadingGap),
    });
    start = end;
  }
  return segments;
}
