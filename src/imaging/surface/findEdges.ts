"worklet";

// Edges one pixel wide: Sobel gradients, thinned by non-maximum suppression.

import type { Size } from "../../types";
import type { GrayImage } from "../grayImage";

export interface EdgeMap extends Size {
  /** The index of each edge pixel, row by row. */
  indices: number[];
  /** The unit gradient at an edge pixel, which points to its brighter side. Zero elsewhere. */
  normalsX: Float32Array;
  normalsY: Float32Array;
}

/** Sobel gives 4 for a step of one level. A white board may differ from its wall by only three. */
const MIN_GRADIENT = 10;
/** sin 22.5°: a smaller normal component selects no step along its axis. */
const MIN_STEP_COMPONENT = 0.38;

/** Returns the gradients of at least `MIN_GRADIENT`, and the indices of their pixels. */
function getGradients(luminance: GrayImage) {
  const { width, height, data } = luminance;
  const gradientsX = new Float32Array(data.length);
  const gradientsY = new Float32Array(data.length);
  const magnitudes = new Float32Array(data.length);
  const indices: number[] = [];
  const minSquaredMagnitude = MIN_GRADIENT * MIN_GRADIENT;
  for (let y = 1; y < height - 1; y++) {
    const rowEnd = (y + 1) * width - 1;
    for (let index = y * width + 1; index < rowEnd; index++) {
      const falling = data[index + width + 1] - data[index - width - 1];
      const rising = data[index - width + 1] - data[index + width - 1];
      const gradientX = falling + rising + 2 * (data[index + 1] - data[index - 1]);
      const gradientY = falling - rising + 2 * (data[index + width] - data[index - width]);
      const squaredMagnitude = gradientX * gradientX + gradientY * gradientY;
      if (squaredMagnitude >= minSquaredMagnitude) {
        gradientsX[index] = gradientX;
        gradientsY[index] = gradientY;
        magnitudes[index] = Math.sqrt(squaredMagnitude);
        indices.push(index);
      }
    }
  }
  return { gradientsX, gradientsY, magnitudes, indices };
}

function getStep(component: number): number {
  return Math.abs(component) < MIN_STEP_COMPONENT ? 0 : Math.sign(component);
}

export function findEdges(luminance: GrayImage): EdgeMap {
  const { width, height } = luminance;
  const { gradientsX, gradientsY, magnitudes, indices } = getGradients(luminance);
  const normalsX = new Float32Array(magnitudes.length);
  const normalsY = new Float32Array(magnitudes.length);
  const edgeIndices: number[] = [];
  for (const index of indices) {
    const magnitude = magnitudes[index];
    const normalX = gradientsX[index] / magnitude;
    const normalY = gradientsY[index] / magnitude;
    const step = getStep(normalX) + getStep(normalY) * width;
    if (magnitude > magnitudes[index + step] && magnitude >= magnitudes[index - step]) {
      edgeIndices.push(index);
      normalsX[index] = normalX;
      normalsY[index] = normalY;
    }
  }
  return { width, height, indices: edgeIndices, normalsX, normalsY };
}
