import type { Box, Size } from "../../types";

/** Width over height of the frame that shows the image. */
export const FRAME_ASPECT_RATIO = 4 / 3;
/** At this many token heights per frame, text in the narrowest frame is about 20 points high. */
const FRAME_HEIGHT_IN_TOKENS = 12;
/** The frame is at least this multiple of the item's size, which leaves a margin around it. */
const MARGIN_FACTOR = 1.15;

/** Centres `length` on `center` without passing an image edge. A shorter image is centred. */
function getStart(center: number, length: number): number {
  return length >= 1 ? (1 - length) / 2 : Math.min(Math.max(center - length / 2, 0), 1 - length);
}

function createViewport(heightPx: number, centerX: number, centerY: number, imageSize: Size): Box {
  const w = (heightPx * FRAME_ASPECT_RATIO) / imageSize.width;
  const h = heightPx / imageSize.height;
  return { x: getStart(centerX, w), y: getStart(centerY, h), w, h };
}

function getEnclosingHeightPx(widthPx: number, heightPx: number): number {
  return Math.max(heightPx, widthPx / FRAME_ASPECT_RATIO);
}

/** Returns the smallest viewport that holds the whole image. It is normalized to the image. */
export function getFullViewport(imageSize: Size): Box {
  const heightPx = getEnclosingHeightPx(imageSize.width, imageSize.height);
  return createViewport(heightPx, 0.5, 0.5, imageSize);
}

/** Returns a viewport that holds all `boxes` at a legible size, with their surroundings. */
export function getZoomedViewport(boxes: Box[], imageSize: Size): Box {
  const left = Math.min(...boxes.map((box) => box.x));
  const top = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.w));
  const bottom = Math.max(...boxes.map((box) => box.y + box.h));
  const tokenHeightPx = Math.max(...boxes.map((box) => box.h)) * imageSize.height;

  const itemHeightPx = getEnclosingHeightPx(
    (right - left) * imageSize.width,
    (bottom - top) * imageSize.height,
  );
  const heightPx = Math.min(
    Math.max(itemHeightPx * MARGIN_FACTOR, tokenHeightPx * FRAME_HEIGHT_IN_TOKENS),
    getEnclosingHeightPx(imageSize.width, imageSize.height),
  );
  return createViewport(heightPx, (left + right) / 2, (top + bottom) / 2, imageSize);
}
