/** Recognizes a rule or the boundary of a sticky note in the gap between two glyphs. */
import type { Pixels } from "../types";
import type { Run } from "./findComponents";
import { BAND_HEIGHT_PX, type LineStrip } from "./lineStrip";
import { clampValue } from "./statistics";

/** Blank columns of a strip. `right` is exclusive. */
export interface Gap {
  left: number;
  right: number;
}

/** Keeps the blurred edge of a glyph out of the gap beside it. */
const GLYPH_BLUR_PX = 4;
/** Where an edge is looked for, as fractions of the band. No letter reaches the outer two. */
const EDGE_ROWS = [0.05, 0.5, 0.95];
/** The change of level at an edge, as a fraction of the ink's depth. */
const MIN_EDGE_DEPTH = 0.12;
/** A smaller change, in levels, may be noise. */
const MIN_EDGE_CHANGE = 18;
/** Paper is sampled this far from a gap, beyond the shadow of a note's edge. */
const PAPER_SAMPLE_OFFSET_PX = 10;
const MIN_PAPER_CHROMA = 50;
const MIN_HUE_DIFFERENCE = Math.PI / 5;

/** An edge changes the colour within a few columns, which a shadow or glare does not. */
function hasEdge({ data, width }: Pixels, row: Run, minChange: number): boolean {
  const step = 4 * GLYPH_BLUR_PX;
  const end = 4 * (row.y * width + row.right) - 2 * step;
  for (let index = 4 * (row.y * width + row.left) + step; index < end; index++) {
    if (Math.abs(data[index + step] - data[index]) >= minChange) return true;
  }
  return false;
}

/** Whether a rule or the side of a note crosses the whole band inside `gap`. */
export function hasDivider({ pixels, band }: LineStrip, gap: Gap, inkDepth: number): boolean {
  const minChange = Math.max(MIN_EDGE_CHANGE, MIN_EDGE_DEPTH * inkDepth);
  return EDGE_ROWS.every((fraction) => {
    const y = Math.round(band.top + fraction * BAND_HEIGHT_PX);
    return hasEdge(pixels, { ...gap, y }, minChange);
  });
}

/** Returns the hue of a pixel in radians, or undefined when it is too grey to be coloured paper. */
function getHue({ data, width }: Pixels, x: number, y: number): number | undefined {
  const index = 4 * (y * width + clampValue(x, 0, width - 1));
  const redness = data[index] - (data[index + 1] + data[index + 2]) / 2;
  const greenness = (Math.sqrt(3) / 2) * (data[index + 1] - data[index + 2]);
  if (Math.hypot(redness, greenness) < MIN_PAPER_CHROMA) return undefined;
  return Math.atan2(greenness, redness);
}

function isSameHue(first: number, second: number): boolean {
  return Math.cos(first - second) > Math.cos(MIN_HUE_DIFFERENCE);
}

/** The hue that the surface has both above and below the text at column `x`. */
function getPaperHue({ pixels, band }: LineStrip, x: number): number | undefined {
  const above = getHue(pixels, x, band.top);
  const below = getHue(pixels, x, band.bottom);
  return above !== undefined && below !== undefined && isSameHue(above, below) ? above : undefined;
}

/** Whether notes of two colours meet in `gap`, which can then be as narrow as a letter space. */
export function hasPaperChange(strip: LineStrip, gap: Gap): boolean {
  const before = getPaperHue(strip, gap.left - PAPER_SAMPLE_OFFSET_PX);
  const after = getPaperHue(strip, gap.right + PAPER_SAMPLE_OFFSET_PX);
  return before !== undefined && after !== undefined && !isSameHue(before, after);
}
