/** Turns the reading of a segment into words with positions in the image. */
import { getHeight, type Bounds } from "./bounds";
import { correctLookalikes } from "./correctLookalikes";
import { getMeanProbability, type DecodedCharacter } from "./decodeSteps";
import type { Mark } from "./detectMark";
import { getImageRegion, type LineStrip } from "./lineStrip";
import { readBracketMark } from "./readBracketMark";
import type { SegmentReading } from "./readSegment";
import type { Segment } from "./segmentStrip";
import { splitWords, type Word } from "./splitWords";
import type { TextRegion } from "./textRegion";

export interface PlacedWord extends Pick<Word, "text" | "confidence" | "hasLeadingSpace"> {
  region: TextRegion;
}

/** A line, or the part of one that lies between two wide gaps. */
export interface Fragment extends Pick<Segment, "contrast" | "hasLeadingDivider"> {
  words: PlacedWord[];
  region: TextRegion;
  /** The mean probability of the characters. */
  confidence: number;
}

/** How far ink reaches from the baseline, in font sizes. The first matching row applies. */
const ASCENTS: [RegExp, number][] = [
  [/[\u3400-\u9fff]/, 0.83],
  [/[^acegm-su-z.,:;+=-]/, 0.74],
  [/./, 0.54],
];
const DESCENTS: [RegExp, number][] = [
  [/[gjpqy]/, 0.21],
  [/[@()[\],;]/, 0.16],
  [/[\u3400-\u9fff]/, 0.1],
  [/./, 0.01],
];
const LINE_ASCENT = 0.85;
const LINE_DESCENT = 0.2;

/** Measures the font from the ink, so that "ace" and "Typing" in one font get the same height. */
function measureFont(text: string, inkBounds: Bounds): { size: number; baseline: number } {
  const [ascent, descent] = [ASCENTS, DESCENTS].map(
    (rows) => rows.find(([pattern]) => pattern.test(text))?.[1] ?? 0,
  );
  const size = getHeight(inkBounds) / (ascent + descent);
  return { size, baseline: inkBounds.bottom - descent * size };
}

function createMarkWord({ text, confidence, bounds }: Mark): Word {
  return { text, confidence, hasLeadingSpace: false, left: bounds.left, right: bounds.right };
}

function createWords(segment: Segment, characters: DecodedCharacter[], fontSize: number): Word[] {
  const bracketMark = readBracketMark(characters, segment.glyphs);
  const marks = [segment.mark, bracketMark].filter((mark) => mark !== undefined);
  const markRight = bracketMark?.bounds.right ?? -Infinity;
  const glyphs = segment.glyphs.filter(({ left }) => left >= markRight);
  const textLeft = (markRight + (glyphs[0]?.left ?? Infinity)) / 2;
  const textWords = splitWords(
    characters.filter(({ x }) => x >= textLeft),
    glyphs,
    fontSize,
  );
  return [...marks.map(createMarkWord), ...textWords].map((word, index) => ({
    ...word,
    text: correctLookalikes(word.text, word.confidence),
    hasLeadingSpace: word.hasLeadingSpace || (index > 0 && index <= marks.length),
  }));
}

/** `characters` must not be empty. */
export function createFragment(
  strip: LineStrip,
  { segment, characters }: SegmentReading,
): Fragment {
  const { inkBounds, contrast, hasLeadingDivider } = segment;
  const font = measureFont(characters.map(({ text }) => text).join(""), inkBounds);
  const words = createWords(segment, characters, font.size);
  const top = font.baseline - LINE_ASCENT * font.size;
  const bottom = font.baseline + LINE_DESCENT * font.size;
  return {
    words: words.map(({ left, right, ...word }) => ({
      ...word,
      region: getImageRegion(strip, { left, right, top, bottom }),
    })),
    region: getImageRegion(strip, { left: words[0].left, right: inkBounds.right, top, bottom }),
    confidence: getMeanProbability(characters),
    contrast,
    hasLeadingDivider,
  };
}
