import { getSum } from "../ocr/statistics";
import type { BoardLayout } from "../types";
import type { Block } from "./groupIntoBlocks";
import type { TextColumn } from "./groupIntoColumns";
import { getReadingLength, hasProsePunctuation } from "./prose";
import { getBlockText } from "./textLine";

/** A board on which this fraction of the items has a mark, an owner or a date is a task list. */
const MIN_TASK_FRACTION = 0.2;
/** Longer unmarked text, in letters, is a paragraph even without punctuation. */
const MAX_TASK_LENGTH = 85;
const MIN_ALIGNED_FRACTION = 0.6;
/** In font sizes. */
const MAX_ALIGNMENT_OFFSET = 0.8;

function isParagraph(block: Block): boolean {
  const isTask = block[0].hasMark || block.some((line) => line.hasOwner);
  return (
    !isTask &&
    (block.some(hasProsePunctuation) || getReadingLength(getBlockText(block)) > MAX_TASK_LENGTH)
  );
}

function countCharacters(blocks: Block[]): number {
  return getSum(blocks.flat().map((line) => line.text.length));
}

function isMostlyParagraphs(blocks: Block[]): boolean {
  return countCharacters(blocks.filter(isParagraph)) > countCharacters(blocks) / 2;
}

function hasTasks(blocks: Block[]): boolean {
  const tasks = blocks.filter((block) => block.some((line) => line.hasMark || line.hasFields));
  return tasks.length >= MIN_TASK_FRACTION * blocks.length;
}

/** Items of a list start under each other. The labels of a drawing do not. */
function isAlignedList(blocks: Block[]): boolean {
  const isAligned = blocks.slice(1).map(([line], index) => {
    return Math.abs(line.left - blocks[index][0].left) <= MAX_ALIGNMENT_OFFSET * line.fontSize;
  });
  return isAligned.filter(Boolean).length >= MIN_ALIGNED_FRACTION * isAligned.length;
}

export function suggestLayout(columns: TextColumn[]): BoardLayout {
  if (columns.length > 1) {
    return "kanban";
  }
  const blocks = columns.flatMap((column) => column.blocks);
  const isChecklist = !isMostlyParagraphs(blocks) && (hasTasks(blocks) || isAlignedList(blocks));
  return isChecklist ? "checklist" : "notes";
}
