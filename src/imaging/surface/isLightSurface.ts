"worklet";

import { blurImage, getPercentileLevel, type GrayImage } from "../grayImage";

const CERTAINLY_LIGHT_LEVEL = 130;
const CERTAINLY_DARK_LEVEL = 55;
const NEIGHBORHOOD_RADIUS_PX = 4;

/** Tells a whiteboard, even in dim light, from a blackboard: its ink is darker than its surface. */
export function isLightSurface(luminance: GrayImage): boolean {
  const medianLevel = getPercentileLevel(luminance.data, 0.5);
  if (medianLevel >= CERTAINLY_LIGHT_LEVEL || medianLevel <= CERTAINLY_DARK_LEVEL) {
    return medianLevel >= CERTAINLY_LIGHT_LEVEL;
  }
  // Ink is sparse, so it skews the deviations from the local mean towards its own side.
  const localMeans = blurImage(luminance, NEIGHBORHOOD_RADIUS_PX).data;
  let skew = 0;
  for (let index = 0; index < localMeans.length; index++) {
    const deviation = luminance.data[index] - localMeans[index];
    skew += deviation * deviation * deviation;
  }
  return skew <= 0;
}
