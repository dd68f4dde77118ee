/**
 * Reads a typed "[ ]" or "[x]". The recognizer finds the opening bracket reliably but often drops
 * the narrow characters after it, so the glyphs decide whether the mark is checked.
 */
import { getHeight, getWidth, uniteBounds } from "./bounds";
import type { DecodedCharacter } from "./decodeSteps";
import type { Mark } from "./detectMark";
import type { Glyph } from "./findGlyphs";

const OPENING_BRACKET = /^[[【［]/;
/** What the recognizer makes of the whole mark. "[2]" and "[a]" are text. */
const MARK_READING = /^[[【［](?:[xX×α√✓vV/]?[\]】］]?|[xX×]?[1lIJ|])$/;
/** One bracket of an empty pair is sometimes read twice. A real "[1]" has three glyphs. */
const DOUBLED_BRACKET_READING = /^\[[1lI|]\]$/;
const CHECKED_READING = /[xX×√✓]/;

// Lengths are in heights of the opening bracket.
const MAX_HEIGHT_DIFFERENCE = 0.2;
const MAX_BRACKET_WIDTH = 0.55;
const MIN_FUSED_MARK_WIDTH = 0.85;
const MAX_INNER_GAP = 0.2;
const MAX_MARK_WIDTH = 2;

function isClosingBracket(glyph: Glyph, opening: Glyph): boolean {
  const height = getHeight(opening);
  return (
    Math.abs(getHeight(glyph) - height) <= MAX_HEIGHT_DIFFERENCE * height &&
    getWidth(glyph) <= MAX_BRACKET_WIDTH * height
  );
}

/** Returns how many glyphs the mark has. Blur can fuse the x with either bracket or with both. */
function countMarkGlyphs(glyphs: Glyph[]): number {
  const [opening] = glyphs;
  const height = getHeight(opening);
  const closingIndex = glyphs
    .slice(0, 4)
    .findIndex(
      (glyph, index) =>
        index > 0 &&
        glyph.right - opening.left <= MAX_MARK_WIDTH * height &&
        isClosingBracket(glyph, opening),
    );
  const isFollowedClosely =
    closingIndex === 1 && glyphs[1].left - opening.right <= MAX_INNER_GAP * height;
  if (getWidth(opening) > MIN_FUSED_MARK_WIDTH * height && !isFollowedClosely) return 1;
  return closingIndex > 0 ? closingIndex + 1 : Math.min(2, glyphs.length);
}

/** The x is a glyph of its own, or it widens the bracket that it touches. */
function hasCross(markGlyphs: Glyph[]): boolean {
  const isWide = (glyph: Glyph) => getWidth(glyph) > MAX_BRACKET_WIDTH * getHeight(glyph);
  return markGlyphs.length > 2 || (markGlyphs.length === 2 && markGlyphs.some(isWide));
}

export function readBracketMark(characters: DecodedCharacter[], glyphs: Glyph[]): Mark | undefined {
  if (!OPENING_BRACKET.test(characters[0].text)) return undefined;
  const markGlyphs = glyphs.slice(0, countMarkGlyphs(glyphs));
  const bounds = uniteBounds(markGlyphs);
  const nextLeft = glyphs[markGlyphs.length]?.left ?? Infinity;
  const reading = characters
    .filter(({ x }) => x < (bounds.right + nextLeft) / 2)
    .map(({ text }) => text)
    .join("");
  const isMisreadPair = DOUBLED_BRACKET_READING.test(reading) && markGlyphs.length === 2;
  if (!MARK_READING.test(reading) && !isMisreadPair) return undefined;
  const isChecked = hasCross(markGlyphs) || CHECKED_READING.test(reading);
  return { text: isChecked ? "[x]" : "[ ]", bounds, confidence: characters[0].probability };
}
