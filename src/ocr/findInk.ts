/**
 * Separates the ink of a strip from its surface. The threshold is chosen for each column, so it
 * follows shadows, glare and the colour of a sticky note along the line. The pixel loops use only
 * integers and call no function, which makes them several times faster without a JIT.
 */
import { dilateImage, erodeImage, type GrayImage } from "../imaging/grayImage";
import type { Pixels } from "../types";
import type { Bounds } from "./bounds";
import { findRuns, type Run } from "./findComponents";
import type { GrayMap } from "./inferenceModels";
import type { LineStrip } from "./lineStrip";
import { getQuantile } from "./statistics";

/** Wider than a pen stroke, so that the surface level is bridged across one. */
const STROKE_RADIUS_PX = 6;
/** Five blocks span about one character, over which ink is expected to be equally dark. */
const BLOCK_WIDTH_PX = 8;
/** The darkest columns set the line's typical ink, so that residue on the line does not. */
const DEPTH_QUANTILE = 0.92;
/** Ink is at least this fraction as dark as the darkest ink near it. */
const LOCAL_THRESHOLD = 0.4;
/** Ink is at least this fraction as dark as the line's typical ink. */
const LINE_THRESHOLD = 0.2;
/** A stroke is at least this thick, so the rows between add nothing to a column's extremes. */
const SAMPLED_ROW_STEP = 2;

export interface Ink {
  runs: Run[];
  /** For each column, how far its strongest ink is from the surface towards black or white, 0–1. */
  contrasts: Float32Array;
  /** The typical difference in level between the surface and the ink. */
  depth: number;
}

interface ColumnLevels {
  minimums: Float32Array;
  means: Float32Array;
  maximums: Float32Array;
}

/** Returns levels in which ink is high, from the luminance approximated as (R + 2G + B) / 4. */
function getInkLevels({ data, width, height }: Pixels, ink: "dark" | "light"): GrayMap {
  const mask = ink === "dark" ? 255 : 0;
  const length = width * height;
  const levels = new Uint8Array(length);
  const colors = new Int32Array(data.buffer, data.byteOffset, length);
  for (let index = 0; index < length; index++) {
    const color = colors[index];
    levels[index] = (((color & 255) + ((color >> 7) & 510) + ((color >> 16) & 255)) >> 2) ^ mask;
  }
  return { data: levels, width, height };
}

function measureColumns({ data, width }: GrayMap, band: Bounds): ColumnLevels {
  const minimums = new Float32Array(width);
  const means = new Float32Array(width);
  const maximums = new Float32Array(width);
  const rowCount = Math.ceil((band.bottom - band.top) / SAMPLED_ROW_STEP);
  const step = SAMPLED_ROW_STEP * width;
  const end = band.bottom * width;
  for (let x = 0; x < width; x++) {
    let minimum = 255;
    let maximum = 0;
    let sum = 0;
    for (let index = band.top * width + x; index < end; index += step) {
      const level = data[index];
      if (level < minimum) minimum = level;
      if (level > maximum) maximum = level;
      sum += level;
    }
    minimums[x] = minimum;
    maximums[x] = maximum;
    means[x] = sum / rowCount;
  }
  return { minimums, means, maximums };
}

/** The surface covers most of the band, so the mean level is nearer to it than to the ink. */
function isSurfaceLow({ minimums, means, maximums }: ColumnLevels, band: Bounds): boolean {
  let balance = 0;
  for (let x = band.left; x < band.right; x++) {
    balance += minimums[x] + maximums[x] - 2 * means[x];
  }
  return balance >= 0;
}

function createRow(data: Float32Array): GrayImage {
  return { data, width: data.length, height: 1 };
}

/** Returns for each column the maximum of its block and the two blocks on either side. */
function getLocalMaximums(values: Float32Array): Float32Array {
  const getBlockIndex = (x: number) => Math.floor(x / BLOCK_WIDTH_PX);
  const blocks = new Float32Array(getBlockIndex(values.length) + 1).map((_, index) =>
    Math.max(0, ...values.subarray(index * BLOCK_WIDTH_PX, (index + 1) * BLOCK_WIDTH_PX)),
  );
  const maximums = dilateImage(createRow(blocks), 2).data;
  return values.map((_, x) => maximums[getBlockIndex(x)]);
}

function separateInk(levels: GrayMap, columns: ColumnLevels, band: Bounds): Ink {
  const bridged = erodeImage(createRow(columns.minimums), STROKE_RADIUS_PX);
  const surface = dilateImage(bridged, STROKE_RADIUS_PX).data;
  const depths = surface.map((level, x) => columns.maximums[x] - level);
  const depth = getQuantile(depths.subarray(band.left, band.right), DEPTH_QUANTILE);
  const localDepths = getLocalMaximums(depths);
  const thresholds = surface.map(
    (level, x) => level + Math.max(LOCAL_THRESHOLD * localDepths[x], LINE_THRESHOLD * depth),
  );
  return {
    runs: findRuns(levels, new Int16Array(thresholds)),
    contrasts: depths.map((columnDepth, x) => columnDepth / Math.max(1, 255 - surface[x])),
    depth,
  };
}

export function findInk({ pixels, band }: LineStrip): Ink {
  const darkLevels = getInkLevels(pixels, "dark");
  const darkColumns = measureColumns(darkLevels, band);
  if (isSurfaceLow(darkColumns, band)) return separateInk(darkLevels, darkColumns, band);
  const lightLevels = getInkLevels(pixels, "light");
  return separateInk(lightLevels, measureColumns(lightLevels, band), band);
}
