"worklet";

import type { Pixels, Size } from "../types";
import { getLuminance } from "./color";

/** One value a pixel, row by row. */
export interface GrayImage extends Size {
  data: Float32Array;
}

export function createGrayImage(size: Size): GrayImage {
  const { width, height } = size;
  return { width, height, data: new Float32Array(width * height) };
}

export function convertToGray(pixels: Pixels): GrayImage {
  const image = createGrayImage(pixels);
  const { data } = pixels;
  for (let index = 0; index < image.data.length; index++) {
    image.data[index] = getLuminance(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]);
  }
  return image;
}

/** The level, from 0 to 255, below which `fraction` of `levels` lie. */
export function getPercentileLevel(levels: ArrayLike<number>, fraction: number): number {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < levels.length; index++) {
    histogram[levels[index] | 0]++;
  }
  let count = 0;
  return histogram.findIndex((binCount) => {
    count += binCount;
    return count >= fraction * levels.length;
  });
}

/** The output is transposed, so that a second call filters the columns. */
function averageRows(image: GrayImage, radiusPx: number): GrayImage {
  const { width, height, data } = image;
  const output = new Float32Array(data.length);
  const prefixSums = new Float64Array(width + 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      prefixSums[x + 1] = prefixSums[x] + data[y * width + x];
    }
    for (let x = 0; x < width; x++) {
      const start = x > radiusPx ? x - radiusPx : 0;
      const end = x + radiusPx < width ? x + radiusPx + 1 : width;
      output[x * height + y] = (prefixSums[end] - prefixSums[start]) / (end - start);
    }
  }
  return { width: height, height: width, data: output };
}

/** The output is transposed. `sign` is 1 for each window's maximum and −1 for its minimum. */
function selectRowExtremes(image: GrayImage, radiusPx: number, sign: 1 | -1): GrayImage {
  const { width, height, data } = image;
  const output = new Float32Array(data.length);
  for (let y = 0; y < height; y++) {
    const rowOffset = y * width;
    for (let x = 0; x < width; x++) {
      const start = rowOffset + (x > radiusPx ? x - radiusPx : 0);
      const end = rowOffset + (x + radiusPx < width ? x + radiusPx + 1 : width);
      let extreme = data[start];
      for (let index = start + 1; index < end; index++) {
        if ((data[index] - extreme) * sign > 0) {
          extreme = data[index];
        }
      }
      output[x * height + y] = extreme;
    }
  }
  return { width: height, height: width, data: output };
}

/** A box blur. */
export function blurImage(image: GrayImage, radiusPx: number): GrayImage {
  return averageRows(averageRows(image, radiusPx), radiusPx);
}

export function dilateImage(image: GrayImage, radiusPx: number): GrayImage {
  return selectRowExtremes(selectRowExtremes(image, radiusPx, 1), radiusPx, 1);
}

export function erodeImage(image: GrayImage, radiusPx: number): GrayImage {
  return selectRowExtremes(selectRowExtremes(image, radiusPx, -1), radiusPx, -1);
}
