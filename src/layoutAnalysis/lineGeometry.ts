import { getMedian } from "./getMedian";
import type { TextLine } from "./textLine";

export function getLineWidth(line: TextLine): number {
  return line.right - line.left;
}

export function getLineCenterX(line: TextLine): number {
  return (line.left + line.right) / 2;
}

/** The width that both lines cover. A negative value is the gap between them. */
export function getOverlap(first: TextLine, second: TextLine): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function getMedianFontSize(lines: TextLine[]): number {
  return getMedian(lines.map((line) => line.fontSize));
}

/** The distance between the centres of two lines, in their mean font size. */
export function getPitch(upper: TextLine, lower: TextLine): number {
  return (lower.centerY - upper.centerY) / ((upper.fontSize + lower.fontSize) / 2);
}

/** The larger font size divided by the smaller. */
export function getFontSizeRatio(first: TextLine, second: TextLine): number {
  return Math.max(first.fontSize, second.fontSize) / Math.min(first.fontSize, second.fontSize);
}

/** Keeps the order of `lines`. */
export function omitLines(lines: TextLine[], omittedLines: TextLine[]): TextLine[] {
  const omitted = new Set(omittedLines);
  return lines.filter((line) => !omitted.has(line));
}
