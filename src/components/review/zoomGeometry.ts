"worklet";

import type { Point, Size } from "../../types";
import { clamp } from "../capture/stageGeometry";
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
  const x = width / 2 - (rect.x + rect.width / 2) * zoom.scale;
  const y = height / 2 - (rect.y + rect.height / 2) * zoom.scale;
  return clampZoom({ scale: zoom.scale, x, y }, bounds);
}
