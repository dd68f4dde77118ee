/** A strip is the straightened image of one detected line, with margins for what lies beside it. */
import type { Pixels } from "../types";
import { getHeight, getWidth, type Bounds } from "./bounds";
import type { ImageView } from "./imageView";
import {
  getRelativeBounds,
  getRelativeRegion,
  isVerticallyNear,
  type TextRegion,
} from "./textRegion";

/** Every line is resampled to this height, so the ink analysis works at one scale. */
export const BAND_HEIGHT_PX = 42;
// Margins are in line heights. They hold a bullet or a checkbox that was not detected.
const LEFT_MARGIN = 3;
const RIGHT_MARGIN = 0.8;
const VERTICAL_MARGIN = 0.375;
/** A longer line is compressed, which bounds the time and memory that it takes. */
const MAX_STRIP_WIDTH_PX = 3200;

export interface LineStrip {
  /** The part of the image that `pixels` shows. */
  region: TextRegion;
  pixels: Pixels;
  /** The detected line, in strip pixels. */
  band: Bounds;
}

/** Returns the extent of a strip around `line`, whose margins stop at the neighbouring lines. */
function getStripExtent(line: TextRegion, allLines: TextRegion[]): Bounds {
  const halfWidth = line.width / 2;
  let left = -halfWidth - LEFT_MARGIN * line.height;
  let right = halfWidth + RIGHT_MARGIN * line.height;
  for (const other of allLines) {
    if (other === line || !isVerticallyNear(line, other)) continue;
    const bounds = getRelativeBounds(line, other);
    if (bounds.top > 0 || bounds.bottom < 0) continue;
    if (bounds.left < -halfWidth) left = Math.max(left, Math.min(-halfWidth, bounds.right));
    if (bounds.right > halfWidth) right = Math.min(right, Math.max(halfWidth, bounds.left));
  }
  const halfHeight = (0.5 + VERTICAL_MARGIN) * line.height;
  return { left, right, top: -halfHeight, bottom: halfHeight };
}

export async function readLineStrip(
  view: ImageView,
  line: TextRegion,
  allLines: TextRegion[],
): Promise<LineStrip> {
  const extent = getStripExtent(line, allLines);
  const region = getRelativeRegion(line, extent);
  const scaleX = Math.min(BAND_HEIGHT_PX / line.height, MAX_STRIP_WIDTH_PX / region.width);
  const marginPx = Math.round(VERTICAL_MARGIN * BAND_HEIGHT_PX);
  const width = Math.max(1, Math.round(region.width * scaleX));
  const band = {
    left: Math.floor((-line.width / 2 - extent.left) * scaleX),
    right: Math.min(width, Math.ceil((line.width / 2 - extent.left) * scaleX)),
    top: marginPx,
    bottom: marginPx + BAND_HEIGHT_PX,
  };
  const pixels = await view.readPixels(region, { width, height: BAND_HEIGHT_PX + 2 * marginPx });
  return { region, pixels, band };
}

/** Converts `bounds` from strip pixels to a region of the image. */
export function getImageRegion({ region, pixels }: LineStrip, bounds: Bounds): TextRegion {
  const getX = (x: number) => (x / pixels.width - 0.5) * region.width;
  const getY = (y: number) => (y / pixels.height - 0.5) * region.height;
  return getRelativeRegion(region, {
    left: getX(bounds.left),
    right: getX(bounds.right),
    top: getY(bounds.top),
    bottom: getY(bounds.bottom),
  });
}

/** Copies the pixels inside `bounds`, which must be whole numbers within the strip. */
export function cropStrip({ pixels }: LineStrip, bounds: Bounds): Pixels {
  const width = getWidth(bounds);
  const height = getHeight(bounds);
  const data = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    const start = ((bounds.top + y) * pixels.width + bounds.left) * 4;
    data.set(pixels.data.subarray(start, start + width * 4), y * width * 4);
  }
  return { data, width, height };
}
