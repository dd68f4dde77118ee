"worklet";

// Estimates the colour that the bare surface has at each pixel of a small copy of the board.
// A morphological filter removes pen strokes. Whatever is too dark or too colourful to be a shadow,
// such as large text or a sticky note, takes the illumination of the surface around it.

import type { Pixels } from "../types";
import { getLuminance } from "./color";
import {
  blurImage,
  convertToGray,
  createGrayImage,
  dilateImage,
  erodeImage,
  getPercentileLevel,
  type GrayImage,
} from "./grayImage";
import { isLightSurface } from "./surface/isLightSurface";

/** The long side of the copy. The radii below are in its pixels. */
export const ILLUMINATION_SIDE_PX = 192;

const STROKE_RADIUS_PX = 3;
const FILL_RADIUS_PX = 16;
/** The level at this percentile stands for the lit surface. */
const LIT_PERCENTILE = 0.75;
/** The weight of the lit level in a fill, which decides it where no surface is near. */
const FILL_PRIOR_WEIGHT = 0.005;
/** A shadow leaves at least this fraction of the surface's level. Black ink leaves less. */
const MIN_SHADOW_RATIO = 0.42;
/** A shadow is at most this saturated after white balance. Pastel sticky notes start near 0.2. */
const MAX_SHADOW_SATURATION = 0.14;
/** A warm lamp tints a white board at most this much. A stronger tint is coloured paper. */
const MAX_LIGHT_SATURATION = 0.36;

/** A factor each for red, green and blue. */
type Tint = [number, number, number];

/** The colour of the whiter pixels, scaled to a luminance of 1. The whitest may be clipped glare. */
function getSurfaceTint(pixels: Pixels): Tint {
  const { data } = pixels;
  const whiteLevels = new Uint8Array(data.length / 4);
  for (let index = 0; index < whiteLevels.length; index++) {
    whiteLevels[index] = Math.min(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]);
  }
  const minLevel = getPercentileLevel(whiteLevels, 0.6);
  const maxLevel = getPercentileLevel(whiteLevels, 0.9);
  let [red, green, blue] = [1, 1, 1];
  for (let index = 0; index < whiteLevels.length; index++) {
    if (whiteLevels[index] >= minLevel && whiteLevels[index] <= maxLevel) {
      red += data[index * 4];
      green += data[index * 4 + 1];
      blue += data[index * 4 + 2];
    }
  }
  const luminance = getLuminance(red, green, blue);
  return [red / luminance, green / luminance, blue / luminance];
}

/** 1 where the pixel shows the surface, lit or in shadow, and 0 elsewhere. */
function getSurfaceMask(pixels: Pixels, levels: GrayImage, tint: Tint): GrayImage {
  const minLevel = MIN_SHADOW_RATIO * getPercentileLevel(levels.data, LIT_PERCENTILE);
  const mask = createGrayImage(levels);
  for (let index = 0; index < mask.data.length; index++) {
    const red = pixels.data[index * 4] / tint[0];
    const green = pixels.data[index * 4 + 1] / tint[1];
    const blue = pixels.data[index * 4 + 2] / tint[2];
    const isNeutral =
      Math.min(red, green, blue) >= (1 - MAX_SHADOW_SATURATION) * Math.max(red, green, blue);
    mask.data[index] = isNeutral && levels.data[index] >= minLevel ? 1 : 0;
  }
  // The pixels along a note or a thick stroke mix it with the surface.
  return erodeImage(mask, 1);
}

/** Replaces the levels outside `mask` by the mean of the nearby levels inside it. */
function fillOutsideMask(levels: GrayImage, mask: GrayImage): GrayImage {
  const maskedLevels = {
    ...levels,
    data: levels.data.map((level, index) => level * mask.data[index]),
  };
  const sums = blurImage(maskedLevels, FILL_RADIUS_PX).data;
  const weights = blurImage(mask, FILL_RADIUS_PX).data;
  const priorSum = FILL_PRIOR_WEIGHT * getPercentileLevel(levels.data, LIT_PERCENTILE);
  const data = levels.data.map((level, index) =>
    mask.data[index] === 1
      ? level
      : (sums[index] + priorSum) / (weights[index] + FILL_PRIOR_WEIGHT),
  );
  return { ...levels, data };
}

/** Writes `1 − level × divisor`, because the colour dodge blend divides by one minus its source. */
function createDodgePixels(levels: GrayImage, divisors: Tint): Pixels {
  const data = new Uint8ClampedArray(levels.data.length * 4);
  for (let index = 0; index < levels.data.length; index++) {
    data[index * 4] = 255 - levels.data[index] * divisors[0];
    data[index * 4 + 1] = 255 - levels.data[index] * divisors[1];
    data[index * 4 + 2] = 255 - levels.data[index] * divisors[2];
    data[index * 4 + 3] = 255;
  }
  return { width: levels.width, height: levels.height, data: new Uint8Array(data.buffer) };
}

function removeStrokes(luminance: GrayImage, isLight: boolean): GrayImage {
  return isLight
    ? erodeImage(dilateImage(luminance, STROKE_RADIUS_PX), STROKE_RADIUS_PX)
    : dilateImage(erodeImage(luminance, STROKE_RADIUS_PX), STROKE_RADIUS_PX);
}

/** The divisors that make a white surface pure white, and coloured paper bright in its own colour. */
function getLightSurfaceDivisors(tint: Tint): Tint {
  const peak = Math.max(...tint);
  const isColoredPaper = Math.min(...tint) < (1 - MAX_LIGHT_SATURATION) * peak;
  return isColoredPaper ? [peak, peak, peak] : tint;
}

/** A dark surface is lifted only to the level of its lit part, since white would hide the chalk. */
function getDarkSurfaceDivisors(illumination: GrayImage): Tint {
  const divisor = 255 / Math.max(1, getPercentileLevel(illumination.data, LIT_PERCENTILE));
  return [divisor, divisor, divisor];
}

/** The image that evens the illumination of `pixels` when blended over them with colour dodge. */
export function getShadowDodgePixels(pixels: Pixels): Pixels {
  const luminance = convertToGray(pixels);
  const isLight = isLightSurface(luminance);
  const levels = removeStrokes(luminance, isLight);
  const tint = getSurfaceTint(pixels);
  const illumination = blurImage(fillOutsideMask(levels, getSurfaceMask(pixels, levels, tint)), 1);
  const divisors = isLight ? getLightSurfaceDivisors(tint) : getDarkSurfaceDivisors(illumination);
  return createDodgePixels(illumination, divisors);
}
