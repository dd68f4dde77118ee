import type { Point, Quadrilateral, Size } from "../types";
import { getCenterX, getCenterY, getHeight, getWidth, uniteBounds, type Bounds } from "./bounds";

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

export function isLevel(region: TextRegion): boolean {
  return Math.abs(region.angle) < Math.PI / 4;
}

function enclosePoints(points: readonly Point[]): Bounds {
  return uniteBounds(points.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })));
}

/** The axis-aligned bounds of `region` in the image. */
export function getImageBounds(region: TextRegion): Bounds {
  return enclosePoints(getRegionCorners(region));
}

/** The bounds of `region` as offsets from the center of `frame`, along and across its text. */
export function getRelativeBounds(frame: TextRegion, region: TextRegion): Bounds {
  return enclosePoints(getRegionCorners(region).map((corner) => getRegionOffset(frame, corner)));
}

/** The inverse of `getRelativeBounds`. */
export function getRelativeRegion(frame: TextRegion, bounds: Bounds): TextRegion {
  return {
    center: getImagePoint(frame, { x: getCenterX(bounds), y: getCenterY(bounds) }),
    angle: frame.angle,
    width: getWidth(bounds),
    height: getHeight(bounds),
  };
}

/** The midpoint of the edge where the text of `region` starts. */
export function getStartPoint(region: TextRegion): Point {
  return getImagePoint(region, { x: -region.width / 2, y: 0 });
}

/** The midpoint of the edge where the text of `region` ends. */
export function getEndPoint(region: TextRegion): Point {
  return getImagePoint(region, { x: region.width / 2, y: 0 });
}

/** The gap from the end of `first` to the start of `second`, along and across the longer one. */
export function getGap(first: TextRegion, second: TextRegion): Point {
  const frame = first.width >= second.width ? first : second;
  const end = getRegionOffset(frame, getEndPoint(first));
  const start = getRegionOffset(frame, getStartPoint(second));
  return { x: start.x - end.x, y: start.y - end.y };
}

/** A cheap test that rules out most pairs of regions before an exact one. */
export function isVerticallyNear(first: TextRegion, second: TextRegion): boolean {
  const slope = Math.abs(first.angle) + Math.abs(second.angle);
  const drift = slope * Math.abs(first.center.x - second.center.x);
  return Math.abs(first.center.y - second.center.y) < (first.height + second.height) / 2 + drift;
}
