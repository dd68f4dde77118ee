/** Decides whether the top row of a board holds column headings or the first items of a list. */
import { joinLines } from "../board/tokenText";
import { findTopRow } from "./findTopRow";
import { getMedian } from "./getMedian";
import { groupIntoBlocks, type Block } from "./groupIntoBlocks";
import { groupIntoStacks, type Stack } from "./groupIntoStacks";
import { getLineBreaks } from "./lineBreak";
import { getMedianFontSize, getOverlap, getPitch, omitLines } from "./lineGeometry";
import { getReadingLength, hasProsePunctuation } from "./prose";
import { isStatusWord } from "./statusWords";
import { getBlockText, type TextLine } from "./textLine";

interface HeadingRow {
  headings: TextLine[];
  /** The items under the row, stack by stack. */
  blocksByStack: Block[][];
}

export const MIN_HEADING_FONT_SIZE_RATIO = 1.12;
const MAX_HEADING_LENGTH = 30;
const MIN_LABEL_FRACTION = 0.75;
const MIN_MARKED_FRACTION = 0.8;
const MIN_GAP_RATIO = 1.2;
/** Text that is more scattered than this is not arranged in columns. */
const MAX_STACKS_PER_COLUMN = 2.5;
/** A heading has at most this fraction of the length of a usual item. */
const MAX_LENGTH_RATIO = 0.5;
/** A line that is closer to a heading than this many font sizes may be part of it. */
const MAX_HEADING_PITCH = 1.5;
/** The second line of a heading is this much larger than the item under it. */
const MIN_TWO_LINE_RATIO = 1.25;

function isLargerThanItems({ headings, blocksByStack }: HeadingRow): boolean {
  const itemFontSize = getMedianFontSize(blocksByStack.flat(2));
  return getMedianFontSize(headings) >= MIN_HEADING_FONT_SIZE_RATIO * itemFontSize;
}

function isAboveMarkedItems({ blocksByStack }: HeadingRow): boolean {
  const blocks = blocksByStack.flat();
  return blocks.filter(([line]) => line.hasMark).length / blocks.length >= MIN_MARKED_FRACTION;
}

function isSetApartFromItems({ headings, blocksByStack }: HeadingRow): boolean {
  const firstLines = blocksByStack.map(([[line]]) => line);
  const headingPitches = headings.flatMap((heading) => {
    const lineBelow = firstLines.find((line) => getOverlap(heading, line) > 0);
    return lineBelow ? getPitch(heading, lineBelow) : [];
  });
  const itemPitches = blocksByStack.flatMap((blocks) =>
    blocks.slice(1).map(([line], index) => getPitch(blocks[index][blocks[index].length - 1], line)),
  );
  return getMedian(headingPitches) >= MIN_GAP_RATIO * getMedian(itemPitches);
}

function isShorterThanItems({ headings, blocksByStack }: HeadingRow): boolean {
  const itemLengths = blocksByStack
    .flat()
    .map((block) => getReadingLength(joinLines(block.map((line) => line.itemText))));
  const headingLength = getMedian(headings.map(({ text }) => getReadingLength(text)));
  return headingLength <= MAX_LENGTH_RATIO * getMedian(itemLengths);
}

const HEADING_RULES = [
  isLargerThanItems,
  isAboveMarkedItems,
  isSetApartFromItems,
  isShorterThanItems,
];

function isLabel(line: TextLine): boolean {
  const length = getReadingLength(line.text);
  return (
    !line.hasMark &&
    !line.hasFields &&
    !hasProsePunctuation(line) &&
    length > 1 &&
    length <= MAX_HEADING_LENGTH
  );
}

/** Labels differ from each other, and their text does not run on into the next line. */
function isRowOfLabels(stacks: Stack[]): boolean {
  const breaksByStack = getLineBreaks(stacks);
  const labels = stacks
    .filter(([line], index) => isLabel(line) && breaksByStack[index][0]?.textCue !== "wrap")
    .map(([line]) => line.text);
  return new Set(labels).size >= MIN_LABEL_FRACTION * stacks.length;
}

/** Adds the second line of a heading such as "In / progress". */
function getHeadingLines([first, second, third]: Stack): Block {
  if (!second || second.hasMark || getPitch(first, second) > MAX_HEADING_PITCH) {
    return [first];
  }
  const isInHeadingFont = third && second.fontSize >= MIN_TWO_LINE_RATIO * third.fontSize;
  return isInHeadingFont || isStatusWord(first.text + second.text) ? [first, second] : [first];
}

/** Returns the headings from left to right, or none when the top row of `lines` is not headings. */
export function findHeadings(lines: TextLine[]): Block[] {
  const row = findTopRow(lines);
  if (row.length < 2) {
    return [];
  }
  const headings = row.map(getHeadingLines);
  const statusCount = headings.filter((heading) => isStatusWord(getBlockText(heading))).length;
  if (statusCount >= row.length / 2 && row.every(([line]) => !line.hasMark)) {
    return headings;
  }
  const headingRow = {
    headings: row.map(([line]) => line),
    blocksByStack: groupIntoBlocks(groupIntoStacks(omitLines(lines, headings.flat()))),
  };
  const isDrawing = headingRow.blocksByStack.length > MAX_STACKS_PER_COLUMN * row.length;
  const isHeadingRow =
    !isDrawing && isRowOfLabels(row) && HEADING_RULES.some((rule) => rule(headingRow));
  return isHeadingRow ? headings : [];
}
