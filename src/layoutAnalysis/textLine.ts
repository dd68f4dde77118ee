import { findLeadingMark } from "../board/itemLine/findLeadingMark";
import { parseItemLine } from "../board/parseItemLine";
import { getIncludedTokens, groupTokensByLine, joinLines, joinTokens } from "../board/tokenText";
import type { Point, Size, Token } from "../types";
import { getMedian } from "./getMedian";
import {
  estimatePerspective,
  getScale,
  straightenPoint,
  type LineAxis,
  type Perspective,
} from "./perspective";
import type { SlicedTask } from "./slicedTask";

/** In pixels of the straightened image. */
interface LineGeometry {
  left: number;
  right: number;
  centerY: number;
  fontSize: number;
}

interface LineContent {
  /** The included tokens. */
  tokens: Token[];
  text: string;
  /** Starts with a bullet, a list number or a checkbox. */
  hasMark: boolean;
  hasOwner: boolean;
  /** Has an owner or a due date. */
  hasFields: boolean;
  /** The text without the mark, the owner and the due date. */
  itemText: string;
}

export interface TextLine extends LineGeometry, LineContent {}

const MIN_FONT_SIZE_PX = 0.001;
const LINES_PER_SLICE = 250;

export function holdsOnlyFields(line: TextLine): boolean {
  return line.hasFields && line.itemText === "";
}

export function getBlockText(lines: TextLine[]): string {
  return joinLines(lines.map((line) => line.text));
}

function getLineAxis(tokens: Token[], { width, height }: Size): LineAxis {
  const getCenter = ({ box }: Token): Point => ({
    x: (box.x + box.w / 2) * width,
    y: (box.y + box.h / 2) * height,
  });
  return {
    start: getCenter(tokens[0]),
    end: getCenter(tokens[tokens.length - 1]),
    fontSize: Math.max(MIN_FONT_SIZE_PX, getMedian(tokens.map(({ box }) => box.h * height))),
  };
}

function getGeometry(
  tokens: Token[],
  { start, end, fontSize }: LineAxis,
  perspective: Perspective,
  imageWidth: number,
): LineGeometry {
  const lastBox = tokens[tokens.length - 1].box;
  const center = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  return {
    left: straightenPoint(perspective, { x: tokens[0].box.x * imageWidth, y: start.y }).x,
    right: straightenPoint(perspective, { x: (lastBox.x + lastBox.w) * imageWidth, y: end.y }).x,
    centerY: straightenPoint(perspective, center).y,
    fontSize: fontSize / getScale(perspective, center.x),
  };
}

function getContent(lineTokens: Token[], referenceDate: Date): LineContent {
  const tokens = getIncludedTokens(lineTokens);
  const text = joinTokens(tokens);
  const item = parseItemLine(text, referenceDate);
  return {
    tokens,
    text,
    hasMark: findLeadingMark(text) !== null,
    hasOwner: item.owner !== "",
    hasFields: item.owner !== "" || item.dueDate !== null,
    itemText: item.text,
  };
}

/**
 * Returns the lines that have an included token, from top to bottom. Their excluded tokens still
 * count for the geometry, so excluding a word does not move its line.
 */
export function* createTextLines(
  tokens: readonly Token[],
  imageSize: Size,
  referenceDate: Date,
): SlicedTask<TextLine[]> {
  const tokenLines = groupTokensByLine(tokens).filter(
    (lineTokens) => getIncludedTokens(lineTokens).length > 0,
  );
  const axes = tokenLines.map((lineTokens) => getLineAxis(lineTokens, imageSize));
  const perspective = estimatePerspective(axes, imageSize.width);
  const lines: TextLine[] = [];
  for (const lineTokens of tokenLines) {
    const geometry = getGeometry(lineTokens, axes[lines.length], perspective, imageSize.width);
    lines.push({ ...getContent(lineTokens, referenceDate), ...geometry });
    if (lines.length % LINES_PER_SLICE === 0) {
      yield;
    }
  }
  return lines.sort((a, b) => a.centerY - b.centerY);
}
