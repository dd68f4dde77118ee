/**
 * The detector often breaks a line at a space. Neighbours on one line are merged so that the
 * recognizer has their context. The ink decides later where the line really ends.
 */
import { uniteBounds } from "./bounds";
import {
  getEndPoint,
  getGap,
  getRelativeBounds,
  getRelativeRegion,
  getStartPoint,
  isLevel,
  isVerticallyNear,
  type TextRegion,
} from "./textRegion";

// Distances are in line heights.
const MAX_GAP = 0.7;
const MAX_MARK_GAP = 1.8;
const MAX_OVERLAP = 1.2;
const MAX_VERTICAL_OFFSET = 0.4;
const MAX_HEIGHT_RATIO = 1.6;
/** A taller union would take in the line above or below. */
const MAX_HEIGHT_GROWTH = 1.3;
const MAX_ANGLE_DIFFERENCE = 0.12;
/** A narrower region, such as a bullet, has no reliable height or angle. */
const MIN_WORD_WIDTH = 2;

function isWord(region: TextRegion, neighbour: TextRegion): boolean {
  return region.width >= MIN_WORD_WIDTH * Math.max(region.height, neighbour.height);
}

function isContinuation(first: TextRegion, second: TextRegion): boolean {
  const [shorter, longer] = first.width < second.width ? [first, second] : [second, first];
  const gap = getGap(first, second);
  const isAdjacent =
    gap.x <= (isWord(first, second) ? MAX_GAP : MAX_MARK_GAP) * longer.height &&
    gap.x >= -MAX_OVERLAP * longer.height &&
    Math.abs(gap.y) <= MAX_VERTICAL_OFFSET * longer.height;
  if (!isAdjacent || shorter.height > MAX_HEIGHT_RATIO * longer.height) return false;
  if (
    uniteRegions(first, second).height >
    MAX_HEIGHT_GROWTH * Math.max(first.height, second.height)
  )
    return false;
  return (
    !isWord(shorter, longer) ||
    (longer.height <= MAX_HEIGHT_RATIO * shorter.height &&
      Math.abs(first.angle - second.angle) <= MAX_ANGLE_DIFFERENCE)
  );
}

function uniteRegions(first: TextRegion, second: TextRegion): TextRegion {
  const start = getStartPoint(first);
  const end = getEndPoint(second);
  const longer = first.width < second.width ? second : first;
  const angle =
    isWord(first, second) && isWord(second, first)
      ? Math.atan2(end.y - start.y, end.x - start.x)
      : longer.angle;
  const frame = { ...longer, angle };
  const bounds = uniteBounds([first, second].map((part) => getRelativeBounds(frame, part)));
  return getRelativeRegion(frame, bounds);
}

export function mergeRegions(regions: TextRegion[]): TextRegion[] {
  const merged: TextRegion[] = [];
  const levelRegions = regions.filter(isLevel).sort((a, b) => a.center.x - b.center.x);
  for (const region of levelRegions) {
    const index = merged.findIndex(
      (line) => isVerticallyNear(line, region) && isContinuation(line, region),
    );
    if (index < 0) merged.push(region);
    else merged[index] = uniteRegions(merged[index], region);
  }
  return [...merged, ...regions.filter((region) => !isLevel(region))];
}
