import { getHeight, getWidth } from "./bounds";
import type { Fragment } from "./createFragment";
import { getRelativeBounds, isVerticallyNear, type TextRegion } from "./textRegion";

const MAX_COVERED_FRACTION = 0.6;

function getCoveredFraction(region: TextRegion, cover: TextRegion): number {
  const bounds = getRelativeBounds(cover, region);
  const width = Math.min(bounds.right, cover.width / 2) - Math.max(bounds.left, -cover.width / 2);
  const height =
    Math.min(bounds.bottom, cover.height / 2) - Math.max(bounds.top, -cover.height / 2);
  return (Math.max(0, width) * Math.max(0, height)) / (getWidth(bounds) * getHeight(bounds));
}

/** Detected lines can overlap, so the same ink may be read twice. The longer reading is kept. */
export function removeDuplicates(fragments: Fragment[]): Fragment[] {
  const kept: Fragment[] = [];
  for (const fragment of [...fragments].sort((a, b) => b.region.width - a.region.width)) {
    const isCovered = kept.some(
      ({ region }) =>
        isVerticallyNear(region, fragment.region) &&
        getCoveredFraction(fragment.region, region) > MAX_COVERED_FRACTION,
    );
    if (!isCovered) kept.push(fragment);
  }
  return kept;
}
