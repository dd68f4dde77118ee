"worklet";

import type { Point } from "../../types";

export interface Line {
  origin: Point;
  /** A unit vector. */
  direction: Point;
}

/** The sums that a least-squares fit needs. Those of two point sets add up. */
export interface Moments {
  count: number;
  x: number;
  y: number;
  xx: number;
  xy: number;
  yy: number;
}

export function getMoments(points: Point[]): Moments {
  const moments = { count: points.length, x: 0, y: 0, xx: 0, xy: 0, yy: 0 };
  for (const { x, y } of points) {
    moments.x += x;
    moments.y += y;
    moments.xx += x * x;
    moments.xy += x * y;
    moments.yy += y * y;
  }
  return moments;
}

export function addMoments(first: Moments, second: Moments): Moments {
  return {
    count: first.count + second.count,
    x: first.x + second.x,
    y: first.y + second.y,
    xx: first.xx + second.xx,
    xy: first.xy + second.xy,
    yy: first.yy + second.yy,
  };
}

/** The least-squares line. It points right if it is mostly horizontal, and otherwise down. */
export function fitLine(moments: Moments): Line {
  const origin = { x: moments.x / moments.count, y: moments.y / moments.count };
  const varianceX = moments.xx / moments.count - origin.x ** 2;
  const varianceY = moments.yy / moments.count - origin.y ** 2;
  const covariance = moments.xy / moments.count - origin.x * origin.y;
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  const sign = angle < -Math.PI / 4 ? -1 : 1;
  return { origin, direction: { x: sign * Math.cos(angle), y: sign * Math.sin(angle) } };
}

export function isHorizontal(line: Line): boolean {
  return Math.abs(line.direction.x) >= Math.abs(line.direction.y);
}

/** The signed distance from the origin of `line` to the projection of `point`. */
export function getPosition(line: Line, point: Point): number {
  const { origin, direction } = line;
  return (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y;
}

/** The signed distance from `line` to `point`: positive on the right when looking along it. */
export function getOffset(line: Line, point: Point): number {
  const { origin, direction } = line;
  return (point.y - origin.y) * direction.x - (point.x - origin.x) * direction.y;
}

/** The inverse of `getPosition` and `getOffset`. */
export function getLinePoint(line: Line, position: number, offset: number): Point {
  const { origin, direction } = line;
  return {
    x: origin.x + position * direction.x - offset * direction.y,
    y: origin.y + position * direction.y + offset * direction.x,
  };
}

/** The coordinates are not finite if the lines are parallel. */
export function intersectLines(first: Line, second: Line): Point {
  const sine = first.direction.x * second.direction.y - first.direction.y * second.direction.x;
  return getLinePoint(second, -getOffset(first, second.origin) / sine, 0);
}

export function connectPoints(start: Point, end: Point): Line {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  return { origin: start, direction: { x: Math.cos(angle), y: Math.sin(angle) } };
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}
