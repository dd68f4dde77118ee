"worklet";

import type { Point, Quadrilateral, Rotation, Size } from "../types";
import { MAX_IMAGE_SIDE_PX } from "./limits";
import { limitSize } from "./size";

export type CornerValidity = "valid" | "crossed" | "tooSmall";

export const FULL_FRAME: Quadrilateral = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** Each corner must be this far, as a fraction of the short image side, from its neighbours' line. */
const MIN_CORNER_HEIGHT_RATIO = 0.02;

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Twice the signed area of a triangle: positive when its points run clockwise on screen. */
export function getTurn(first: Point, second: Point, third: Point): number {
  return (second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x);
}

/** Positive when `corners` run clockwise on screen. */
export function getSignedArea(corners: Quadrilateral): number {
  const [first, second, third, fourth] = corners;
  return (getTurn(first, second, third) + getTurn(first, third, fourth)) / 2;
}

export function mapCorners(
  corners: Quadrilateral,
  mapCorner: (corner: Point, index: number) => Point,
): Quadrilateral {
  return [
    mapCorner(corners[0], 0),
    mapCorner(corners[1], 1),
    mapCorner(corners[2], 2),
    mapCorner(corners[3], 3),
  ];
}

/** Converts normalized `corners` to pixels of an image of `imageSize`. */
export function scaleCorners(corners: Quadrilateral, imageSize: Size): Quadrilateral {
  return mapCorners(corners, ({ x, y }) => ({ x: x * imageSize.width, y: y * imageSize.height }));
}

/** Checks that normalized `corners` form a convex shape that is neither tiny nor collinear. */
export function validateCorners(corners: Quadrilateral, imageSize: Size): CornerValidity {
  const points = scaleCorners(corners, imageSize);
  const cornerHeights = points.map((corner, index) => {
    const previous = points[(index + 3) % 4];
    const next = points[(index + 1) % 4];
    return getTurn(previous, corner, next) / Math.max(1, getDistance(previous, next));
  });
  const roundingErrorPx = 1e-6;
  const hasClockwiseTurn = cornerHeights.some((height) => height > roundingErrorPx);
  const hasAnticlockwiseTurn = cornerHeights.some((height) => height < -roundingErrorPx);
  if (hasClockwiseTurn && hasAnticlockwiseTurn) {
    return "crossed";
  }
  const minHeightPx = MIN_CORNER_HEIGHT_RATIO * Math.min(imageSize.width, imageSize.height);
  return cornerHeights.every((height) => Math.abs(height) >= minHeightPx) ? "valid" : "tooSmall";
}

/** Relabels `corners` so that a warp turns its output clockwise by `rotation`. */
export function rotateCorners(corners: Quadrilateral, rotation: Rotation): Quadrilateral {
  return mapCorners(corners, (_corner, index) => corners[(index + 4 - rotation / 90) % 4]);
}

/** Orders convex `corners` clockwise from the top left, whichever handle the user put where. */
export function sortCorners(corners: Quadrilateral): Quadrilateral {
  const clockwise =
    getSignedArea(corners) < 0
      ? mapCorners(corners, (_corner, index) => corners[3 - index])
      : corners;
  // The top edge is the one that, with the reversed bottom edge, points most nearly to the right.
  const rightwardCosines = clockwise.map((corner, index) => {
    const [next, opposite, previous] = [1, 2, 3].map((step) => clockwise[(index + step) % 4]);
    const x = next.x - corner.x + opposite.x - previous.x;
    const y = next.y - corner.y + opposite.y - previous.y;
    return Math.cos(Math.atan2(y, x));
  });
  const topLeftIndex = rightwardCosines.indexOf(Math.max(...rightwardCosines));
  return mapCorners(clockwise, (_corner, index) => clockwise[(topLeftIndex + index) % 4]);
}

/** The pixels of the photo that become the corrected image's top left, top right, and so on. */
export function getSourceCorners(
  corners: Quadrilateral,
  imageSize: Size,
  rotation: Rotation,
): Quadrilateral {
  return rotateCorners(sortCorners(scaleCorners(corners, imageSize)), rotation);
}

/** The average of the opposite edge lengths of normalized `corners`, capped on the long side. */
export function getCorrectedSize(
  corners: Quadrilateral,
  imageSize: Size,
  rotation: Rotation = 0,
): Size {
  const [topLeft, topRight, bottomRight, bottomLeft] = getSourceCorners(
    corners,
    imageSize,
    rotation,
  );
  const width = (getDistance(topLeft, topRight) + getDistance(bottomLeft, bottomRight)) / 2;
  const height = (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2;
  return limitSize({ width, height }, MAX_IMAGE_SIDE_PX);
}
