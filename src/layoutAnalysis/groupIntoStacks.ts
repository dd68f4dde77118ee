import { getOverlap } from "./lineGeometry";
import type { TextLine } from "./textLine";

/** Lines from top to bottom, each directly under the one before it. */
export type Stack = TextLine[];

/** More lines than one row of a board holds. The bound keeps the search linear. */
const MAX_SEARCHED_LINE_COUNT = 100;

function findLineAbove(lines: TextLine[], index: number): TextLine | undefined {
  const firstIndex = Math.max(0, index - MAX_SEARCHED_LINE_COUNT);
  for (let aboveIndex = index - 1; aboveIndex >= firstIndex; aboveIndex--) {
    if (getOverlap(lines[aboveIndex], lines[index]) > 0) {
      return lines[aboveIndex];
    }
  }
  return undefined;
}

/**
 * Links each line to the nearest line above it, unless that one already has a line below it.
 * Following neighbours, and not a fixed gutter, allows columns to lean and to drift.
 * `lines` must be sorted from top to bottom.
 */
export function groupIntoStacks(lines: TextLine[]): Stack[] {
  const stacks: Stack[] = [];
  const stacksByLastLine = new Map<TextLine | undefined, Stack>();
  lines.forEach((line, index) => {
    const lineAbove = findLineAbove(lines, index);
    const stack = stacksByLastLine.get(lineAbove) ?? [];
    if (stack.length === 0) {
      stacks.push(stack);
    }
    stack.push(line);
    stacksByLastLine.delete(lineAbove);
    stacksByLastLine.set(line, stack);
  });
  return stacks;
}
