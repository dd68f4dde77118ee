"worklet";

import type { SkImage } from "@shopify/react-native-skia";

import type { SurfaceDetection } from "../../types";
import { convertToGray } from "../grayImage";
import { FULL_FRAME } from "../quadrilateral";
import { isLightSurface } from "../surface/isLightSurface";
import { getWholeImageRegion, readRegion } from "./rendering";
import type { SkiaApi } from "./skiaTypes";

export function detectSurface(skia: SkiaApi, image: SkImage): SurfaceDetection {
  const pixels = readRegion(skia, image, getWholeImageRegion(image, 320));
  return { corners: FULL_FRAME, isLight: isLightSurface(convertToGray(pixels)) };
}
