"worklet";

import type { SkImage } from "@shopify/react-native-skia";

import type { Pixels } from "../../types";
import { getLuminance } from "../color";
import { MAX_IMAGE_SIDE_PX } from "../limits";
import {
  getImageSize,
  getWholeImageRegion,
  readRegion,
  renderImage,
  renderPixels,
  resizeImage,
  runWithDisposal,
} from "./rendering";
import { ALPHA_OPAQUE, type SkiaApi } from "./skiaTypes";

const TRANSPARENCY_SAMPLE_SIDE_PX = 128;
/** Content that covers more of the image than this has its own background, like a screenshot. */
const MAX_FOREGROUND_COVERAGE = 0.5;
const LIGHT_CONTENT_LEVEL = 150;

/** Black behind sparse light content, such as white text, and white behind anything else. */
function getContrastingBackground(pixels: Pixels): "black" | "white" {
  const { data } = pixels;
  let alphaSum = 0;
  let luminanceSum = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    alphaSum += data[offset + 3] / 255;
    // The colours are premultiplied, so this sum is weighted by alpha.
    luminanceSum += getLuminance(data[offset], data[offset + 1], data[offset + 2]);
  }
  const isSparse = alphaSum < MAX_FOREGROUND_COVERAGE * pixels.width * pixels.height;
  return isSparse && luminanceSum > LIGHT_CONTENT_LEVEL * alphaSum ? "black" : "white";
}

function flattenTransparency(skia: SkiaApi, image: SkImage): SkImage {
  const sample = readRegion(skia, image, getWholeImageRegion(image, TRANSPARENCY_SAMPLE_SIDE_PX));
  return renderImage(skia, getImageSize(image), (canvas) => {
    canvas.clear(skia.Color(getContrastingBackground(sample)));
    canvas.drawImage(image, 0, 0);
  });
}

function isFirstPixelTransparent(skia: SkiaApi, image: SkImage): boolean {
  const size = { width: 1, height: 1 };
  return renderPixels(skia, size, (canvas) => canvas.drawImage(image, 0, 0)).data[3] === 0;
}

/**
 * Returns an opaque image within the size limit, or null if Skia cannot decode `bytes`. Skia applies
 * the EXIF orientation, and the copy to a surface leaves all metadata behind.
 */
export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage | null {
  return runWithDisposal((track) => {
    const source = skia.Image.MakeImageFromEncoded(track(skia.Data.fromBytes(bytes)));
    if (!source) {
      return null;
    }
    const isOpaque = track(source).getImageInfo().alphaType === ALPHA_OPAQUE;
    const image = resizeImage(skia, source, MAX_IMAGE_SIDE_PX);
    if (!isOpaque) {
      return flattenTransparency(skia, track(image));
    }
    // The device decodes only when it draws, and draws nothing if that fails.
    if (isFirstPixelTransparent(skia, image)) {
      track(image);
      return null;
    }
    return image;
  });
}
