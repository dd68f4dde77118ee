"worklet";

import type { Point, Size } from "../../types";

export function getPixelCenter(index: number, width: number): Point {
  return { x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5 };
}

/** The index of the pixel nearest to `point`, which may lie outside the image. */
export function getPixelIndex(size: Size, point: Point): number {
  const x = Math.min(size.width - 1, Math.max(0, Math.floor(point.x)));
  const y = Math.min(size.height - 1, Math.max(0, Math.floor(point.y)));
  return y * size.width + x;
}
