"worklet";

// Combines two horizontal and two vertical lines into outlines, and scores each by how well the
// edges in the image follow its sides and end at its corners.

import type { Point, Quadrilateral, Size } from "../../types";
import { getSignedArea } from "../quadrilateral";
import { getSupportPx, type EdgeLine, type EdgeLines } from "./findLines";
import { getPosition, intersectLines } from "./line";

export interface Side {
  line: EdgeLine;
  start: Point;
  end: Point;
  lengthPx: number;
  supportPx: number;
  overshootPx: number;
}

export interface Outline {
  /** In pixels. */
  corners: Quadrilateral;
  /** Top, right, bottom and left. */
  sides: Side[];
  score: number;
}

/** A corner may lie this far outside the image, where the board just touches the border. */
const MAX_CORNER_OVERHANG_PX = 4;
const MIN_SIDE_LENGTH_PX = 50;
const MIN_AREA_RATIO = 0.1;
/** Glare, a hand or a note may hide the rest of a side. */
const MIN_SIDE_COVERAGE = 0.55;
const MIN_OUTLINE_COVERAGE = 0.8;
/** The cost of a pixel of a side without an edge. A pixel with one gains 1. */
const GAP_PENALTY = 2;
/** An edge that continues past a corner belongs to a wall, a door or a grid. A frame's width is free. */
const OVERSHOOT_START_PX = 10;
const OVERSHOOT_END_PX = 30;
const OVERSHOOT_PENALTY = 1;

function findCorner(horizontal: EdgeLine, vertical: EdgeLine, size: Size): Point | null {
  const corner = intersectLines(horizontal, vertical);
  const isInImage =
    Math.abs(corner.x - size.width / 2) <= size.width / 2 + MAX_CORNER_OVERHANG_PX &&
    Math.abs(corner.y - size.height / 2) <= size.height / 2 + MAX_CORNER_OVERHANG_PX;
  return isInImage ? corner : null;
}

/** Null unless `end` follows `start` on `line`, with enough edge between them. */
function measureSide(line: EdgeLine, start: Point, end: Point): Side | null {
  const startPosition = getPosition(line, start);
  const endPosition = getPosition(line, end);
  const lengthPx = endPosition - startPosition;
  if (lengthPx < MIN_SIDE_LENGTH_PX) {
    return null;
  }
  const supportPx = getSupportPx(line, startPosition, endPosition);
  if (supportPx < MIN_SIDE_COVERAGE * lengthPx) {
    return null;
  }
  const overshootPx =
    getSupportPx(line, startPosition - OVERSHOOT_END_PX, startPosition - OVERSHOOT_START_PX) +
    getSupportPx(line, endPosition + OVERSHOOT_START_PX, endPosition + OVERSHOOT_END_PX);
  return { line, start, end, lengthPx, supportPx, overshootPx };
}

function createOutline(
  [top, bottom]: EdgeLine[],
  [left, right]: Side[],
  size: Size,
): Outline | null {
  const topSide = measureSide(top, left.start, right.start);
  const bottomSide = topSide && measureSide(bottom, left.end, right.end);
  if (!topSide || !bottomSide) {
    return null;
  }
  const corners: Quadrilateral = [left.start, right.start, right.end, left.end];
  const sumSides = (key: "lengthPx" | "supportPx" | "overshootPx") =>
    topSide[key] + right[key] + bottomSide[key] + left[key];
  const supportPx = sumSides("supportPx");
  const gapPx = sumSides("lengthPx") - supportPx;
  if (
    supportPx < MIN_OUTLINE_COVERAGE * (supportPx + gapPx) ||
    getSignedArea(corners) < MIN_AREA_RATIO * size.width * size.height
  ) {
    return null;
  }
  const score = supportPx - GAP_PENALTY * gapPx - OVERSHOOT_PENALTY * sumSides("overshootPx");
  return { corners, sides: [topSide, right, bottomSide, left], score };
}

/** Returns the plausible outlines, best first. */
export function findOutlines(lines: EdgeLines, size: Size): Outline[] {
  const { horizontal, vertical } = lines;
  const cornerRows = horizontal.map((row) => vertical.map((line) => findCorner(row, line, size)));
  const findVerticalSides = (topIndex: number, bottomIndex: number) =>
    vertical.flatMap((line, index) => {
      const start = cornerRows[topIndex][index];
      const end = cornerRows[bottomIndex][index];
      const side = start && end && measureSide(line, start, end);
      return side ? [side] : [];
    });

  const outlines: Outline[] = [];
  horizontal.forEach((top, topIndex) => {
    horizontal.forEach((bottom, bottomIndex) => {
      const sides = findVerticalSides(topIndex, bottomIndex);
      for (const left of sides) {
        for (const right of sides) {
          const outline = createOutline([top, bottom], [left, right], size);
          if (outline) {
            outlines.push(outline);
          }
        }
      }
    });
  });
  return outlines.sort((first, second) => second.score - first.score);
}
