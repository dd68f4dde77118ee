"worklet";

import type { Quadrilateral, Size } from "../types";

/** A 3×3 matrix, row by row. */
export type Matrix = number[];

/** Below this deviation a shape is a parallelogram. Skia uses mipmaps only without perspective. */
const PARALLELOGRAM_TOLERANCE_PX = 0.01;

/** Heckbert's closed form of the projection from the unit square to `corners`. */
function getUnitSquareProjection(corners: Quadrilateral): Matrix {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const deviationX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
  const deviationY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
  const rightEdge = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottomEdge = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const determinant = rightEdge.x * bottomEdge.y - bottomEdge.x * rightEdge.y;
  const isParallelogram = Math.hypot(deviationX, deviationY) < PARALLELOGRAM_TOLERANCE_PX;
  const perspectiveX = isParallelogram
    ? 0
    : (deviationX * bottomEdge.y - bottomEdge.x * deviationY) / determinant;
  const perspectiveY = isParallelogram
    ? 0
    : (rightEdge.x * deviationY - deviationX * rightEdge.y) / determinant;
  return [
    topRight.x * (1 + perspectiveX) - topLeft.x,
    bottomLeft.x * (1 + perspectiveY) - topLeft.x,
    topLeft.x,
    topRight.y * (1 + perspectiveX) - topLeft.y,
    bottomLeft.y * (1 + perspectiveY) - topLeft.y,
    topLeft.y,
    perspectiveX,
    perspectiveY,
    1,
  ];
}

function invertMatrix(matrix: Matrix): Matrix {
  const getEntry = (row: number, column: number) => matrix[(row % 3) * 3 + (column % 3)];
  const getCofactor = (row: number, column: number) =>
    getEntry(row + 1, column + 1) * getEntry(row + 2, column + 2) -
    getEntry(row + 1, column + 2) * getEntry(row + 2, column + 1);
  const determinant =
    matrix[0] * getCofactor(0, 0) + matrix[1] * getCofactor(0, 1) + matrix[2] * getCofactor(0, 2);
  return matrix.map((_entry, index) => getCofactor(index % 3, Math.floor(index / 3)) / determinant);
}

/** The projection that maps `corners` onto the corners of a rectangle of `outputSize`. */
export function getRectifyingMatrix(corners: Quadrilateral, outputSize: Size): Matrix {
  const rowScales = [outputSize.width, outputSize.height, 1];
  return invertMatrix(getUnitSquareProjection(corners)).map(
    (entry, index) => entry * rowScales[Math.floor(index / 3)],
  );
}
