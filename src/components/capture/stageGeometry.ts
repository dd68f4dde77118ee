"worklet";

import type { Box, Point, Size } from "../../types";

/** A rectangle in the points of a view. */
export type Rect = Point & Size;

/** The largest centred rectangle of `contentSize`'s shape that leaves `margin` on each side. */
export function getFittedRect(contentSize: Size, stageSize: Size, margin: number): Rect {
  const scale = Math.min(
    Math.max(1, stageSize.width - 2 * margin) / contentSize.width,
    Math.max(1, stageSize.height - 2 * margin) / contentSize.height,
  );
  const width = contentSize.width * scale;
  const height = contentSize.height * scale;
  return { x: (stageSize.width - width) / 2, y: (stageSize.height - height) / 2, width, height };
}

/** Converts a point that is normalized to the image into stage points. */
export function getStagePoint({ x, y }: Point, imageRect: Rect): Point {
  return { x: imageRect.x + x * imageRect.width, y: imageRect.y + y * imageRect.height };
}

export function getStageRect(box: Box, imageRect: Rect): Rect {
  const { x, y } = getStagePoint(box, imageRect);
  return { x, y, width: box.w * imageRect.width, height: box.h * imageRect.height };
}

export function getRectStyle({ x, y, width, height }: Rect) {
  return { position: "absolute", left: x, top: y, width, height } as const;
}
