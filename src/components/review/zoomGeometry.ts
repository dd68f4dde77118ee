"worklet";

import { clamp } from "react-native-reanimated";

import type { Point, Size } from "../../types";
import { getStagePoint } from "../capture/stageGeometry";
import type { Rect } from "../capture/stageGeometry";

export const MAX_ZOOM_SCALE = 8;
export const IMAGE_MARGIN = 16;

/** Shows the unzoomed stage point `p` at `p * scale + (x, y)`. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomBounds {
  stageSize: Size;
  imageRect: Rect;
}

/** Centres an image that is shorter than the stage, and keeps a longer one covering it. */
function clampOffset(offset: number, start: number, length: number, stageLength: number): number {
  const minOffset = stageLength - IMAGE_MARGIN - start - length;
  const maxOffset = IMAGE_MARGIN - start;
  return minOffset > maxOffset ? (minOffset + maxOffset) / 2 : clamp(offset, minOffset, maxOffset);
}

export function clampZoom({ scale, x, y }: Zoom, { stageSize, imageRect }: ZoomBounds): Zoom {
  return {
    scale,
    x: clampOffset(x, imageRect.x * scale, imageRect.width * scale, stageSize.width),
    y: clampOffset(y, imageRect.y * scale, imageRect.height * scale, stageSize.height),
  };
}

export function getUnzoomedPoint(point: Point, zoom: Zoom): Point {
  return { x: (point.x - zoom.x) / zoom.scale, y: (point.y - zoom.y) / zoom.scale };
}

/** Multiplies the scale by `factor`, and keeps the content under `focus` in place. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, bounds: ZoomBounds): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const anchor = getUnzoomedPoint(focus, zoom);
  return clampZoom({ scale, x: focus.x - anchor.x * scale, y: focus.y - anchor.y * scale }, bounds);
}

/** Shows the unzoomed `point` as near to the centre of the stage as the image allows. */
function getCenteringZoom(scale: number, point: Point, bounds: ZoomBounds): Zoom {
  const { width, height } = bounds.stageSize;
  return clampZoom(
    { scale, x: width / 2 - point.x * scale, y: height / 2 - point.y * scale },
    bounds,
  );
}

/** Keeps the same part of the image in the centre when the stage changes size. */
export function resizeZoom(zoom: Zoom, previousBounds: ZoomBounds, bounds: ZoomBounds): Zoom {
  const { stageSize, imageRect } = previousBounds;
  const center = getUnzoomedPoint({ x: stageSize.width / 2, y: stageSize.height / 2 }, zoom);
  const imagePoint = {
    x: (center.x - imageRect.x) / imageRect.width,
    y: (center.y - imageRect.y) / imageRect.height,
  };
  return getCenteringZoom(zoom.scale, getStagePoint(imagePoint, bounds.imageRect), bounds);
}

/** Returns `zoom` when it shows all of the unzoomed `rect`, and otherwise centres `rect`. */
export function getRevealingZoom(zoom: Zoom, rect: Rect, bounds: ZoomBounds): Zoom {
  const { width, height } = bounds.stageSize;
  const topLeft = getUnzoomedPoint({ x: 0, y: 0 }, zoom);
  const bottomRight = getUnzoomedPoint({ x: width, y: height }, zoom);
  const isVisible =
    rect.x >= topLeft.x &&
    rect.y >= topLeft.y &&
    rect.x + rect.width <= bottomRight.x &&
    rect.y + rect.height <= bottomRight.y;
  if (isVisible) {
    return zoom;
  }
  const center = { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
  return getCenteringZoom(zoom.scale, center, bounds);
}
