import type { Token } from "../types";

/** Han characters, Chinese punctuation and full-width forms: text that is written without spaces. */
const CHINESE_CHARACTER = /[\u3001-\u303f\u3400-\u9fff\uff01-\uff60]/;
/** A hyphen that follows a letter or digit, as in a line that ends with "follow-". */
const TRAILING_HYPHEN = /[A-Za-z0-9]-$/;
/** An owner or a numeric date, which must stay apart from Chinese text before it. */
const FIELD_START = /^([@＠]|\d{1,4}[-/]\d)/;
const TRAILING_OWNER = /[@＠][^ ]{1,4}$/;

export function isChineseCharacter(character: string): boolean {
  return CHINESE_CHARACTER.test(character);
}

export function getTokenText(token: Pick<Token, "text" | "editedText">): string {
  return token.editedText ?? token.text;
}

/** Joins tokens of one line with their recognized spacing, whether or not they are included. */
export function joinTokens(
  tokens: readonly Pick<Token, "text" | "editedText" | "hasLeadingSpace">[],
): string {
  return tokens
    .map((token) => (token.hasLeadingSpace ? " " : "") + getTokenText(token))
    .join("")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns the lines in order of `lineIndex`. Each line keeps the order of its tokens. */
export function groupTokensByLine<T extends Pick<Token, "lineIndex">>(tokens: readonly T[]): T[][] {
  const tokensByLineIndex = new Map<number, T[]>();
  for (const token of tokens) {
    const lineTokens = tokensByLineIndex.get(token.lineIndex) ?? [];
    lineTokens.push(token);
    tokensByLineIndex.set(token.lineIndex, lineTokens);
  }
  return [...tokensByLineIndex.values()].sort((a, b) => a[0].lineIndex - b[0].lineIndex);
}

/** Drops excluded and blank tokens. A space before a dropped token passes to the next token. */
export function getIncludedTokens(tokens: readonly Token[]): Token[] {
  const includedTokens: Token[] = [];
  let hasPendingSpace = false;
  for (const token of tokens) {
    if (token.included && getTokenText(token).trim() !== "") {
      includedTokens.push(hasPendingSpace ? { ...token, hasLeadingSpace: true } : token);
      hasPendingSpace = false;
    } else {
      hasPendingSpace ||= token.hasLeadingSpace;
    }
  }
  return includedTokens;
}

function getLineSeparator(previousText: string, nextText: string): string {
  if (FIELD_START.test(nextText) || TRAILING_OWNER.test(previousText)) {
    return " ";
  }
  const isChineseWrap =
    isChineseCharacter(previousText.slice(-1)) || isChineseCharacter(nextText[0]);
  return isChineseWrap || TRAILING_HYPHEN.test(previousText) ? "" : " ";
}

/** Joins wrapped lines with a space in English and with nothing in Chinese. */
export function joinLines(texts: readonly string[]): string {
  const lines = texts.map((text) => text.trim()).filter((text) => text !== "");
  return lines
    .map((line, index) => (index === 0 ? line : getLineSeparator(lines[index - 1], line) + line))
    .join("");
}

/** A colon after a title or heading only introduces what follows, so it is not part of the name. */
export function removeTrailingColon(text: string): string {
  return text.replace(/(?<=\S) ?[:：]$/, "");
}
