"worklet";

import type { SkCanvas, SkColorFilter, SkImage, SkShader } from "@shopify/react-native-skia";

import type { ImageRegion, Pixels, Size } from "../../types";
import { getRectifyingMatrix } from "../homography";
import { FULL_FRAME, scaleCorners } from "../quadrilateral";
import { limitSize } from "../size";
import {
  ALPHA_OPAQUE,
  ALPHA_PREMULTIPLIED,
  BLEND_SOURCE,
  COLOR_RGBA_8888,
  FILTER_LINEAR,
  MIPMAP_NEAREST,
  TILE_CLAMP,
  type SkiaApi,
} from "./skiaTypes";

interface Disposable {
  dispose(): void;
}

/** Registers a Skia object for disposal and returns it. */
export type Track = <T extends Disposable>(resource: T) => T;

/** Disposes each tracked object when `run` ends. The garbage collector would free them too late. */
export function runWithDisposal<Result>(run: (track: Track) => Result): Result {
  const resources: Disposable[] = [];
  try {
    return run((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    resources.reverse().forEach((resource) => resource.dispose());
  }
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** The region that scales all of `image` to a long side of at most `maxSidePx`. */
export function getWholeImageRegion(image: SkImage, maxSidePx: number): ImageRegion {
  const size = getImageSize(image);
  return { corners: scaleCorners(FULL_FRAME, size), outputSize: limitSize(size, maxSidePx) };
}

/** A CPU surface, which works on any thread and while the app is in the background. */
function createSurface(skia: SkiaApi, size: Size) {
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new Error(`cannot allocate a surface of size ${size.width}x${size.height}`);
  }
  return surface;
}

export function renderImage(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  return runWithDisposal((track) => {
    const surface = track(createSurface(skia, size));
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  });
}

/**
 * Reads through the canvas, because `SkImage.readPixels` creates a GPU context on the device. The
 * colours stay premultiplied, which makes the read a plain copy and changes no opaque pixel.
 */
export function renderPixels(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): Pixels {
  return runWithDisposal((track) => {
    const { width, height } = size;
    const canvas = track(createSurface(skia, size)).getCanvas();
    draw(canvas);
    const data = canvas.readPixels(0, 0, {
      width,
      height,
      colorType: COLOR_RGBA_8888,
      alphaType: ALPHA_PREMULTIPLIED,
    });
    if (!data) {
      throw new Error(`cannot read the pixels of a surface of size ${width}x${height}`);
    }
    return { width, height, data: data as Uint8Array };
  });
}

export function createOpaqueImage(skia: SkiaApi, pixels: Pixels): SkImage {
  return runWithDisposal((track) => {
    const { width, height } = pixels;
    const info = { width, height, colorType: COLOR_RGBA_8888, alphaType: ALPHA_OPAQUE };
    const image = skia.Image.MakeImage(info, track(skia.Data.fromBytes(pixels.data)), width * 4);
    if (!image) {
      throw new Error(`cannot create an image of size ${width}x${height}`);
    }
    return image;
  });
}

/** A shader that maps `region` of `image` to the output, and repeats edge pixels beyond the image. */
export function createRegionShader(skia: SkiaApi, image: SkImage, region: ImageRegion): SkShader {
  return runWithDisposal((track) => {
    const matrix = track(skia.Matrix(getRectifyingMatrix(region.corners, region.outputSize)));
    return image.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, FILTER_LINEAR, MIPMAP_NEAREST, matrix);
  });
}

export function fillCanvas(
  skia: SkiaApi,
  canvas: SkCanvas,
  shader: SkShader,
  colorFilter?: SkColorFilter,
): void {
  runWithDisposal((track) => {
    const paint = track(skia.Paint());
    paint.setBlendMode(BLEND_SOURCE);
    paint.setShader(shader);
    if (colorFilter) {
      paint.setColorFilter(colorFilter);
    }
    canvas.drawPaint(paint);
  });
}

function drawRegion(skia: SkiaApi, canvas: SkCanvas, image: SkImage, region: ImageRegion): void {
  runWithDisposal((track) => {
    fillCanvas(skia, canvas, track(createRegionShader(skia, image, region)));
  });
}

export function renderRegion(skia: SkiaApi, image: SkImage, region: ImageRegion): SkImage {
  return renderImage(skia, region.outputSize, (canvas) => drawRegion(skia, canvas, image, region));
}

export function readRegion(skia: SkiaApi, image: SkImage, region: ImageRegion): Pixels {
  return renderPixels(skia, region.outputSize, (canvas) => drawRegion(skia, canvas, image, region));
}

/** Returns a copy of `image` whose long side is at most `maxSidePx`. */
export function resizeImage(skia: SkiaApi, image: SkImage, maxSidePx: number): SkImage {
  const size = getImageSize(image);
  return Math.max(size.width, size.height) <= maxSidePx
    ? renderImage(skia, size, (canvas) => canvas.drawImage(image, 0, 0))
    : renderRegion(skia, image, getWholeImageRegion(image, maxSidePx));
}
