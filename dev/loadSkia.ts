import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import type { CanvasKit, CanvasKitInitOptions } from "canvaskit-wasm";
import initializeCanvasKit from "canvaskit-wasm/bin/full/canvaskit";

import type { SkiaApi } from "../src/imaging/skia/skiaTypes";

/**
 * A surface from `MakeSurface` copies its pixels for each snapshot, and WebAssembly memory never
 * shrinks. One from `Surface.makeSurface` shares them and is premultiplied, as on the device.
 */
function createSurfaceFactory(canvasKit: CanvasKit): CanvasKit["MakeSurface"] {
  const parentSurface = canvasKit.MakeSurface(1, 1);
  const pixelFormat = {
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Premul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  return (width, height) => parentSurface?.makeSurface({ width, height, ...pixelFormat }) ?? null;
}

/** Mipmaps of released images stay cached and fragment the heap, so a decode first evicts them. */
function createDecoder(canvasKit: CanvasKit): CanvasKit["MakeImageFromEncoded"] {
  return (bytes) => {
    const limitBytes = canvasKit.getDecodeCacheLimitBytes();
    canvasKit.setDecodeCacheLimitBytes(0);
    canvasKit.setDecodeCacheLimitBytes(limitBytes);
    return canvasKit.MakeImageFromEncoded(bytes);
  };
}

/** React Native Skia's API on CanvasKit's full build, the only one with a JPEG encoder. */
export async function loadSkia(options?: CanvasKitInitOptions): Promise<SkiaApi> {
  const canvasKit = await initializeCanvasKit(options);
  return JsiSkApi({
    ...canvasKit,
    MakeImageFromEncoded: createDecoder(canvasKit),
    MakeSurface: createSurfaceFactory(canvasKit),
  });
}
