"worklet";

// Joins collinear segments into lines, across the gaps that glare, notes and markers leave.

import type { Size } from "../../types";
import type { Segment } from "./findSegments";
import { addMoments, fitLine, getOffset, getPosition, isHorizontal, type Line } from "./line";

/** A line, and where along it the image has an edge. */
export interface EdgeLine extends Line {
  /** For each pixel along the line, the edge length before it. The middle entry is the origin's. */
  cumulativeSupport: Uint16Array;
}

export interface EdgeLines {
  horizontal: EdgeLine[];
  vertical: EdgeLine[];
}

const MAX_SEED_COUNT = 80;
const MAX_LINES_PER_ORIENTATION = 18;
const MAX_MEMBER_OFFSET_PX = 1.5;
/** Looser than membership, because lenses and hanging paper bend an edge. */
const MAX_SUPPORT_OFFSET_PX = 3.5;
const REFIT_COUNT = 2;

function isSegmentOnLine(segment: Segment, line: Line, maxOffsetPx: number): boolean {
  return (
    Math.abs(getOffset(line, segment.start)) <= maxOffsetPx &&
    Math.abs(getOffset(line, segment.end)) <= maxOffsetPx
  );
}

/** Fits a line to `seed`, then again to all the `segments` on it. */
function growLine(seed: Segment, segments: Segment[]) {
  let members: Segment[] = [];
  let moments = seed.moments;
  for (let refitIndex = 0; refitIndex < REFIT_COUNT; refitIndex++) {
    const line = fitLine(moments);
    members = segments.filter((segment) => isSegmentOnLine(segment, line, MAX_MEMBER_OFFSET_PX));
    moments = members.map((member) => member.moments).reduce(addMoments, seed.moments);
  }
  return { line: fitLine(moments), members, pixelCount: moments.count };
}

function measureSupport(line: Line, segments: Segment[], size: Size): EdgeLine {
  const originIndex = size.width + size.height;
  const cumulativeSupport = new Uint16Array(2 * originIndex + 1);
  for (const segment of segments) {
    if (isSegmentOnLine(segment, line, MAX_SUPPORT_OFFSET_PX)) {
      const positions = [segment.start, segment.end].map((point) => getPosition(line, point));
      const startIndex = originIndex + Math.floor(Math.min(...positions));
      cumulativeSupport.fill(1, startIndex, originIndex + Math.ceil(Math.max(...positions)) + 1);
    }
  }
  for (let index = 1; index < cumulativeSupport.length; index++) {
    cumulativeSupport[index] += cumulativeSupport[index - 1];
  }
  return { ...line, cumulativeSupport };
}

/** The length of edge between two positions on `line`. */
export function getSupportPx(line: EdgeLine, startPosition: number, endPosition: number): number {
  const { cumulativeSupport } = line;
  const originIndex = (cumulativeSupport.length - 1) / 2;
  return (
    cumulativeSupport[originIndex + Math.round(endPosition)] -
    cumulativeSupport[originIndex + Math.round(startPosition)]
  );
}

/** Returns the lines with the most edge pixels. `segments` are sorted longest first. */
export function findLines(segments: Segment[], size: Size): EdgeLines {
  const fits: ReturnType<typeof growLine>[] = [];
  let unusedSegments = segments;
  while (unusedSegments.length > 0 && fits.length < MAX_SEED_COUNT) {
    const otherSegments = unusedSegments.slice(1);
    const fit = growLine(unusedSegments[0], otherSegments);
    unusedSegments = otherSegments.filter((segment) => !fit.members.includes(segment));
    fits.push(fit);
  }
  const lines = fits
    .sort((first, second) => second.pixelCount - first.pixelCount)
    .map((fit) => fit.line);
  const selectLines = (isSelected: (line: Line) => boolean) =>
    lines
      .filter(isSelected)
      .slice(0, MAX_LINES_PER_ORIENTATION)
      .map((line) => measureSupport(line, segments, size));
  return {
    horizontal: selectLines(isHorizontal),
    vertical: selectLines((line) => !isHorizontal(line)),
  };
}
