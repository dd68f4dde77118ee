import { uniteBounds } from "./bounds";
import { isCheckbox } from "./detectMark";
import type { SegmentReading } from "./readSegment";

const MIN_CHARACTER_PROBABILITY = 0.9;
/** What the recognizer makes of a drawn box, empty or ticked. */
const BOX_READING = /[^A-Z\d\u3400-\u9fff]|[OVX口囗区]/;

/**
 * A character such as D or 餐 before a space can have the outline of a box. The recognizer
 * sees each checkbox together with its line, and a confident character in its place overrules it.
 */
export function confirmCheckbox({ segment, characters }: SegmentReading): SegmentReading {
  const { mark, glyphs, inkBounds } = segment;
  if (!mark || !isCheckbox(mark)) return { segment, characters };
  const textLeft = (mark.bounds.right + inkBounds.left) / 2;
  const isCharacter = characters.some(
    ({ x, text, probability }) =>
      x < textLeft && probability >= MIN_CHARACTER_PROBABILITY && !BOX_READING.test(text),
  );
  if (!isCharacter) return { segment, characters: characters.filter(({ x }) => x >= textLeft) };
  return {
    segment: {
      ...segment,
      mark: undefined,
      glyphs: [mark.glyph, ...glyphs],
      inkBounds: uniteBounds([mark.bounds, inkBounds]),
    },
    characters,
  };
}
