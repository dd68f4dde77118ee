/**
 * The recognizer reads handwritten block capitals in a mixture of cases, such as "CrEATe". Where
 * that pattern is common, the doubtful words are set in capitals. Confident words are never changed.
 */
import type { Fragment, PlacedWord } from "./createFragment";
import { MIN_CONFIDENT_PROBABILITY } from "./decodeSteps";

const MIXED_CASE = /[a-z][A-Z]|[A-Z]{2}[a-z]/;
const MIN_MIXED_WORD_RATIO = 0.06;
/** Of the letters after each word's first. Ordinary text stays near 0. */
const MIN_CAPITAL_RATIO = 0.35;
/** This many capitals, among enough letters, need no words of mixed case as evidence. */
const DECISIVE_CAPITAL_RATIO = 0.7;
const MIN_DECISIVE_LETTER_COUNT = 40;
/** With fewer, a single "iOS" or "PRs" would decide. */
const MIN_MIXED_WORD_COUNT = 2;

function isDoubtful(word: PlacedWord): boolean {
  return word.confidence < MIN_CONFIDENT_PROBABILITY;
}

/** A confident line without an inner capital is ordinary text, whatever the rest of the image is. */
function mayBeInCapitals({ words, confidence }: Fragment): boolean {
  return confidence < MIN_CONFIDENT_PROBABILITY || words.some(({ text }) => /.[A-Z]/.test(text));
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function isInBlockCapitals(words: PlacedWord[]): boolean {
  const latinWords = words.filter(({ text }) => /[A-Za-z]{2}/.test(text));
  const mixedWords = latinWords.filter((word) => isDoubtful(word) && MIXED_CASE.test(word.text));
  const letters = latinWords.map(({ text }) => text.slice(1)).join("");
  const capitalRatio = countMatches(letters, /[A-Z]/g) / countMatches(letters, /[A-Za-z]/g);
  const minMixedCount = Math.max(MIN_MIXED_WORD_COUNT, MIN_MIXED_WORD_RATIO * latinWords.length);
  return (
    (mixedWords.length >= minMixedCount && capitalRatio >= MIN_CAPITAL_RATIO) ||
    (letters.length >= MIN_DECISIVE_LETTER_COUNT && capitalRatio >= DECISIVE_CAPITAL_RATIO)
  );
}

function capitalizeWord(word: PlacedWord): PlacedWord {
  const isBracketMark = word.text === "[x]";
  return isDoubtful(word) && !isBracketMark ? { ...word, text: word.text.toUpperCase() } : word;
}

export function restoreCapitals(lines: Fragment[]): Fragment[] {
  const isImageInCapitals = isInBlockCapitals(lines.flatMap(({ words }) => words));
  return lines.map((line) =>
    (isImageInCapitals && mayBeInCapitals(line)) || isInBlockCapitals(line.words)
      ? { ...line, words: line.words.map(capitalizeWord) }
      : line,
  );
}
