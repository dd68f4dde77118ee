"worklet";

// Groups adjacent edge pixels of one direction into straight segments. Letters give only short
// groups, so dropping those leaves the edges of objects and drawn lines.

import type { Point } from "../../types";
import type { EdgeMap } from "./findEdges";
import { fitLine, getLinePoint, getMoments, getPosition, type Moments } from "./line";
import { getPixelCenter } from "./pixelIndex";

export interface Segment {
  /** The indices of its pixels in the edge map. */
  indices: number[];
  moments: Moments;
  start: Point;
  end: Point;
}

const MIN_SEGMENT_PIXEL_COUNT = 12;
const MIN_NORMAL_COSINE = Math.cos(Math.PI / 8);
const MAX_DEVIATION_PX = 1.5;

/** Collects the pixels that continue the edge at `seedIndex`, and marks them in `isVisited`. */
function growGroup(edges: EdgeMap, seedIndex: number, isVisited: Uint8Array): number[] {
  const { width, normalsX, normalsY } = edges;
  const neighborSteps = [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];
  const indices = [seedIndex];
  const sums = { x: 0, y: 0, normalX: 0, normalY: 0 };
  isVisited[seedIndex] = 1;
  for (let count = 1; count <= indices.length; count++) {
    const index = indices[count - 1];
    sums.x += index % width;
    sums.y += Math.floor(index / width);
    sums.normalX += normalsX[index];
    sums.normalY += normalsY[index];
    const normalLength = Math.hypot(sums.normalX, sums.normalY);
    const normalX = sums.normalX / normalLength;
    const normalY = sums.normalY / normalLength;
    for (let stepIndex = 0; stepIndex < neighborSteps.length; stepIndex++) {
      const neighbor = index + neighborSteps[stepIndex];
      const cosine = normalsX[neighbor] * normalX + normalsY[neighbor] * normalY;
      if (cosine < MIN_NORMAL_COSINE || isVisited[neighbor]) {
        continue;
      }
      const deviationPx =
        ((neighbor % width) - sums.x / count) * normalX +
        (Math.floor(neighbor / width) - sums.y / count) * normalY;
      if (Math.abs(deviationPx) <= MAX_DEVIATION_PX) {
        isVisited[neighbor] = 1;
        indices.push(neighbor);
      }
    }
  }
  return indices;
}

function createSegment(indices: number[], width: number): Segment {
  const points = indices.map((index) => getPixelCenter(index, width));
  const moments = getMoments(points);
  const line = fitLine(moments);
  const positions = points.map((point) => getPosition(line, point));
  const start = getLinePoint(line, Math.min(...positions), 0);
  const end = getLinePoint(line, Math.max(...positions), 0);
  return { indices, moments, start, end };
}

/** Returns the segments, longest first. */
export function findSegments(edges: EdgeMap): Segment[] {
  const isVisited = new Uint8Array(edges.width * edges.height);
  const segments: Segment[] = [];
  for (const seedIndex of edges.indices) {
    const indices = isVisited[seedIndex] ? [] : growGroup(edges, seedIndex, isVisited);
    if (indices.length >= MIN_SEGMENT_PIXEL_COUNT) {
      segments.push(createSegment(indices, edges.width));
    }
  }
  return segments.sort((first, second) => second.indices.length - first.indices.length);
}
