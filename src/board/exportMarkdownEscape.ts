// Backslash-escapes user text for CommonMark and its GitHub extensions. A character is escaped only
// where a parser could read it as syntax, so "C#", "R&D", "2 * 3" and "snake_case" stay as typed.

const SPECIAL_CHARACTER = /[\\\]<&*_~`]/;

const INLINE_SYNTAX = new RegExp(
  [
    // A backslash that would escape the next character or break the line.
    /\\(?=[!-/:-@[-`{-~]|\n|$)/,
    // The end of a link's text, or of a link definition's label.
    /\](?=[(:])/,
    // The start of an HTML tag or an autolink.
    /<(?=[A-Za-z/!?]|[^\s<>]*@)/,
    // The start of a character reference.
    /&(?=#?\w+;)/,
  ]
    .map((pattern) => pattern.source)
    .join("|"),
  "g",
);

const DELIMITER_RUNS = [/\*+/g, /_+/g, /~+/g, /`+/g];
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** A quotation, fence, heading or bullet; or a line that is a rule, underline or table divider. */
const BLOCK_MARKER = /^(?:>|```|~~~|(?:#{1,6}|[-+*])(?:\s|$)|[-=:|*_\s]+$)/;
const ORDERED_LIST_MARKER = /^(\d{1,9})([.)])(?=\s|$)/;
const CLOSING_HEADING_MARKER = /(^|\s)(#+)$/;

/** Whether `run`, at `index` of `text`, could open or close emphasis, strikethrough or code. */
function canDelimit(run: string, index: number, text: string): boolean {
  const adjacentCharacters = [text.charAt(index - 1), text.charAt(index + run.length)];
  const isBetweenSpaces = adjacentCharacters.every((character) => character === " ");
  if (run.startsWith("_")) {
    const isInsideWord = adjacentCharacters.every((character) => WORD_CHARACTER.test(character));
    return !isBetweenSpaces && !isInsideWord;
  }
  return run.startsWith("`") || !isBetweenSpaces;
}

/** A delimiter run without a second one to pair with is literal text. */
function escapeDelimiterPairs(text: string, runPattern: RegExp): string {
  let delimiterCount = 0;
  const escapedText = text.replace(runPattern, (run: string, index: number) => {
    if (!canDelimit(run, index, text)) {
      return run;
    }
    delimiterCount += 1;
    return `\\${run[0]}`.repeat(run.length);
  });
  return delimiterCount > 1 ? escapedText : text;
}

/** `text` is the whole content of one block, because delimiters pair up across its lines. */
export function escapeInlineSyntax(text: string): string {
  if (!SPECIAL_CHARACTER.test(text)) {
    return text;
  }
  return DELIMITER_RUNS.reduce(escapeDelimiterPairs, text.replace(INLINE_SYNTAX, "\\$&"));
}

/** Keeps a trimmed `line`, whose inline syntax is already escaped, from starting a new block. */
export function escapeLineStart(line: string): string {
  return BLOCK_MARKER.test(line) ? `\\${line}` : line.replace(ORDERED_LIST_MARKER, "$1\\$2");
}

export function escapeHeadingText(text: string): string {
  return escapeInlineSyntax(text).replace(CLOSING_HEADING_MARKER, "$1\\$2");
}
