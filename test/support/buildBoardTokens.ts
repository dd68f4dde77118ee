import { isChineseCharacter } from "../../src/board/tokenText";
import type { Point, Size, Token } from "../../src/types";
import { buildTokens } from "./buildRecords";

/** Positions and sizes are in multiples of the usual font size. `y` is the centre of the line. */
export interface PlacedLine extends Point {
  text: string;
  fontSize: number;
}

interface PlacementOptions extends Partial<Point> {
  fontSize?: number;
  /** The distance between consecutive lines. */
  pitch?: number;
}

/** Where a camera shows a point of the board, and how much it magnifies it. */
export type Projection = (point: Point) => Point & { scale: number };

export const BOARD_SIZE: Size = { width: 80, height: 60 };
export const LIST_PITCH = 1.8;
export const WRAP_PITCH = 1.2;

const CARD_GAP = 3.5;
const LETTER_WIDTH = 0.5;

export function placeLines(texts: string[], options: PlacementOptions = {}): PlacedLine[] {
  const { x = 2, y = 8, fontSize = 1, pitch = LIST_PITCH } = options;
  return texts.map((text, index) => ({ text, x, y: y + index * pitch, fontSize }));
}

/** Places cards or paragraphs one under the other. "|" marks where their text wraps. */
export function placeBlocks(
  texts: string[],
  {
    gap = CARD_GAP,
    pitch = WRAP_PITCH,
    y = 8,
    ...options
  }: PlacementOptions & { gap?: number } = {},
): PlacedLine[] {
  let blockY = y;
  return texts.flatMap((text) => {
    const lines = placeLines(text.split("|"), { ...options, y: blockY, pitch });
    blockY += (lines.length - 1) * pitch + gap;
    return lines;
  });
}

export function placeRow(
  texts: string[],
  spacing: number,
  options: PlacementOptions = {},
): PlacedLine[] {
  const { x = 2, y = 5 } = options;
  return texts.flatMap((text, index) =>
    placeLines([text], { ...options, x: x + index * spacing, y }),
  );
}

function measureText(text: string, fontSize: number): number {
  const chineseCount = Array.from(text).filter(isChineseCharacter).length;
  return (chineseCount + (text.length - chineseCount) * LETTER_WIDTH) * fontSize;
}

/** One token a word. `lines` must be in reading order. */
export function buildBoardTokens(
  lines: PlacedLine[],
  project: Projection = (point) => ({ ...point, scale: 1 }),
): Token[] {
  return lines.flatMap(({ text, x, y, fontSize }, lineIndex) =>
    [...text.matchAll(/\[ \]|\S+/g)].map(({ 0: word, index }, wordIndex) => {
      const width = measureText(word, fontSize);
      const center = project({ x: x + measureText(text.slice(0, index), fontSize) + width / 2, y });
      const w = (width * center.scale) / BOARD_SIZE.width;
      const h = (fontSize * center.scale) / BOARD_SIZE.height;
      return {
        ...buildTokens("capture", [word])[0],
        id: `${lineIndex}-${wordIndex}`,
        box: {
          x: center.x / BOARD_SIZE.width - w / 2,
          y: center.y / BOARD_SIZE.height - h / 2,
          w,
          h,
        },
        lineIndex,
        hasLeadingSpace: wordIndex > 0,
      };
    }),
  );
}
