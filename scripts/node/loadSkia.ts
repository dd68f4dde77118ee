import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import initializeCanvasKit from "canvaskit-wasm/bin/full/canvaskit";

import type { SkiaApi } from "../../src/imaging/skia/skiaTypes";

/** React Native Skia's API on CanvasKit. Only CanvasKit's full build has the JPEG encoder. */
export async function loadSkia(): Promise<SkiaApi> {
  return JsiSkApi(await initializeCanvasKit());
}
