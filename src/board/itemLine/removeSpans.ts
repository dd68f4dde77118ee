import { foldToAscii, type TextSpan } from "./lineText";

const SEPARATORS = " ,;:|、·→-";
const BRACKET_PAIRS = ["()", "[]", "{}", "<>"];
const OPENING_BRACKET = /[([{]/;
const CLOSING_PUNCTUATION = /[)\]}.。!?]/;

function isSeparator(foldedLine: string, index: number): boolean {
  const isArrowHead = foldedLine[index] === ">" && foldedLine[index - 1] === "-";
  return isArrowHead || SEPARATORS.includes(foldedLine[index]);
}

/** Extends `span` over the spaces and separators on both of its sides. */
function includeSeparators(foldedLine: string, span: TextSpan): TextSpan {
  let { start, end } = span;
  while (start > 0 && isSeparator(foldedLine, start - 1)) {
    start -= 1;
  }
  while (end < foldedLine.length && isSeparator(foldedLine, end)) {
    end += 1;
  }
  return { start, end };
}

/** Extends `span` over a pair of brackets that holds nothing else. */
function includeBrackets(foldedLine: string, span: TextSpan): TextSpan {
  const { start, end } = includeSeparators(foldedLine, span);
  const isEnclosed = BRACKET_PAIRS.includes(foldedLine.charAt(start - 1) + foldedLine.charAt(end));
  return isEnclosed ? { start: start - 1, end: end + 1 } : span;
}

/** Merges spans that only separators divide, as in "@Lin, due 3/4". */
function mergeAdjacentSpans(foldedLine: string, spans: TextSpan[]): TextSpan[] {
  const mergedSpans: TextSpan[] = [];
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    const previous = mergedSpans[mergedSpans.length - 1];
    if (previous && includeSeparators(foldedLine, previous).end >= span.start) {
      previous.end = Math.max(previous.end, span.end);
    } else {
      mergedSpans.push({ start: span.start, end: span.end });
    }
  }
  return mergedSpans;
}

function removeSpan(line: string, span: TextSpan): string {
  const foldedLine = foldToAscii(line);
  const { start, end } = includeSeparators(foldedLine, span);
  const isAtBoundary =
    start === 0 ||
    end === line.length ||
    OPENING_BRACKET.test(foldedLine[start - 1]) ||
    CLOSING_PUNCTUATION.test(foldedLine[end]);
  if (isAtBoundary) {
    return line.slice(0, start) + line.slice(end);
  }
  // Between two phrases, one of the two separators stays.
  const separatorBefore = line.slice(start, span.start);
  const separatorAfter = line.slice(span.end, end);
  const separator = separatorAfter.trim() ? separatorAfter : separatorBefore || separatorAfter;
  return line.slice(0, start) + separator + line.slice(end);
}

/** Removes `spans` from `line`, with the brackets and separators that only served them. */
export function removeSpans(line: string, spans: TextSpan[]): string {
  const foldedLine = foldToAscii(line);
  const bracketedSpans = mergeAdjacentSpans(foldedLine, spans).map((span) =>
    includeBrackets(foldedLine, span),
  );
  return mergeAdjacentSpans(foldedLine, bracketedSpans).reduceRight(removeSpan, line);
}
