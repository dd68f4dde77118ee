"worklet";

// The warp, the rotation, shadow removal and the colour formulas are one shader and one colour
// filter, so each output pixel is computed and rounded once.

import type { SkImage, SkShader } from "@shopify/react-native-skia";

import type { Correction, ImageRegion } from "../../types";
import { getColorMatrix } from "../color";
import { getShadowDodgePixels, ILLUMINATION_SIDE_PX } from "../illumination";
import {
  FULL_FRAME,
  getCorrectedSize,
  getSourceCorners,
  mapCorners,
  scaleCorners,
} from "../quadrilateral";
import { limitSize } from "../size";
import {
  createOpaqueImage,
  createRegionShader,
  fillCanvas,
  getImageSize,
  readRegion,
  renderImage,
  resizeImage,
  runWithDisposal,
} from "./rendering";
import { BLEND_COLOR_DODGE, type SkiaApi } from "./skiaTypes";

/** Reads `region` at a small size. Skia skips mipmaps under perspective, so it shrinks first. */
function readSmallRegion(skia: SkiaApi, image: SkImage, region: ImageRegion, maxSidePx: number) {
  return runWithDisposal((track) => {
    const outputSize = limitSize(region.outputSize, maxSidePx);
    const scale = Math.max(
      outputSize.width / region.outputSize.width,
      outputSize.height / region.outputSize.height,
    );
    const smallSidePx = scale * Math.max(image.width(), image.height());
    const smallImage = track(resizeImage(skia, image, smallSidePx));
    const corners = mapCorners(region.corners, ({ x, y }) => ({
      x: (x * smallImage.width()) / image.width(),
      y: (y * smallImage.height()) / image.height(),
    }));
    return readRegion(skia, smallImage, { corners, outputSize });
  });
}

function createShadowRemovalShader(skia: SkiaApi, image: SkImage, region: ImageRegion): SkShader {
  return runWithDisposal((track) => {
    const dodgePixels = getShadowDodgePixels(
      readSmallRegion(skia, image, region, ILLUMINATION_SIDE_PX),
    );
    const dodgeImage = track(createOpaqueImage(skia, dodgePixels));
    const dodgeRegion = { ...region, corners: scaleCorners(FULL_FRAME, dodgePixels) };
    return skia.Shader.MakeBlend(
      BLEND_COLOR_DODGE,
      track(createRegionShader(skia, image, region)),
      track(createRegionShader(skia, dodgeImage, dodgeRegion)),
    );
  });
}

export function correctImage(skia: SkiaApi, image: SkImage, correction: Correction): SkImage {
  return runWithDisposal((track) => {
    const imageSize = getImageSize(image);
    const region = {
      corners: getSourceCorners(correction.corners, imageSize, correction.rotation),
      outputSize: getCorrectedSize(correction.corners, imageSize, correction.rotation),
    };
    const shader = track(
      correction.removeShadows
        ? createShadowRemovalShader(skia, image, region)
        : createRegionShader(skia, image, region),
    );
    const colorFilter =
      correction.monochrome || correction.contrast !== 0
        ? track(skia.ColorFilter.MakeMatrix(getColorMatrix(correction)))
        : undefined;
    return renderImage(skia, region.outputSize, (canvas) =>
      fillCanvas(skia, canvas, shader, colorFilter),
    );
  });
}
