/** Joins fragments that are one physical line although a wide gap separates them. */
import { uniteBounds } from "./bounds";
import type { Fragment } from "./createFragment";
import {
  getGap,
  getRegionOffset,
  getRelativeBounds,
  getRelativeRegion,
  getStartPoint,
  isVerticallyNear,
} from "./textRegion";

// Distances are in line heights.
const MAX_VERTICAL_OFFSET = 0.45;
const MAX_SPACE_GAP = 0.65;
const MAX_WORD_GAP = 1.3;
const MAX_MARK_GAP = 3;
const MAX_FIELD_GAP = 8;
const MAX_COLUMN_OFFSET = 0.6;
const MAX_COLUMN_SPACING = 3.5;

const MARK = "([-•·☐☑]|\\[.\\]|\\d{1,2}[.)、])";
const ONLY_MARK = new RegExp(`^${MARK}$`);
const LEADING_MARK = new RegExp(`^${MARK} `);
/** Nothing but owners and dates. */
const ONLY_FIELDS = /^(([@＠]\S+|\d{1,4}([-/.]\d{1,2}){1,2})( |$))+$/;
/** Chinese punctuation is followed by most of a blank character. */
const ENDS_WITH_COMMA = /[，、：；]$/;
const ONE_HAN_CHARACTER = /^[\u3400-\u9fff]$/;

function getText(fragment: Fragment): string {
  return fragment.words.map(({ text }) => text).join(" ");
}

/** Whether a nearby line of ordinary text starts directly above or below `fragment`. */
function isInColumn(fragment: Fragment, fragments: Fragment[]): boolean {
  const { region } = fragment;
  return fragments.some((other) => {
    if (other === fragment) return false;
    const offset = getRegionOffset(region, getStartPoint(other.region));
    return (
      Math.abs(offset.x + region.width / 2) <= MAX_COLUMN_OFFSET * region.height &&
      Math.abs(offset.y) <= MAX_COLUMN_SPACING * region.height &&
      !ONLY_FIELDS.test(getText(other))
    );
  });
}

/** The widest gap that the two texts can span when `nextText` is not part of a column. */
function getMaxGap(lineText: string, nextText: string): number {
  if (ONLY_FIELDS.test(nextText)) return MAX_FIELD_GAP;
  // A short Chinese heading is often spaced out, as in "通  知".
  const isSpacedHeading = ONE_HAN_CHARACTER.test(lineText) && ONE_HAN_CHARACTER.test(nextText);
  return isSpacedHeading || ENDS_WITH_COMMA.test(lineText) ? MAX_MARK_GAP : MAX_WORD_GAP;
}

function canJoin(line: Fragment, next: Fragment, gap: number, fragments: Fragment[]): boolean {
  const lineText = getText(line);
  const nextText = getText(next);
  if (next.hasLeadingDivider || LEADING_MARK.test(nextText)) return false;
  if (ONLY_MARK.test(lineText)) return gap <= MAX_MARK_GAP;
  if (gap <= MAX_SPACE_GAP) return true;
  return gap <= getMaxGap(lineText, nextText) && !isInColumn(next, fragments);
}

/** Returns the gap in line heights, or Infinity when `next` is not to the right of `line`. */
function measureGap(line: Fragment, next: Fragment): number {
  if (!isVerticallyNear(line.region, next.region)) return Infinity;
  const height = Math.max(line.region.height, next.region.height);
  const gap = getGap(line.region, next.region);
  const isOnLine = Math.abs(gap.y) <= MAX_VERTICAL_OFFSET * height && gap.x > -height;
  return isOnLine ? gap.x / height : Infinity;
}

function appendFragment(line: Fragment, next: Fragment): Fragment {
  const frame = line.region.width >= next.region.width ? line.region : next.region;
  const bounds = uniteBounds([line, next].map(({ region }) => getRelativeBounds(frame, region)));
  const [firstWord, ...otherWords] = next.words;
  return {
    ...line,
    words: [...line.words, { ...firstWord, hasLeadingSpace: true }, ...otherWords],
    region: getRelativeRegion(frame, bounds),
  };
}

export function joinFragments(fragments: Fragment[]): Fragment[] {
  const lines: Fragment[] = [];
  const sorted = [...fragments].sort((a, b) => a.region.center.x - b.region.center.x);
  for (const next of sorted) {
    const gaps = lines.map((line) => measureGap(line, next));
    const gap = Math.min(...gaps);
    const index = gaps.indexOf(gap);
    if (gap <= MAX_FIELD_GAP && canJoin(lines[index], next, gap, fragments)) {
      lines[index] = appendFragment(lines[index], next);
    } else {
      lines.push(next);
    }
  }
  return lines;
}
