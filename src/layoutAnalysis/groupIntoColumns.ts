/** Sorts the lines under the title into columns of items. */
import { getSum } from "../ocr/statistics";
import { findHeadings, MIN_HEADING_FONT_SIZE_RATIO } from "./findHeadings";
import { findTopRow, getTopLines } from "./findTopRow";
import { getMedian } from "./getMedian";
import { groupIntoBlocks, type Block } from "./groupIntoBlocks";
import { groupIntoStacks, type Stack } from "./groupIntoStacks";
import { getLineCenterX, getMedianFontSize, getOverlap, omitLines } from "./lineGeometry";
import { isStatusWord } from "./statusWords";
import type { TextLine } from "./textLine";

export interface TextColumn {
  /** Empty for a list without a heading. */
  heading: Block;
  blocks: Block[];
}

/** The number of subtitles or remarks that may stand between the title and the headings. */
const MAX_REMARK_COUNT = 2;
/** A heading that starts within this many font sizes of its items is aligned with them. */
const MAX_ALIGNMENT_OFFSET = 1;

function findHeadingsUnderRemarks(lines: TextLine[], maxRemarkCount: number): Block[] {
  const isRemark = findTopRow(lines).length === 1 && !lines[0].hasMark;
  return isRemark && maxRemarkCount > 0
    ? findHeadingsUnderRemarks(lines.slice(1), maxRemarkCount - 1)
    : findHeadings(lines);
}

function getIndexOfMaximum(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

/** Headings are either centred over their columns or start at the left edge of their items. */
function areLeftAligned(headings: TextLine[], stacks: Stack[]): boolean {
  const alignedHeadings = headings.filter((heading) =>
    stacks.some(
      ([line]) => Math.abs(line.left - heading.left) <= MAX_ALIGNMENT_OFFSET * line.fontSize,
    ),
  );
  return alignedHeadings.length > headings.length / 2;
}

function findColumnIndex(stack: Stack, headings: TextLine[], isLeftAligned: boolean): number {
  const overlaps = headings.map((heading) =>
    getSum(stack.map((line) => Math.max(0, getOverlap(heading, line)))),
  );
  if (overlaps.some((overlap) => overlap > 0)) {
    return getIndexOfMaximum(overlaps);
  }
  const centerX = getMedian(stack.map(getLineCenterX));
  return isLeftAligned
    ? Math.max(0, headings.filter((heading) => heading.left <= centerX).length - 1)
    : getIndexOfMaximum(headings.map((heading) => -Math.abs(getLineCenterX(heading) - centerX)));
}

/** A status word starts a section when it is larger, has a colon or stands above a marked item. */
function findSectionHeadings(columns: TextColumn[]): Set<Block> {
  const blocks = columns.flatMap((column) => column.blocks);
  const minFontSize = MIN_HEADING_FONT_SIZE_RATIO * getMedianFontSize(blocks.flat());
  const headings = blocks.filter(([line, wrappedLine], index) => {
    const standsOut =
      line.fontSize >= minFontSize || /[:：]$/.test(line.text) || blocks[index + 1]?.[0].hasMark;
    return !wrappedLine && !line.hasMark && !line.hasFields && standsOut && isStatusWord(line.text);
  });
  return new Set(headings.length >= 2 ? headings : []);
}

/** Turns sections that are written one under the other into columns. */
function splitIntoSections(columns: TextColumn[]): TextColumn[] {
  const sectionHeadings = findSectionHeadings(columns);
  const sections: TextColumn[] = [];
  for (const { heading, blocks } of columns) {
    sections.push({ heading, blocks: [] });
    for (const block of blocks) {
      if (sectionHeadings.has(block)) {
        sections.push({ heading: block, blocks: [] });
      } else {
        sections[sections.length - 1].blocks.push(block);
      }
    }
  }
  return sections.filter(({ heading, blocks }) => heading.length > 0 || blocks.length > 0);
}

/** Without headings, the result is one list in reading order. */
export function groupIntoColumns(lines: TextLine[]): TextColumn[] {
  const headings = findHeadingsUnderRemarks(getTopLines(lines), MAX_REMARK_COUNT);
  const stacks = groupIntoStacks(omitLines(lines, headings.flat())).sort(
    ([a], [b]) => a.tokens[0].lineIndex - b.tokens[0].lineIndex,
  );
  const blocksByStack = groupIntoBlocks(stacks);
  if (headings.length === 0) {
    return splitIntoSections([{ heading: [], blocks: blocksByStack.flat() }]);
  }
  const headingLines = headings.map(([line]) => line);
  const isLeftAligned = areLeftAligned(headingLines, stacks);
  const columns = headings.map((heading): TextColumn => ({ heading, blocks: [] }));
  stacks.forEach((stack, index) => {
    columns[findColumnIndex(stack, headingLines, isLeftAligned)].blocks.push(
      ...blocksByStack[index],
    );
  });
  return splitIntoSections(columns);
}
