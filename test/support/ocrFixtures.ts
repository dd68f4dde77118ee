/** Builds inputs for the recognizer's steps out of rectangles, so that no model or font is needed. */
import type { Bounds } from "../../src/ocr/bounds";
import type { Fragment } from "../../src/ocr/createFragment";
import type { GrayMap } from "../../src/ocr/inferenceModels";
import { BAND_HEIGHT_PX, type LineStrip } from "../../src/ocr/lineStrip";
import type { TextRegion } from "../../src/ocr/textRegion";
import type { Size } from "../../src/types";

export interface Patch extends Bounds {
  level: number;
}

export const STRIP_HEIGHT_PX = 84;
export const LETTER_PITCH_PX = 24;
const BAND_TOP_PX = (STRIP_HEIGHT_PX - BAND_HEIGHT_PX) / 2;
const INK_LEVEL = 30;
const CHARACTER_WIDTH_PX = 10;
const LINE_HEIGHT_PX = 20;

export function createPatch(
  x: number,
  y: number,
  width: number,
  height: number,
  level = INK_LEVEL,
): Patch {
  return { left: x, top: y, right: x + width, bottom: y + height, level };
}

/** A row of letters shaped like an H, 18 px wide and 32 px high, in the middle of a strip. */
export function createLetters(left: number, count: number, level = INK_LEVEL): Patch[] {
  return Array.from({ length: count }, (_, index) => left + index * LETTER_PITCH_PX).flatMap(
    (x) => [
      createPatch(x, 26, 4, 32, level),
      createPatch(x, 40, 18, 4, level),
      createPatch(x + 14, 26, 4, 32, level),
    ],
  );
}

export function drawMap({ width, height }: Size, patches: Patch[], background = 0): GrayMap {
  const data = new Uint8Array(width * height).fill(background);
  for (const { left, top, right, bottom, level } of patches) {
    for (let y = top; y < bottom; y++) data.fill(level, y * width + left, y * width + right);
  }
  return { data, width, height };
}

/** The detected line runs from `bandLeft` to `bandRight`, and the strip ends 40 px after it. */
export function drawStrip(
  patches: Patch[],
  bandLeft: number,
  bandRight: number,
  background = 240,
): LineStrip {
  const size = { width: bandRight + 40, height: STRIP_HEIGHT_PX };
  const levels = drawMap(size, patches, background).data;
  const data = new Uint8Array(levels.length * 4).fill(255);
  levels.forEach((level, index) => data.fill(level, index * 4, index * 4 + 3));
  return {
    region: createRegion(0, 0, size.width, size.height),
    pixels: { ...size, data },
    band: {
      left: bandLeft,
      right: bandRight,
      top: BAND_TOP_PX,
      bottom: BAND_TOP_PX + BAND_HEIGHT_PX,
    },
  };
}

export function createRegion(
  left: number,
  top: number,
  width: number,
  height = LINE_HEIGHT_PX,
): TextRegion {
  return { center: { x: left + width / 2, y: top + height / 2 }, angle: 0, width, height };
}

/** A fragment 20 px high, with 10 px for each character of `text`. */
export function buildFragment(
  text: string,
  left: number,
  top: number,
  overrides: Partial<Fragment> = {},
): Fragment {
  const confidence = overrides.confidence ?? 0.99;
  const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    confidence,
    hasLeadingSpace: index > 0,
    region: createRegion(left + index * CHARACTER_WIDTH_PX, top, word.length * CHARACTER_WIDTH_PX),
  }));
  const region = createRegion(left, top, text.length * CHARACTER_WIDTH_PX);
  return { words, region, confidence, contrast: 0.8, hasLeadingDivider: false, ...overrides };
}

export function getFragmentTexts(fragments: Fragment[]): string[] {
  return fragments.map(({ words }) => words.map(({ text }) => text).join(" "));
}
