import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";

import { createStylesHook, overlayColors, radii } from "../../theme";
import type { Quadrilateral, Size } from "../../types";
import { FullResolutionImage } from "../capture/FullResolutionImage";
import { getStagePoint } from "../capture/stageGeometry";
import type { Rect } from "../capture/stageGeometry";
import { getMagnifierCenter, MAGNIFIER_SIZE } from "./cornerGeometry";

const MAGNIFICATION = 2.5;
const RADIUS = MAGNIFIER_SIZE / 2;
const CROSSHAIR_LENGTH = 20;

interface MagnifierProps {
  photoUri: string;
  photoSize: Size;
  imageRect: Rect;
  stageSize: Size;
  liveCorners: SharedValue<Quadrilateral>;
  draggedIndex: SharedValue<number | null>;
  selectedIndex: number | null;
}

/** Enlarges the dragged or selected corner. It stays mounted, so its image is already decoded. */
export function Magnifier({
  photoUri,
  photoSize,
  imageRect,
  stageSize,
  liveCorners,
  draggedIndex,
  selectedIndex,
}: MagnifierProps) {
  const styles = useStyles();
  const width = imageRect.width * MAGNIFICATION;
  const height = imageRect.height * MAGNIFICATION;
  const activeIndex = useDerivedValue(() => draggedIndex.get() ?? selectedIndex);
  const corner = useDerivedValue(() => liveCorners.get()[activeIndex.get() ?? 0]);

  const lensPosition = useAnimatedStyle(() => {
    const center = getMagnifierCenter(getStagePoint(corner.get(), imageRect), stageSize);
    return {
      opacity: activeIndex.get() === null ? 0 : 1,
      transform: [{ translateX: center.x }, { translateY: center.y }],
    };
  });
  const photoPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: RADIUS - corner.get().x * width },
      { translateY: RADIUS - corner.get().y * height },
    ],
  }));

  return (
    <Animated.View testID="magnifier" aria-hidden style={[styles.lens, lensPosition]}>
      <Animated.View style={[styles.photo, { width, height }, photoPosition]}>
        <FullResolutionImage
          uri={photoUri}
          pixelSize={photoSize}
          rect={{ x: 0, y: 0, width, height }}
        />
      </Animated.View>
      <View style={[styles.crosshair, styles.horizontal]} />
      <View style={[styles.crosshair, styles.vertical]} />
      <View style={[StyleSheet.absoluteFill, styles.rim]} />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  lens: {
    position: "absolute",
    left: -RADIUS,
    top: -RADIUS,
    width: MAGNIFIER_SIZE,
    height: MAGNIFIER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.stage,
    overflow: "hidden",
    pointerEvents: "none",
  },
  photo: { position: "absolute", left: 0, top: 0 },
  crosshair: { position: "absolute", backgroundColor: overlayColors.outline },
  horizontal: { width: CROSSHAIR_LENGTH, height: 2 },
  vertical: { width: 2, height: CROSSHAIR_LENGTH },
  rim: { borderWidth: 3, borderColor: overlayColors.handle, borderRadius: radii.pill },
}));
