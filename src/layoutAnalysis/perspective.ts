/**
 * Removes the rotation and sideways perspective that remain when the board's corners are unknown.
 * Lines that are parallel on the board meet in one point of the photo, so their slope is a linear
 * function of their height. Fitting that function gives a projection that makes them level.
 */
import { clampValue, getSum } from "../ocr/statistics";
import { getMedian } from "./getMedian";
import type { Point } from "../types";

/** The centres of the first and last token of a line. */
export interface LineAxis {
  start: Point;
  end: Point;
  fontSize: number;
}

export interface Perspective {
  origin: Point;
  /** The slope of the line through `origin`. */
  slope: number;
  /** The change of slope for each pixel below `origin`. */
  convergence: number;
}

interface SlopeSample extends Point {
  slope: number;
  weight: number;
}

/** Steeper lines are labels or drawings, and say nothing about the camera. */
const MAX_SLOPE = 0.5;
/** Longer lines weigh more, up to this length in font sizes. */
const MAX_WEIGHTED_LENGTH = 12;
/** The weight of the assumption that the image is level: that of one line of 3 font sizes. */
const LEVEL_PRIOR_WEIGHT = 9;
/** The weight of the assumption that lines are parallel, for each squared font size of height. */
const PARALLEL_PRIOR_WEIGHT = 300;
/** Bounds the change of scale across the image, which keeps the projection finite. */
const MAX_SCALE_CHANGE = 0.5;

function createSample({ start, end, fontSize }: LineAxis): SlopeSample {
  const length = end.x - start.x;
  return {
    x: (start.x + end.x) / 2,
    y: (start.y + end.y) / 2,
    slope: length > 0 ? (end.y - start.y) / length : Infinity,
    weight: Math.min(length / fontSize, MAX_WEIGHTED_LENGTH) ** 2,
  };
}

export function estimatePerspective(axes: LineAxis[], imageWidth: number): Perspective {
  const samples = axes.map(createSample).filter(({ slope }) => Math.abs(slope) <= MAX_SLOPE);
  if (samples.length === 0) {
    return { origin: { x: 0, y: 0 }, slope: 0, convergence: 0 };
  }
  const sumWeighted = (getValue: (sample: SlopeSample) => number) =>
    getSum(samples.map((sample) => sample.weight * getValue(sample)));
  const totalWeight = sumWeighted(() => 1);
  const origin = {
    x: sumWeighted(({ x }) => x) / totalWeight,
    y: sumWeighted(({ y }) => y) / totalWeight,
  };
  const slope = sumWeighted((sample) => sample.slope) / (totalWeight + LEVEL_PRIOR_WEIGHT);

  const getHeight = ({ x, y }: Point) => y - origin.y - slope * (x - origin.x);
  const fontSize = getMedian(axes.map((axis) => axis.fontSize));
  const convergence =
    sumWeighted((sample) => getHeight(sample) * (sample.slope - slope)) /
    (sumWeighted((sample) => getHeight(sample) ** 2) + PARALLEL_PRIOR_WEIGHT * fontSize ** 2);
  const maxConvergence = MAX_SCALE_CHANGE / Math.max(origin.x, imageWidth - origin.x);
  return { origin, slope, convergence: clampValue(convergence, -maxConvergence, maxConvergence) };
}

/** How much larger text appears at `x` than at the origin. */
export function getScale({ origin, convergence }: Perspective, x: number): number {
  return 1 + convergence * (x - origin.x);
}

export function straightenPoint(perspective: Perspective, point: Point): Point {
  const { origin, slope } = perspective;
  const x = point.x - origin.x;
  const y = point.y - origin.y;
  const scale = getScale(perspective, point.x);
  return { x: (x + slope * y) / scale, y: (y - slope * x) / scale };
}
