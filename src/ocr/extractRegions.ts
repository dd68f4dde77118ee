/**
 * Turns the detector's probability map into rotated rectangles. The detector marks a shrunken core
 * of each line, so a rectangle is fitted to each core and then expanded.
 */
import type { Point, Size } from "../types";
import { findComponents, findRuns, type Component } from "./findComponents";
import type { GrayMap } from "./inferenceModels";
import { getQuantile } from "./statistics";
import { getImagePoint, getRegionOffset, isLevel, type TextRegion } from "./textRegion";

const PIXEL_THRESHOLD = 0.3 * 255;
const MIN_MEAN_PROBABILITY = 0.5 * 255;
const MIN_CORE_AREA_PX = 4;
/** The ratio of the expansion to a core's area over its perimeter. */
const UNCLIP_RATIO = 2.1;
/** A shorter core has no reliable direction and takes that of the longer ones. */
const MIN_DIRECTED_ELONGATION = 2.5;

function getMeanProbability({ data, width }: GrayMap, core: Component): number {
  let sum = 0;
  for (const { y, left, right } of core.runs) {
    for (let index = y * width + left; index < y * width + right; index++) sum += data[index];
  }
  return sum / core.area;
}

/** Fits the rectangle that has the centroid and the second moments of `core`. */
function fitRectangle(core: Component, scale: Point): TextRegion {
  const sums = { x: 0, y: 0, xx: 0, yy: 0, xy: 0 };
  for (const run of core.runs) {
    const length = run.right - run.left;
    const x = ((run.left + run.right) / 2) * scale.x;
    const y = (run.y + 0.5) * scale.y;
    sums.x += length * x;
    sums.y += length * y;
    sums.xx += length * (x * x + (length * scale.x) ** 2 / 12);
    sums.yy += length * (y * y + scale.y ** 2 / 12);
    sums.xy += length * x * y;
  }
  const center = { x: sums.x / core.area, y: sums.y / core.area };
  const varianceX = sums.xx / core.area - center.x ** 2;
  const varianceY = sums.yy / core.area - center.y ** 2;
  const covariance = sums.xy / core.area - center.x * center.y;
  const meanVariance = (varianceX + varianceY) / 2;
  const spread = Math.hypot((varianceX - varianceY) / 2, covariance);
  return {
    center,
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    width: Math.sqrt(12 * (meanVariance + spread)),
    height: Math.sqrt(12 * (meanVariance - spread)),
  };
}

/** Returns the smallest rectangle at the angle of `frame` that holds every pixel of `core`. */
function encloseCore(core: Component, scale: Point, frame: TextRegion): TextRegion {
  const offsets = core.runs.flatMap(({ y, left, right }) =>
    [left, right].map((x) => getRegionOffset(frame, { x: x * scale.x, y: (y + 0.5) * scale.y })),
  );
  const left = Math.min(...offsets.map(({ x }) => x));
  const right = Math.max(...offsets.map(({ x }) => x));
  const width = Math.max(scale.x, right - left);
  return {
    center: getImagePoint(frame, { x: (left + right) / 2, y: 0 }),
    angle: frame.angle,
    width,
    height: (core.area * scale.x * scale.y) / width,
  };
}

function isDirected(rectangle: TextRegion): boolean {
  return rectangle.width >= MIN_DIRECTED_ELONGATION * rectangle.height;
}

/** The median direction of the long cores that are nearer to level than to vertical. */
function getTypicalAngle(rectangles: TextRegion[]): number {
  const angles = rectangles
    .filter(isDirected)
    .filter(isLevel)
    .map(({ angle }) => angle);
  return getQuantile(angles, 0.5);
}

function expandCore(core: TextRegion): TextRegion {
  const { width, height } = core;
  const expansion = (UNCLIP_RATIO * width * height) / (width + height);
  return { ...core, width: width + expansion, height: height + expansion };
}

/** Returns the text regions of `probabilityMap` in pixels of an image of `imageSize`. */
export function extractRegions(probabilityMap: GrayMap, imageSize: Size): TextRegion[] {
  const scale = {
    x: imageSize.width / probabilityMap.width,
    y: imageSize.height / probabilityMap.height,
  };
  const thresholds = new Int16Array(probabilityMap.width).fill(PIXEL_THRESHOLD);
  const cores = findComponents(findRuns(probabilityMap, thresholds))
    .filter((core) => core.area >= MIN_CORE_AREA_PX)
    .filter((core) => getMeanProbability(probabilityMap, core) >= MIN_MEAN_PROBABILITY);
  const rectangles = cores.map((core) => fitRectangle(core, scale));
  const typicalAngle = getTypicalAngle(rectangles);
  return rectangles.map((rectangle, index) => {
    const frame = isDirected(rectangle) ? rectangle : { ...rectangle, angle: typicalAngle };
    return expandCore(encloseCore(cores[index], scale, frame));
  });
}
