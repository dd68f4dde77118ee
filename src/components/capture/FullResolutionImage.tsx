import { Image, PixelRatio } from "react-native";

import type { Size } from "../../types";
import { getRectStyle } from "./stageGeometry";
import type { Rect } from "./stageGeometry";

interface FullResolutionImageProps {
  uri: string;
  pixelSize: Size;
  /** Where the image appears in its parent. */
  rect: Rect;
}

/**
 * An image that stays sharp when it is enlarged. iOS and Android decode a file at the size of its
 * view, so the view has the image's own size and a transform scales it to `rect`.
 */
export function FullResolutionImage({ uri, pixelSize, rect }: FullResolutionImageProps) {
  const width = pixelSize.width / PixelRatio.get();
  const height = pixelSize.height / PixelRatio.get();
  const x = rect.x + (rect.width - width) / 2;
  const y = rect.y + (rect.height - height) / 2;

  return (
    <Image
      source={{ uri }}
      resizeMethod="none"
      fadeDuration={0}
      style={[
        getRectStyle({ x, y, width, height }),
        { transform: [{ scale: rect.width / width }] },
      ]}
    />
  );
}
