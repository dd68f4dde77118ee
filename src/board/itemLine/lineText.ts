/** A range of UTF-16 indexes. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

/** The distance from an ASCII character to its full-width form. */
const FULL_WIDTH_OFFSET = 0xfee0;
/** Covers every character that `foldToAscii` replaces. Most lines have none. */
const FOLDABLE_CHARACTER = /[\u2010-\u3017\uff01-\uff5e]/;

/** Removes invisible characters and collapses white space, so that patterns need no `\s*`. */
export function normalizeSpaces(line: string): string {
  return line
    .replace(/[\u200b\u200e\u200f\u2060\ufeff]/g, "")
    .replace(/\s+/g, " ")
    .trim();
}

/**
 * Maps full-width characters and typographic punctuation to ASCII. The length does not change, so
 * a span found in the result applies to `line`.
 */
export function foldToAscii(line: string): string {
  if (!FOLDABLE_CHARACTER.test(line)) {
    return line;
  }
  return line
    .replace(/[\uff01-\uff5e]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[\u2044\u2215]/g, "/")
    .replace(/[【〔〖]/g, "[")
    .replace(/[】〕〗]/g, "]");
}

/** Longer than any cue word. Bounding the context keeps the parser linear in the line length. */
const CONTEXT_LENGTH = 24;

export function getTextBefore(text: string, index: number): string {
  return text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
}

export function getTextAfter(text: string, index: number): string {
  return text.slice(index, index + CONTEXT_LENGTH);
}

/** Skips `matchAll` when nothing matches, because it copies `pattern`, which is slow without a JIT. */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  return text.search(pattern) < 0 ? [] : [...text.matchAll(pattern)];
}

/** Overwrites `span` with `filler`, which keeps every other index valid. */
export function maskSpan(text: string, span: TextSpan, filler: string): string {
  return text.slice(0, span.start) + filler.repeat(span.end - span.start) + text.slice(span.end);
}
