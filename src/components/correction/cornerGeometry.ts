"worklet";

import { clamp } from "react-native-reanimated";

import { mapCorners } from "../../imaging/quadrilateral";
import type { Point, Quadrilateral, Size } from "../../types";
import { getStagePoint } from "../capture/stageGeometry";
import type { Rect } from "../capture/stageGeometry";

export const MAGNIFIER_SIZE = 124;
/** On each axis, from the corner to the magnifier's centre: far enough to clear the finger. */
const MAGNIFIER_OFFSET = 96;

export function replaceCorner(corners: Quadrilateral, index: number, point: Point): Quadrilateral {
  return mapCorners(corners, (corner, cornerIndex) => (cornerIndex === index ? point : corner));
}

/** Moves a normalized corner by `offset` stage points, and keeps it inside the image. */
export function moveCorner(corner: Point, offset: Point, imageRect: Rect): Point {
  return {
    x: clamp(corner.x + offset.x / imageRect.width, 0, 1),
    y: clamp(corner.y + offset.y / imageRect.height, 0, 1),
  };
}

export function getOutlinePath(corners: Quadrilateral, imageRect: Rect): string {
  const coordinates = corners.map((corner) => {
    const { x, y } = getStagePoint(corner, imageRect);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${coordinates.join("L")}Z`;
}

/** Above the corner where there is room, and always towards the middle of the stage. */
export function getMagnifierCenter(cornerPoint: Point, stageSize: Size): Point {
  const radius = MAGNIFIER_SIZE / 2;
  const direction = cornerPoint.x < stageSize.width / 2 ? 1 : -1;
  return {
    x: clamp(cornerPoint.x + direction * MAGNIFIER_OFFSET, radius, stageSize.width - radius),
    y: clamp(cornerPoint.y - MAGNIFIER_OFFSET, radius, stageSize.height - radius),
  };
}
