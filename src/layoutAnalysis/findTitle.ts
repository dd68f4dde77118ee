/** The title is a line that stands alone at the top and differs from the text under it. */
import { MAX_LENGTHS } from "../types";
import { findHeadings } from "./findHeadings";
import { findTopRow, getTopLines } from "./findTopRow";
import { groupIntoBlocks, type Block } from "./groupIntoBlocks";
import { groupIntoStacks } from "./groupIntoStacks";
import {
  getFontSizeRatio,
  getMedianFontSize,
  getOverlap,
  getPitch,
  omitLines,
} from "./lineGeometry";
import { hasProsePunctuation } from "./prose";
import { isStatusWord } from "./statusWords";
import { getBlockText, holdsOnlyFields, type TextLine } from "./textLine";

const MIN_FONT_SIZE_RATIO = 1.2;
/** A line with an owner or with sentence punctuation must be this much larger than the body. */
const MIN_EMPHATIC_FONT_SIZE_RATIO = 1.4;
/** A title is this much larger than a remark beside it. */
const MIN_FONT_SIZE_RATIO_IN_ROW = 1.35;
const MIN_GAP_RATIO = 1.3;
const MAX_PLAIN_TITLE_LENGTH = 40;
/** A line that is indented by this range of font sizes may be an item whose mark was not read. */
const MARK_WIDTH_RANGE = { min: 0.3, max: 2 };

/** The lines of one title differ in font size by at most this factor. */
const MAX_TITLE_FONT_SIZE_RATIO = 1.25;
const MAX_TITLE_PITCH = 1.8;
const MAX_CLOSE_PITCH = 1.4;
const MAX_TITLE_LINE_COUNT = 3;
/** The number of small lines, such as a logo or a date, that may stand above a large title. */
const MAX_LINE_COUNT_ABOVE = 5;
const MIN_DOMINANT_FONT_SIZE_RATIO = 1.4;

function isLargerThanBody(line: TextLine, body: TextLine[]): boolean {
  const readsAsItem = line.hasOwner || line.hasMark || hasProsePunctuation(line);
  const minRatio = readsAsItem ? MIN_EMPHATIC_FONT_SIZE_RATIO : MIN_FONT_SIZE_RATIO;
  return line.fontSize >= minRatio * getMedianFontSize(body);
}

function endsWithColon(line: TextLine): boolean {
  return /[:：]$/.test(line.text);
}

function isAboveHeadings(_line: TextLine, body: TextLine[]): boolean {
  return findHeadings(body).length > 0;
}

function isAboveMarkedList(line: TextLine, body: TextLine[]): boolean {
  const blocks = groupIntoBlocks(groupIntoStacks(body)).flat();
  const indent = (line.left - body[0].left) / line.fontSize;
  const mayHaveLostMark = indent > MARK_WIDTH_RANGE.min && indent < MARK_WIDTH_RANGE.max;
  return blocks.length >= 2 && blocks.every(([first]) => first.hasMark) && !mayHaveLostMark;
}

function isSetApartFromBody(line: TextLine, body: TextLine[]): boolean {
  const [stack] = groupIntoStacks(body);
  const titlePitch = getPitch(line, stack[0]);
  const pitches = stack.slice(1).map((lower, index) => getPitch(stack[index], lower));
  return pitches.length >= 2 && pitches.every((pitch) => titlePitch >= MIN_GAP_RATIO * pitch);
}

function isAboveParagraph(line: TextLine, body: TextLine[]): boolean {
  const [[firstBlock, ...blocks]] = groupIntoBlocks(groupIntoStacks([line, ...body]));
  // A subtitle may come between the title and the paragraph.
  const isParagraph = (block: Block) => block.length > 1 && block.some(hasProsePunctuation);
  return firstBlock.length === 1 && blocks.slice(0, 2).some(isParagraph);
}

/** For a title in the same font size as the body. */
const PLAIN_TITLE_RULES = [
  endsWithColon,
  isAboveHeadings,
  isAboveMarkedList,
  isSetApartFromBody,
  isAboveParagraph,
];

function isPlainTitle(line: TextLine, body: TextLine[]): boolean {
  const isLabel =
    !line.hasMark &&
    !line.hasFields &&
    !hasProsePunctuation(line) &&
    line.text.length <= MAX_PLAIN_TITLE_LENGTH;
  return isLabel && PLAIN_TITLE_RULES.some((rule) => rule(line, body));
}

/** Returns the line that has the top of the board to itself, followed by a date beside it. */
function findLoneTopLine(lines: TextLine[]): Block {
  const row = findTopRow(lines).map(([line]) => line);
  const [largest, ...others] = [...row].sort((a, b) => b.fontSize - a.fontSize);
  const dates = others.filter(holdsOnlyFields);
  const dominatesRow = omitLines(others, dates).every(
    (line) => getFontSizeRatio(largest, line) >= MIN_FONT_SIZE_RATIO_IN_ROW,
  );
  if (dominatesRow) {
    return largest ? [largest, ...dates] : [];
  }
  // A distant heading can appear level with the title. Its own row is then the longer one.
  const title = [largest, lines[0]].find(
    (line) => findHeadings(omitLines(lines, [line])).length >= row.length,
  );
  return title ? [title] : [];
}

function isInTitleFont(line: TextLine, next: TextLine, body: TextLine[]): boolean {
  return (
    getPitch(line, next) <= MAX_TITLE_PITCH &&
    getFontSizeRatio(line, next) <= MAX_TITLE_FONT_SIZE_RATIO &&
    isLargerThanBody(next, body)
  );
}

/** A line between the title and the headings is no card, whatever size its handwriting has. */
function isCloseAboveHeadings(line: TextLine, next: TextLine, body: TextLine[]): boolean {
  return getPitch(line, next) <= MAX_CLOSE_PITCH && isAboveHeadings(next, body);
}

/** Returns the further lines of a title that starts with `line`. */
function findContinuation(line: TextLine, body: TextLine[], maxLineCount: number): Block {
  const next = body.find((other) => other.centerY > line.centerY && getOverlap(line, other) > 0);
  if (!next || next.hasMark || maxLineCount === 0) {
    return [];
  }
  const rest = omitLines(body, [next]);
  const isContinuation =
    (isInTitleFont(line, next, rest) || isCloseAboveHeadings(line, next, rest)) &&
    findLoneTopLine(body)[0] === next;
  return isContinuation ? [next, ...findContinuation(next, rest, maxLineCount - 1)] : [];
}

/** "To do" is a column heading, not a title, when "Done" follows further down. */
function startsSections(line: TextLine, body: TextLine[]): boolean {
  return (
    isStatusWord(line.text) &&
    body.some((other) => !other.hasMark && isStatusWord(other.text)) &&
    !isStatusWord(body[0].text) &&
    findHeadings(body).length === 0
  );
}

function findTitleAtTop(lines: TextLine[]): Block {
  const topLines = findLoneTopLine(lines);
  const body = omitLines(lines, topLines);
  const [line] = topLines;
  if (!line || body.length === 0 || startsSections(line, body)) {
    return [];
  }
  const titleLines = [...topLines, ...findContinuation(line, body, MAX_TITLE_LINE_COUNT - 1)];
  const isTitle = isLargerThanBody(line, omitLines(body, titleLines)) || isPlainTitle(line, body);
  const text = getBlockText(titleLines);
  // A single large character is usually a misread drawing.
  const hasTitleLength = text.length > 1 && text.length <= MAX_LENGTHS.title;
  return isTitle && hasTitleLength ? titleLines : [];
}

/** Returns the index of a line that is much larger than the lines above it and the body, or -1. */
function findDominantLineIndex(lines: TextLine[]): number {
  const bodyFontSize = getMedianFontSize(lines);
  return lines.slice(0, MAX_LINE_COUNT_ABOVE + 1).findIndex((line, index) => {
    const fontSizes = [bodyFontSize, ...lines.slice(0, index).map(({ fontSize }) => fontSize)];
    return index > 0 && line.fontSize >= MIN_DOMINANT_FONT_SIZE_RATIO * Math.max(...fontSizes);
  });
}

/** Returns the lines of the title, or none when the board has no title. */
export function findTitle(lines: TextLine[]): Block {
  const topLines = getTopLines(lines);
  const dominantIndex = findDominantLineIndex(topLines);
  const dominantTitle = dominantIndex > 0 ? findTitleAtTop(topLines.slice(dominantIndex)) : [];
  return dominantTitle.length > 0 ? dominantTitle : findTitleAtTop(topLines);
}
