import type { Token } from "../../src/types";
import { buildTokens } from "./buildRecords";

const CHARACTER_WIDTH = 0.01;
const LINE_PITCH = 0.06;

/** A line's text, or its text with a normalized position. */
type LineSpecification = string | { text: string; x: number; y: number };

/** One token a word, with the id `<idPrefix>-<line index>-<word index>`. */
export function buildWordTokens(idPrefix: string, lines: LineSpecification[]): Token[] {
  return lines.flatMap((line, lineIndex) => {
    const { text, x, y } =
      typeof line === "string" ? { text: line, x: 0.1, y: (lineIndex + 1) * LINE_PITCH } : line;
    return [...text.matchAll(/\S+/g)].map(({ 0: word, index }, wordIndex) => ({
      ...buildTokens("capture", [word])[0],
      id: `${idPrefix}-${lineIndex}-${wordIndex}`,
      box: { x: x + index * CHARACTER_WIDTH, y, w: word.length * CHARACTER_WIDTH, h: 0.04 },
      lineIndex,
      hasLeadingSpace: wordIndex > 0,
    }));
  });
}

export function getTokenIds(tokens: Token[]): string[] {
  return tokens.map((token) => token.id);
}

/** Applies corrections, keyed by the recognized word. Null excludes the word. */
export function correctTokens(tokens: Token[], corrections: Record<string, string | null>) {
  return tokens.map((token) => {
    const editedText = corrections[token.text];
    if (editedText === undefined) {
      return token;
    }
    return editedText === null ? { ...token, included: false } : { ...token, editedText };
  });
}
