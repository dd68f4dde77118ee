"worklet";

// Finds where a photo has writing, without reading it: clusters of short, thin strokes that run in
// both orientations on a plain background.

import type { Point } from "../../types";
import { getPercentileLevel, type GrayImage } from "../grayImage";
import type { EdgeMap } from "./findEdges";
import type { Segment } from "./findSegments";
import { getPixelCenter } from "./pixelIndex";

export type Ink = "dark" | "light";

/** Points on the edges of strokes. */
export interface Writing {
  certain: Point[];
  /** Also has print so small that its letters merge, and with it some foliage. */
  possible: Point[];
}

const MAX_STROKE_WIDTH_PX = 6;
/** How much a stroke differs from its background, as a fraction of the brighter of the two. */
const MIN_STROKE_CONTRAST = 0.1;
/** The fraction of that difference by which the backgrounds on its two sides may differ. */
const MAX_BACKGROUND_DIFFERENCE = 0.35;
/** Below this fraction of the photo's bright level, strokes are sensor noise or wood grain. */
const MIN_BRIGHTNESS_RATIO = 0.4;
const CELL_SIDE_PX = 12;
/** The stroke pixels that a cell of certain writing has in each of the two orientations. */
const CERTAIN_CELL_STROKE_COUNT = 3;
/** About one short word. A wall socket or a marker on the tray has fewer. */
const MIN_CLUSTER_STROKE_COUNT = 70;
/** The slats of blinds run in one orientation. Even merged letters have this many in the other. */
const MIN_CROSS_STROKE_FRACTION = 0.1;
/** Rules and frames beside text give fewer segment pixels for each stroke pixel. */
const MAX_SEGMENT_TO_STROKE_RATIO = 3.5;
/** Each outline is tested against every point, so only one stroke pixel in this many is kept. */
const SAMPLE_INTERVAL = 4;

interface Cell {
  points: Point[];
  verticalCount: number;
  /** The edge pixels on straight segments, which are not strokes. */
  segmentPixelCount: number;
}

/** Walks across the edge at an index, and checks that the background resumes after a stroke. */
function createStrokeTest(luminance: GrayImage, edges: EdgeMap, ink: Ink) {
  const { width, data } = luminance;
  const inkSign = ink === "light" ? 1 : -1;
  const minBrightLevel = MIN_BRIGHTNESS_RATIO * getPercentileLevel(data, 0.9);
  return (index: number): boolean => {
    const stepX = inkSign * edges.normalsX[index];
    const stepY = inkSign * edges.normalsY[index];
    const background = data[index - Math.round(2 * stepX) - Math.round(2 * stepY) * width];
    let contrast = 0;
    for (let distancePx = 0; distancePx <= MAX_STROKE_WIDTH_PX; distancePx++) {
      const step = Math.round(distancePx * stepX) + Math.round(distancePx * stepY) * width;
      const difference = inkSign * (data[index + step] - background);
      contrast = Math.max(contrast, difference);
      const brightLevel = ink === "light" ? background + contrast : background;
      if (
        contrast >= MIN_STROKE_CONTRAST * brightLevel &&
        Math.abs(difference) <= MAX_BACKGROUND_DIFFERENCE * contrast
      ) {
        return brightLevel >= minBrightLevel;
      }
    }
    return false;
  };
}

function createCell(): Cell {
  return { points: [], verticalCount: 0, segmentPixelCount: 0 };
}

/** `row × width + column` of the cell that holds the pixel at `index`. */
function getCellKey(index: number, width: number): number {
  const row = Math.floor(index / width / CELL_SIDE_PX);
  return row * width + Math.floor((index % width) / CELL_SIDE_PX);
}

function groupIntoCells(
  strokeIndices: number[],
  segmentIndices: number[],
  edges: EdgeMap,
): Map<number, Cell> {
  const cells = new Map<number, Cell>();
  for (const index of strokeIndices) {
    const key = getCellKey(index, edges.width);
    const cell = cells.get(key) ?? createCell();
    cell.points.push(getPixelCenter(index, edges.width));
    cell.verticalCount += Math.abs(edges.normalsX[index]) > Math.SQRT1_2 ? 1 : 0;
    cells.set(key, cell);
  }
  for (const index of segmentIndices) {
    const cell = cells.get(getCellKey(index, edges.width));
    if (cell) {
      cell.segmentPixelCount += 1;
    }
  }
  return cells;
}

/** Removes the cells connected to `seedKey` from `cells`, and returns them merged into one. */
function takeCluster(cells: Map<number, Cell>, seedKey: number, width: number): Cell {
  const cluster = createCell();
  const keys = [seedKey];
  for (const key of keys) {
    const cell = cells.get(key);
    if (cell) {
      cells.delete(key);
      cluster.points.push(...cell.points);
      cluster.verticalCount += cell.verticalCount;
      cluster.segmentPixelCount += cell.segmentPixelCount;
      keys.push(key - 1, key + 1, key - width, key + width);
    }
  }
  return cluster;
}

/** The stroke pixels in the less frequent of the two orientations. */
function countCrossStrokes({ points, verticalCount }: Cell): number {
  return Math.min(verticalCount, points.length - verticalCount);
}

/** Blinds and tiles leave a few strokes where their straight lines end or cross. */
function isStriped(cluster: Cell): boolean {
  return (
    countCrossStrokes(cluster) < MIN_CROSS_STROKE_FRACTION * cluster.points.length ||
    cluster.segmentPixelCount > MAX_SEGMENT_TO_STROKE_RATIO * cluster.points.length
  );
}

function findClusterPoints(allCells: Map<number, Cell>, minStrokeCount: number, width: number) {
  const cells = new Map(
    Array.from(allCells).filter(([, cell]) => countCrossStrokes(cell) >= minStrokeCount),
  );
  return Array.from(cells.keys())
    .map((key) => takeCluster(cells, key, width))
    .filter(({ points }) => points.length >= MIN_CLUSTER_STROKE_COUNT)
    .filter((cluster) => !isStriped(cluster))
    .flatMap(({ points }) => points.filter((_point, index) => index % SAMPLE_INTERVAL === 0));
}

export function findWriting(
  luminance: GrayImage,
  edges: EdgeMap,
  segments: Segment[],
  inks: Ink[],
): Writing {
  const isOnSegment = new Uint8Array(luminance.data.length);
  const segmentIndices = segments.flatMap((segment) => segment.indices);
  segmentIndices.forEach((index) => (isOnSegment[index] = 1));
  const curveIndices = edges.indices.filter((index) => !isOnSegment[index]);
  const cellsByInk = inks.map((ink) =>
    groupIntoCells(
      curveIndices.filter(createStrokeTest(luminance, edges, ink)),
      segmentIndices,
      edges,
    ),
  );
  const findPoints = (minStrokeCount: number) =>
    cellsByInk.flatMap((cells) => findClusterPoints(cells, minStrokeCount, edges.width));
  return {
    certain: findPoints(CERTAIN_CELL_STROKE_COUNT),
    possible: findPoints(0),
  };
}
