/** Joins the wrapped lines of a card, bullet or paragraph. */
import type { Stack } from "./groupIntoStacks";
import { getLineBreaks, MAX_WRAP_PITCH, type LineBreak } from "./lineBreak";
import { getFontSizeRatio, getLineCenterX } from "./lineGeometry";
import { measurePitchLimits, type PitchLimits } from "./measurePitchLimits";
import { holdsOnlyFields, type TextLine } from "./textLine";

/** The lines of one item. */
export type Block = TextLine[];

const MAX_FONT_SIZE_RATIO = 1.6;
/** The slope that a line may still have after straightening. */
const MAX_TILT = 0.06;
/** In font sizes. */
const MIN_HANGING_INDENT = 0.4;
/** More consecutive wraps than this, with no cue in their text, are a closely written list. */
const MAX_UNEXPLAINED_WRAP_COUNT = 3;
/** The same on a card, whose lines hold only a word or two. */
const MAX_UNEXPLAINED_CARD_WRAP_COUNT = 5;

function hasHangingIndent({ upper, lower }: LineBreak): boolean {
  return upper.hasMark && lower.left - upper.left >= MIN_HANGING_INDENT * upper.fontSize;
}

/** A tilt adds to the pitch between a long line and a short one, whose centres are far apart. */
function getTiltAllowance({ upper, lower }: LineBreak): number {
  return (MAX_TILT * Math.abs(getLineCenterX(upper) - getLineCenterX(lower))) / upper.fontSize;
}

function isWrap(lineBreak: LineBreak, limits: PitchLimits): boolean {
  const { upper, lower, pitch, textCue, isUpperFull, isNarrow } = lineBreak;
  if (isNarrow && !lower.hasMark && pitch < limits.onCard) {
    return true;
  }
  if (textCue === "newItem") {
    return false;
  }
  if (holdsOnlyFields(lower)) {
    return pitch < MAX_WRAP_PITCH;
  }
  if (textCue === "wrap") {
    return isUpperFull
      ? pitch - getTiltAllowance(lineBreak) < limits.withTextCue
      : pitch < Math.min(limits.withTextCue, limits.withWeakCue);
  }
  const limit = hasHangingIndent(lineBreak) ? limits.withWeakCue : limits.withoutCue;
  return pitch < limit && getFontSizeRatio(upper, lower) <= MAX_FONT_SIZE_RATIO;
}

function isCloselyWrittenList(wraps: LineBreak[], isWholeStack: boolean): boolean {
  const isCard = wraps.every(({ isNarrow }) => isNarrow) && !isWholeStack;
  const maxWrapCount = isCard ? MAX_UNEXPLAINED_CARD_WRAP_COUNT : MAX_UNEXPLAINED_WRAP_COUNT;
  return wraps.length > maxWrapCount && wraps.every(({ textCue }) => textCue === null);
}

function splitStack(stack: Stack, breaks: LineBreak[], limits: PitchLimits): Block[] {
  const blocks: Block[] = [];
  let startIndex = 0;
  stack.forEach((_line, index) => {
    if (index < breaks.length && isWrap(breaks[index], limits)) {
      return;
    }
    const block = stack.slice(startIndex, index + 1);
    const isList = isCloselyWrittenList(
      breaks.slice(startIndex, index),
      block.length === stack.length,
    );
    blocks.push(...(isList ? block.map((line) => [line]) : [block]));
    startIndex = index + 1;
  });
  return blocks;
}

/** Returns the blocks of each stack. */
export function groupIntoBlocks(stacks: Stack[]): Block[][] {
  const breaksByStack = getLineBreaks(stacks);
  const limits = measurePitchLimits(breaksByStack);
  return stacks.map((stack, index) => splitStack(stack, breaksByStack[index], limits));
}
