import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { FULL_FRAME } from "../../imaging/quadrilateral";
import { overlayColors } from "../../theme";
import type { Quadrilateral } from "../../types";
import type { Rect } from "../capture/stageGeometry";
import { getOutlinePath } from "./cornerGeometry";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface CornerOutlineProps {
  imageRect: Rect;
  liveCorners: SharedValue<Quadrilateral>;
  isInvalid: boolean;
}

/** Outlines the selected area and dims the rest of the photo. */
export function CornerOutline({ imageRect, liveCorners, isInvalid }: CornerOutlineProps) {
  const framePath = getOutlinePath(FULL_FRAME, imageRect);
  const maskProps = useAnimatedProps(() => ({
    d: framePath + getOutlinePath(liveCorners.get(), imageRect),
  }));
  const outlineProps = useAnimatedProps(() => ({
    d: getOutlinePath(liveCorners.get(), imageRect),
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        <AnimatedPath animatedProps={maskProps} fill={overlayColors.mask} fillRule="evenodd" />
        <AnimatedPath
          animatedProps={outlineProps}
          fill="none"
          stroke={isInvalid ? overlayColors.low : overlayColors.outline}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: "none" } });
