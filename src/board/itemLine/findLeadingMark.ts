import { foldToAscii } from "./lineText";

export interface LeadingMark {
  /** The number of UTF-16 units that the marks and the space after them occupy. */
  length: number;
  checked: boolean;
}

const BULLET_PATTERNS = [
  /^[•·∙⋅・･‧●○◦◯■▪▫◆◇►▶▸‣⁃➢➤→★☆]\ufe0f?/,
  // These characters also start words, numbers and flags, so they count only before a space.
  /^(->|=>|--|[-*+.。一]|>(?! \d))(?= |$)/,
  // The recognizer drops the space after a mark. "-v", "-5" and ".NET" stay text.
  /^--?(?=[[@\u3400-\u9fff])|^-(?=[A-Za-z]{2})/,
  /^[.。](?=[\u3400-\u9fff]|[A-Z][a-z])/,
  /^\*(?=[[A-Za-z\u3400-\u9fff][^*]*$)/,
  // List numbers. "1.5x" is a decimal number.
  /^(\d{1,2}(\.(?!\d)|\)|、(?!\d{1,2}[、月个]))|\(\d{1,2}\)|[①-⑳])(?=.)/,
];

const CHECKED_BOX_PATTERNS = [
  // The recognizer reads a tick as "/" or "V".
  /^\[ ?[xX×✕✗✘✓✔√vV/]\ufe0f? ?\]/,
  /^\( ?[xX×✕✗✘✓✔√] ?\)/,
  /^[☑☒✅✓✔✗✘❌]\ufe0f?/,
  /^[√×](?!\d)/,
  // A letter x is a mark only before a capitalized word. "x axis" stays text.
  /^x(?= [A-Z][a-z])/,
  // One bracket was not recognized.
  /^\[ ?[xX×√](?=[ \u3400-\u9fff][^\]]*$)/,
  /^[xX×√]\]/,
];

const EMPTY_BOX_PATTERNS = [
  /^\[ ?[-_.·口]? ?\]/,
  // The closing bracket was read twice, once as a vertical stroke.
  /^\[ ?[1lI|] ?\]/,
  /^\( ?\)/,
  /^[☐□▢◻⬜❏❑]\ufe0f?/,
  // The recognizer reads an empty box as 口, which also starts words such as 口头.
  /^口(?= |$|[A-Z][a-z])/,
  // One bracket was not recognized.
  /^\[(?! ?[xX×√][ \u3400-\u9fff])(?=[^\]]*$)/,
  /^\]/,
];

/** One pattern that tries `patterns` in order, which is several times faster than a loop. */
function combinePatterns(patterns: RegExp[]): RegExp {
  return new RegExp(`^(?:${patterns.map((pattern) => pattern.source).join("|")})`);
}

const CHECKED_BOX = combinePatterns(CHECKED_BOX_PATTERNS);
/** Each is optional. A tick may follow an empty box when it was drawn beside the box. */
const MARK_SEQUENCE = [
  combinePatterns(BULLET_PATTERNS),
  combinePatterns(EMPTY_BOX_PATTERNS),
  CHECKED_BOX,
];
const MARK_SEPARATOR = /^[-:•·](?= )/;

/** Returns the length of the match and of a space after it, or 0 when nothing matches. */
function measurePrefix(text: string, pattern: RegExp): number {
  const match = pattern.exec(text);
  if (!match) {
    return 0;
  }
  const length = match[0].length;
  return text[length] === " " ? length + 1 : length;
}

/** Finds a bullet or list number, a checkbox, or both. `line` must have normalized spaces. */
export function findLeadingMark(line: string): LeadingMark | null {
  const foldedLine = foldToAscii(line);
  let length = 0;
  let checked = false;
  for (const pattern of MARK_SEQUENCE) {
    const markLength = measurePrefix(foldedLine.slice(length), pattern);
    length += markLength;
    checked ||= pattern === CHECKED_BOX && markLength > 0;
  }
  if (length === 0) {
    return null;
  }
  return { length: length + measurePrefix(foldedLine.slice(length), MARK_SEPARATOR), checked };
}
