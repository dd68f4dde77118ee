/**
 * Separates the ink of a strip from its surface. The threshold is chosen for each column, so it
 * follows shadows, glare and the colour of a sticky note along the line.
 */
import { convertToGray, dilateImage, erodeImage, type GrayImage } from "../imaging/grayImage";
import type { Bounds } from "./bounds";
import type { Run } from "./findComponents";
import type { LineStrip } from "./lineStrip";
import { getQuantile } from "./statistics";

/** Wider than a pen stroke, so that the surface level is bridged across one. */
const STROKE_RADIUS_PX = 6;
/** About one character: the distance over which ink is expected to be equally dark. */
const CHARACTER_RADIUS_PX = 20;
/** Ink is at least this fraction as dark as the darkest ink near it, */
const LOCAL_THRESHOLD = 0.4;
/** and at least this fraction as dark as the line's typical ink. */
const LINE_THRESHOLD = 0.2;

export interface Ink {
  runs: Run[];

  /** For each column, the fraction of the surface's level that its darkest pixel takes away. */
  contrasts: Float32Array;
  /** The typical difference in level between the surface and the ink. */
  depth: number;
}

interface ColumnLevels {
  minimums: Float32Array;
  means: Float32Array;
  maximums: Float32Array;
}

function measureColumns({ data, width }: GrayImage, band: Bounds): ColumnLevels {
  const minimums = new Float32Array(width);
  const means = new Float32Array(width);
  const maximums = new Float32Array(width);
  const end = band.bottom * width;
  for (let x = 0; x < width; x++) {
    let minimum = 255;
    let maximum = 0;
    let sum = 0;
    for (let index = band.top * width + x; index < end; index += width) {
      const level = data[index];
      if (level < minimum) minimum = level;
      if (level > maximum) maximum = level;
      sum += level;
    }
    minimums[x] = minimum;
    maximums[x] = maximum;
    means[x] = sum / (band.bottom - band.top);
  }
  return { minimums, means, maximums };
}

/** The surface covers most of the band, so the mean level is nearer to it than to the ink. */
function hasLightInk({ minimums, means, maximums }: ColumnLevels, band: Bounds): boolean {
  let balance = 0;
  for (let x = band.left; x < band.right; x++) {
    balance += minimums[x] + maximums[x] - 2 * means[x];
  }
  return balance > 0;
}

function createRow(data: Float32Array): GrayImage {
  return { data, width: data.length, height: 1 };
}

function findInkRuns({ data, width, height }: GrayImage, thresholds: Float32Array): Run[] {
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    for (let x = 0; x < width; x++) {
      if (data[rowStart + x] >= thresholds[x]) continue;
      const left = x;
      while (x < width && data[rowStart + x] < thresholds[x]) x++;
      runs.push({ y, left, right: x });
    }
  }
  return runs;
}

function findDarkInk(image: GrayImage, columns: ColumnLevels, band: Bounds): Ink {
  const bridged = dilateImage(createRow(columns.maximums), STROKE_RADIUS_PX);
  const surface = erodeImage(bridged, STROKE_RADIUS_PX).data;
  const depths = surface.map((level, x) => level - columns.minimums[x]);
  const depth = getQuantile(depths.subarray(band.left, band.right), 0.92);
  const localDepths = dilateImage(createRow(depths), CHARACTER_RADIUS_PX).data;
  const thresholds = surface.map(
    (level, x) => level - Math.max(LOCAL_THRESHOLD * localDepths[x], LINE_THRESHOLD * depth),
  );
  return {
    runs: findInkRuns(image, thresholds),

    contrasts: depths.map((columnDepth, x) => columnDepth / Math.max(1, surface[x])),
    depth,
  };
}

export function findInk({ pixels, band }: LineStrip): Ink {
  const image = convertToGray(pixels);
  const columns = measureColumns(image, band);
  if (!hasLightInk(columns, band)) return findDarkInk(image, columns, band);
  const negative = { ...image, data: image.data.map((level) => 255 - level) };
  return findDarkInk(negative, measureColumns(negative, band), band);
}
