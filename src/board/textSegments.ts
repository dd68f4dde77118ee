export interface TextSegment {
  text: string;
  /** The UTF-16 index at which the segment starts. */
  offset: number;
}

/** One Han character with its closing punctuation, or a run of other visible characters. */
const SEGMENT_PATTERN = /[\u3400-\u9fff][，。、；：！？）”]*|[^\s\u3400-\u9fff]+/g;

/** Returns the parts of `text` before which it can be split. */
export function getTextSegments(text: string): TextSegment[] {
  return Array.from(text.matchAll(SEGMENT_PATTERN), (match) => ({
    text: match[0],
    offset: match.index,
  }));
}
