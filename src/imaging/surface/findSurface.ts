"worklet";

// Finds the writing surface in a small copy of a photo:
// edges -> straight segments -> lines -> scored outlines -> the outline that keeps all writing.

import type { Pixels, Quadrilateral, SurfaceDetection } from "../../types";
import { convertToGray, createGrayImage, type GrayImage } from "../grayImage";
import { FULL_FRAME, mapCorners, scaleCorners } from "../quadrilateral";
import { findEdges } from "./findEdges";
import { findLines } from "./findLines";
import { findOutlines } from "./findOutlines";
import { findSegments } from "./findSegments";
import { findWriting, type Ink } from "./findWriting";
import { isLightSurface } from "./isLightSurface";
import { interpolatePoints } from "./line";
import { getPixelIndex } from "./pixelIndex";
import { selectOutline } from "./selectOutline";

/** The long side of the copy. Every length in this directory is in its pixels. */
export const DETECTION_SIDE_PX = 400;

const INTERIOR_SAMPLE_SIDE = 64;

function isLightInside(luminance: GrayImage, corners: Quadrilateral): boolean {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const samples = createGrayImage({ width: INTERIOR_SAMPLE_SIDE, height: INTERIOR_SAMPLE_SIDE });
  // The samples stay a tenth away from each side, clear of the frame.
  const getFraction = (index: number) => 0.1 + (0.8 * index) / INTERIOR_SAMPLE_SIDE;
  for (let row = 0; row < samples.height; row++) {
    const start = interpolatePoints(topLeft, bottomLeft, getFraction(row));
    const end = interpolatePoints(topRight, bottomRight, getFraction(row));
    for (let column = 0; column < samples.width; column++) {
      const point = interpolatePoints(start, end, getFraction(column));
      samples.data[row * samples.width + column] = luminance.data[getPixelIndex(luminance, point)];
    }
  }
  return isLightSurface(samples);
}

export function findSurface(pixels: Pixels): SurfaceDetection {
  const luminance = convertToGray(pixels);
  const edges = findEdges(luminance);
  const segments = findSegments(edges);
  const outlines = findOutlines(findLines(segments, pixels), pixels);

  const isPhotoLight = isLightInside(luminance, scaleCorners(FULL_FRAME, pixels));
  const isBoardLight = outlines.length === 0 || isLightInside(luminance, outlines[0].corners);
  const inks: Ink[] = isPhotoLight && isBoardLight ? ["dark"] : ["dark", "light"];
  const writing = findWriting(luminance, edges, segments, inks);
  const corners = selectOutline(outlines, pixels, writing);
  if (!corners) {
    return { corners: FULL_FRAME, isLight: isPhotoLight };
  }
  return {
    corners: mapCorners(corners, ({ x, y }) => ({
      x: Math.min(1, Math.max(0, x / pixels.width)),
      y: Math.min(1, Math.max(0, y / pixels.height)),
    })),
    isLight: isLightInside(luminance, corners),
  };
}
