/** Describes the break between two lines of a stack, and what their text says about it. */
import { isChineseCharacter } from "../board/tokenText";
import type { Stack } from "./groupIntoStacks";
import { getLineWidth, getMedianFontSize, getPitch } from "./lineGeometry";
import { endsMidPhrase, endsSentence, hasProsePunctuation, startsInLowerCase } from "./prose";
import { holdsOnlyFields, type TextLine } from "./textLine";

export interface LineBreak {
  upper: TextLine;
  lower: TextLine;
  /** The distance between the lines, in the font size of the text around them. */
  pitch: number;
  /** The text is too narrow for a paragraph, as a card or a label is. */
  isNarrow: boolean;
  /** The first word of `lower` would not have fitted on `upper`. */
  isUpperFull: boolean;
  /** `upper` is a full line of running text. */
  isInParagraph: boolean;
  /** What the wording and the line lengths say about the break. Null when both readings fit. */
  textCue: "wrap" | "newItem" | null;
}

/** Lines that are further apart, in font sizes, never belong together. */
export const MAX_WRAP_PITCH = 2.4;
/** Allows for a hanging indent and for the space before the word, in font sizes. */
const FULL_LINE_TOLERANCE = 2;
/** In font sizes. */
const MIN_PARAGRAPH_WIDTH = 9;
/** Running text rarely has more lines than this without punctuation. */
const MAX_LINES_PER_SENTENCE = 6;

function getFirstWordWidth(line: TextLine): number {
  const characterWidth = getLineWidth(line) / line.text.length;
  const isChinese = isChineseCharacter(line.text[0]);
  return isChinese ? line.fontSize : characterWidth * line.text.split(" ")[0].length;
}

function endsWithField({ text, itemText, hasFields }: TextLine): boolean {
  const lastWord = itemText.slice(itemText.lastIndexOf(" ") + 1);
  return hasFields && !text.endsWith(lastWord);
}

interface TextContext extends Pick<LineBreak, "isUpperFull" | "isInParagraph"> {
  /** Items on this board start with a capital, so a lower-case word continues one. */
  isCapitalized: boolean;
}

function getTextCue(upper: TextLine, lower: TextLine, context: TextContext): LineBreak["textCue"] {
  if (lower.hasMark) {
    return "newItem";
  }
  const isContinued =
    holdsOnlyFields(lower) ||
    endsMidPhrase(upper) ||
    (context.isCapitalized && startsInLowerCase(lower)) ||
    (context.isInParagraph && !endsSentence(upper));
  if (isContinued) {
    return "wrap";
  }
  const endsEarly = !context.isUpperFull && !holdsOnlyFields(upper);
  return endsEarly || (endsWithField(upper) && !context.isInParagraph) ? "newItem" : null;
}

function getLocalFontSize(stack: Stack, upperIndex: number): number {
  return getMedianFontSize(stack.slice(Math.max(0, upperIndex - 1), upperIndex + 4));
}

/** Returns, for each line, the width of the widest line that no wide gap separates from it. */
function getAvailableWidths(stack: Stack): number[] {
  const groups: TextLine[][] = [];
  stack.forEach((line, index) => {
    if (index === 0 || getPitch(stack[index - 1], line) > MAX_WRAP_PITCH) {
      groups.push([]);
    }
    groups[groups.length - 1].push(line);
  });
  return groups.flatMap((group) => {
    const width = Math.max(...group.map(getLineWidth));
    return group.map(() => width);
  });
}

function getStackBreaks(stack: Stack, isCapitalized: boolean): LineBreak[] {
  const availableWidths = getAvailableWidths(stack);
  const isProse = stack.filter(hasProsePunctuation).length * MAX_LINES_PER_SENTENCE >= stack.length;
  return stack.slice(1).map((lower, index) => {
    const upper = stack[index];
    const fontSize = getLocalFontSize(stack, index);
    const freeWidth = availableWidths[index] - getLineWidth(upper) - getFirstWordWidth(lower);
    const isUpperFull = freeWidth < FULL_LINE_TOLERANCE * fontSize;
    const isNarrow = availableWidths[index] < MIN_PARAGRAPH_WIDTH * fontSize;
    const isInParagraph = isProse && isUpperFull && !isNarrow;
    return {
      upper,
      lower,
      pitch: (lower.centerY - upper.centerY) / fontSize,
      isNarrow,
      isUpperFull,
      isInParagraph,
      textCue: getTextCue(upper, lower, { isCapitalized, isUpperFull, isInParagraph }),
    };
  });
}

/** Returns, for each stack, the breaks between its consecutive lines. */
export function getLineBreaks(stacks: Stack[]): LineBreak[][] {
  const lowerCaseCount = stacks.filter((stack) => startsInLowerCase(stack[0])).length;
  return stacks.map((stack) => getStackBreaks(stack, lowerCaseCount < stacks.length / 2));
}
