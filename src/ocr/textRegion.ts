import type { Point, Quadrilateral, Size } from "../types";

/** A rotated rectangle in image pixels. `width` runs along the text. */
export interface TextRegion extends Size {
  center: Point;
  /** Clockwise radians from the image's x axis to the direction of the text. */
  angle: number;
}

/** Converts an offset from the region's center, along and across its text, to an image point. */
export function getImagePoint({ center, angle }: TextRegion, offset: Point): Point {
  return {
    x: center.x + offset.x * Math.cos(angle) - offset.y * Math.sin(angle),
    y: center.y + offset.x * Math.sin(angle) + offset.y * Math.cos(angle),
  };
}

/** The inverse of `getImagePoint`. */
export function getRegionOffset({ center, angle }: TextRegion, point: Point): Point {
  const deltaX = point.x - center.x;
  const deltaY = point.y - center.y;
  return {
    x: deltaX * Math.cos(angle) + deltaY * Math.sin(angle),
    y: deltaY * Math.cos(angle) - deltaX * Math.sin(angle),
  };
}

export function getRegionCorners(region: TextRegion): Quadrilateral {
  const halfWidth = region.width / 2;
  const halfHeight = region.height / 2;
  return [
    getImagePoint(region, { x: -halfWidth, y: -halfHeight }),
    getImagePoint(region, { x: halfWidth, y: -halfHeight }),
    getImagePoint(region, { x: halfWidth, y: halfHeight }),
    getImagePoint(region, { x: -halfWidth, y: halfHeight }),
  ];
}
