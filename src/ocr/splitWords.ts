/**
 * Groups decoded characters into words and runs of Chinese. The recognizer drops about a third of
 * the spaces, so they are decided from its space probability together with the gaps in the ink.
 */
import type { Bounds } from "./bounds";
import { isChineseText, isHanCharacter, isSymbolic } from "./characters";
import { isDoubtfulReading, type DecodedCharacter } from "./decodeSteps";
import type { Gap } from "./dividers";
import { getQuantile } from "./statistics";

export interface Word {
  text: string;
  /** The probability of the least probable character. */
  confidence: number;
  hasLeadingSpace: boolean;
  left: number;
  right: number;
}

// Widths are in font sizes, beyond the line's usual gap between letters.
const MIN_HAN_SPACE = 0.35;
const MIN_MIXED_SCRIPT_SPACE = 0.1;
const MIN_LATIN_SPACE = 0.03;
/** How much wider a Latin space must be for each factor of 10 by which it is less probable. */
const SPACE_PER_DECADE = 0.08;
const CERTAIN_SPACE_PROBABILITY = 0.8;
const MAX_LETTER_GAP = 0.25;
/** A doubtful line is usually handwritten, with uneven gaps between its letters. */
const HANDWRITING_GAP_SPREAD = 0.08;
const LETTER_GAP_QUANTILE = 0.4;

const NO_SPACE_AFTER = /[@＠(（“\u3001-\u303f\uff01-\uff60]/;
const NO_SPACE_BEFORE = /[,.;:!?%)”’\u3001-\u303f\uff01-\uff1f]/;
const CLAUSE_END = /[，。、：；！？]/;
const OWNER_SIGN = /^[@＠]/;

/** Returns the widest gap whose middle lies between two character centers. */
function findGap(glyphs: Bounds[], leftX: number, rightX: number): Gap {
  const middle = (leftX + rightX) / 2;
  let widest = { left: middle, right: middle };
  for (let index = 1; index < glyphs.length && glyphs[index - 1].right < rightX; index++) {
    const gap = { left: glyphs[index - 1].right, right: glyphs[index].left };
    const isBetween = gap.left + gap.right > 2 * leftX && gap.left + gap.right <= 2 * rightX;
    if (isBetween && gap.right - gap.left > widest.right - widest.left) widest = gap;
  }
  return widest;
}

function isSpace(previous: string, next: DecodedCharacter, extraGap: number): boolean {
  if (NO_SPACE_AFTER.test(previous) || NO_SPACE_BEFORE.test(next.text)) return false;
  if (isHanCharacter(previous) && isHanCharacter(next.text)) return extraGap > MIN_HAN_SPACE;
  if (isHanCharacter(previous) || isHanCharacter(next.text) || OWNER_SIGN.test(next.text)) {
    return extraGap > MIN_MIXED_SCRIPT_SPACE || next.spaceProbability >= CERTAIN_SPACE_PROBABILITY;
  }
  if (next.spaceProbability >= CERTAIN_SPACE_PROBABILITY) return true;
  return extraGap > MIN_LATIN_SPACE - SPACE_PER_DECADE * Math.log10(next.spaceProbability);
}

function startsWord(word: Word, character: string): boolean {
  const previous = word.text[word.text.length - 1];
  if (OWNER_SIGN.test(character)) return isChineseText(previous);
  if (OWNER_SIGN.test(previous)) return false;
  if (CLAUSE_END.test(previous) && isHanCharacter(character)) return true;
  const isScriptChange = isChineseText(previous) !== isChineseText(character);
  return isScriptChange && !isSymbolic(character);
}

/** `glyphs` and `fontSize` are in the unit of the characters' positions. */
export function splitWords(
  characters: DecodedCharacter[],
  glyphs: Bounds[],
  fontSize: number,
): Word[] {
  const gaps = characters
    .slice(1)
    .map((character, index) => findGap(glyphs, characters[index].x, character.x));
  const gapWidths = gaps.map(({ left, right }) => (right - left) / fontSize);
  const letterGap =
    Math.min(MAX_LETTER_GAP, getQuantile(gapWidths, LETTER_GAP_QUANTILE)) +
    (isDoubtfulReading(characters) ? HANDWRITING_GAP_SPREAD : 0);

  const words: Word[] = [];
  characters.forEach((character, index) => {
    const word = words[words.length - 1];
    const right = gaps[index]?.left ?? glyphs[glyphs.length - 1].right;
    const hasLeadingSpace =
      index > 0 && isSpace(characters[index - 1].text, character, gapWidths[index - 1] - letterGap);
    if (word && !hasLeadingSpace && !startsWord(word, character.text)) {
      word.text += character.text;
      word.confidence = Math.min(word.confidence, character.probability);
      word.right = right;
    } else {
      const left = gaps[index - 1]?.right ?? glyphs[0].left;
      const confidence = character.probability;
      words.push({ text: character.text, confidence, hasLeadingSpace, left, right });
    }
  });
  return words;
}
