/** The breaks that the text explains show how this board spaces wrapped lines and items. */
import { getMedian } from "./getMedian";
import { MAX_WRAP_PITCH, type LineBreak } from "./lineBreak";

/** The pitches, in font sizes, below which a break is a wrap. */
export interface PitchLimits {
  /** For a break whose text reads as a wrap. */
  withTextCue: number;
  /** For a hanging indent, and for a text cue after a line that had room for more. */
  withWeakCue: number;
  withoutCue: number;
  /** For narrow text without a mark, whatever its cue. Zero unless the board consists of cards. */
  onCard: number;
}

/** Divides wrapped lines from list rows when no text on the board reads as a wrap. */
const DEFAULT_LIMIT = 1.42;
/** The same for cards, where the wide gaps between them show that closer lines are wrapped. */
const CARD_LIMIT = 1.8;
const MIN_CARD_GAP_FRACTION = 0.15;
/** More stacks than a board has columns: the cards are placed freely. */
const MIN_CARD_WALL_STACK_COUNT = 10;

/** Pitches that differ by this factor are different by design, not by an unsteady hand. */
const DISTINCT_RATIO = 1.2;
/** A smaller difference counts only together with other evidence. */
const NOTICEABLE_RATIO = 1.08;
/** A wrap that the text shows may be this much wider than the board's usual wrap. */
const TEXT_CUE_RATIO = 1.35;

function getMedianPitch(breaks: LineBreak[]): number | null {
  return breaks.length > 0 ? getMedian(breaks.map(({ pitch }) => pitch)) : null;
}

function hasCardSpacing(breaks: LineBreak[]): boolean {
  const cardGaps = breaks.filter(({ pitch, isNarrow }) => isNarrow && pitch > MAX_WRAP_PITCH);
  return cardGaps.length >= MIN_CARD_GAP_FRACTION * breaks.length;
}

function getLimitWithoutCue(breaks: LineBreak[], wrapPitch: number | null, itemPitch: number) {
  // In a list with one spacing, a single misleading cue must not join every line.
  const hasReference = itemPitch < Infinity || breaks.some(({ isInParagraph }) => isInParagraph);
  if (wrapPitch !== null && hasReference && itemPitch > wrapPitch * NOTICEABLE_RATIO) {
    return Math.min(wrapPitch * DISTINCT_RATIO, (wrapPitch + itemPitch) / 2);
  }
  return Math.min(hasCardSpacing(breaks) ? CARD_LIMIT : DEFAULT_LIMIT, itemPitch / DISTINCT_RATIO);
}

export function measurePitchLimits(breaksByStack: LineBreak[][]): PitchLimits {
  const breaks = breaksByStack.flat();
  const isCardBoard = hasCardSpacing(breaks) || breaksByStack.length >= MIN_CARD_WALL_STACK_COUNT;
  const wraps = breaks.filter(
    ({ textCue, pitch }) => textCue === "wrap" && pitch <= MAX_WRAP_PITCH,
  );
  const itemBreaks = breaks.filter(
    ({ textCue, pitch }) => textCue === "newItem" || pitch > MAX_WRAP_PITCH,
  );
  const wrapPitch = getMedianPitch(wraps);
  const itemPitch = getMedianPitch(itemBreaks) ?? Infinity;
  return {
    withTextCue: Math.min(MAX_WRAP_PITCH, (wrapPitch ?? 0) * TEXT_CUE_RATIO),
    withWeakCue: Math.min(MAX_WRAP_PITCH, itemPitch / NOTICEABLE_RATIO),
    onCard: isCardBoard ? DEFAULT_LIMIT : 0,
    withoutCue: Math.min(MAX_WRAP_PITCH, getLimitWithoutCue(breaks, wrapPitch, itemPitch)),
  };
}
