import { groupIntoStacks, type Stack } from "./groupIntoStacks";
import { getOverlap } from "./lineGeometry";
import type { TextLine } from "./textLine";

/** Neighbours in a row differ in height by at most this many font sizes, */
const MAX_OFFSET = 0.9;
/** plus this fraction of the gap between them, because a written row drifts, */
const MAX_DRIFT = 0.1;
/** and never by more than this many font sizes. */
const MAX_DRIFTED_OFFSET = 1.6;

/** Enough lines to show the usual font size and spacing of a board. */
const TOP_LINE_COUNT = 60;

/** The title and the headings are judged against these lines, however long the board is. */
export function getTopLines(lines: TextLine[]): TextLine[] {
  return lines.slice(0, TOP_LINE_COUNT);
}

function isNextInRow(line: TextLine, next: TextLine): boolean {
  const gap = -getOverlap(line, next);
  const fontSize = Math.min(line.fontSize, next.fontSize);
  const maxOffset = Math.min(
    MAX_OFFSET * fontSize + MAX_DRIFT * gap,
    MAX_DRIFTED_OFFSET * fontSize,
  );
  return gap >= 0 && Math.abs(next.centerY - line.centerY) <= maxOffset;
}

/** Follows the row from `topStack` through `candidates`, which are sorted by distance from it. */
function followRow(topStack: Stack, candidates: Stack[]): Stack[] {
  const row: Stack[] = [];
  for (const candidate of candidates) {
    const previous = row.at(-1) ?? topStack;
    if (isNextInRow(previous[0], candidate[0])) {
      row.push(candidate);
    }
  }
  return row;
}

/** Returns the stacks that start at the highest line or beside it, from left to right. */
export function findTopRow(lines: TextLine[]): Stack[] {
  const [topStack, ...candidates] = groupIntoStacks(lines);
  if (!topStack) {
    return [];
  }
  candidates.sort(([a], [b]) => a.left - b.left);
  const leftStacks = candidates.filter(([line]) => line.left < topStack[0].left).reverse();
  const rightStacks = candidates.filter(([line]) => line.left >= topStack[0].left);
  return [
    ...followRow(topStack, leftStacks).reverse(),
    topStack,
    ...followRow(topStack, rightStacks),
  ];
}
