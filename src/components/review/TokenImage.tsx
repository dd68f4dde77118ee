import { useCallback, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { overlayColors, radii, sizes } from "../../theme";
import type { Point, Size } from "../../types";
import { FullResolutionImage } from "../capture/FullResolutionImage";
import { getFittedRect, getRectStyle, getStageRect } from "../capture/stageGeometry";
import type { Rect } from "../capture/stageGeometry";
import type { TokenOutline } from "./reviewRows";
import { findTokenNear } from "./tokenBoxGeometry";
import { TokenBoxes } from "./TokenBoxes";
import type { CorrectedImage } from "./useCorrectedImage";
import { useImageZoom } from "./useImageZoom";
import { ZoomControls } from "./ZoomControls";
import { IMAGE_MARGIN } from "./zoomGeometry";

const RING_WIDTH = 3;
const RING_GAP = 2;

interface TokenImageProps {
  image: CorrectedImage;
  stageSize: Size;
  tokens: TokenOutline[];
  selectedId: string | null;
  onSelect: (token: TokenOutline | null) => void;
}

/** The corrected image with a box on each token. It zooms, pans and selects. */
export function TokenImage({ image, stageSize, tokens, selectedId, onSelect }: TokenImageProps) {
  const { t } = useTranslation();
  const bounds = useMemo(
    () => ({ stageSize, imageRect: getFittedRect(image.size, stageSize, IMAGE_MARGIN) }),
    [image.size, stageSize],
  );
  const { imageRect } = bounds;
  const selectedBox = tokens.find((token) => token.id === selectedId)?.box;
  const selectedRect = useMemo(
    () => (selectedBox ? getStageRect(selectedBox, imageRect) : null),
    [selectedBox, imageRect],
  );

  const handleTap = useCallback(
    (point: Point, scale: number) =>
      onSelect(findTokenNear(tokens, point, imageRect, sizes.touchTarget / 2 / scale)),
    [tokens, imageRect, onSelect],
  );
  const { gesture, zoomStyle, settledScale, revealRect, zoomBy } = useImageZoom(bounds, handleTap);
  const lineScale = 1 / Math.sqrt(settledScale);

  useEffect(() => {
    if (selectedRect !== null) {
      revealRect(selectedRect);
    }
  }, [selectedRect, revealRect]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <View
              accessible
              role="img"
              aria-label={t("review.image")}
              style={[styles.frame, getRectStyle(imageRect)]}
            >
              <FullResolutionImage
                uri={image.uri}
                pixelSize={image.size}
                rect={{ ...imageRect, x: 0, y: 0 }}
              />
            </View>
            <TokenBoxes tokens={tokens} imageRect={imageRect} lineScale={lineScale} />
            {selectedRect && <SelectionRing rect={selectedRect} lineScale={lineScale} />}
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomControls scale={settledScale} onZoom={(factor) => zoomBy(factor, selectedRect)} />
    </>
  );
}

function SelectionRing({ rect, lineScale }: { rect: Rect; lineScale: number }) {
  const margin = (RING_WIDTH + RING_GAP) * lineScale;
  const ringRect = {
    x: rect.x - margin,
    y: rect.y - margin,
    width: rect.width + 2 * margin,
    height: rect.height + 2 * margin,
  };
  const lineStyle = { borderWidth: RING_WIDTH * lineScale, borderRadius: radii.sm * lineScale };

  return <View testID="selected-box" style={[styles.ring, getRectStyle(ringRect), lineStyle]} />;
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.sm, overflow: "hidden" },
  ring: { borderColor: overlayColors.accent },
});
