import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { overlayColors, radii } from "../../theme";
import type { Point } from "../../types";
import { getStagePoint } from "../capture/stageGeometry";
import { Touchable } from "../ui";
import { NUDGE_DIRECTIONS } from "./nudges";
import type { NudgeDirection } from "./nudges";
import { useCornerDrag } from "./useCornerDrag";
import type { CornerDragOptions } from "./useCornerDrag";

const CORNER_NAMES = ["topLeft", "topRight", "bottomRight", "bottomLeft"] as const;
const TARGET_SIZE = 56;
const HALO_SIZE = 44;
const KNOB_SIZE = 26;

interface CornerHandleProps extends CornerDragOptions {
  /** The position that a screen reader speaks. */
  corner: Point;
  isSelected: boolean;
  isInvalid: boolean;
  onSelect: () => void;
  onNudge: (direction: NudgeDirection) => void;
}

export function CornerHandle({
  corner,
  isSelected,
  isInvalid,
  onSelect,
  onNudge,
  ...dragOptions
}: CornerHandleProps) {
  const { t } = useTranslation();
  const { index, imageRect, liveCorners } = dragOptions;
  const drag = useCornerDrag(dragOptions);
  const position = useAnimatedStyle(() => {
    const { x, y } = getStagePoint(liveCorners.get()[index], imageRect);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const positionText = t("correction.cornerPosition", {
    x: Math.round(corner.x * 100),
    y: Math.round(corner.y * 100),
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.anchor, position]}>
        <Touchable
          aria-label={t(`correction.corners.${CORNER_NAMES[index]}`)}
          aria-expanded={isSelected}
          accessibilityValue={{ text: positionText }}
          accessibilityActions={NUDGE_DIRECTIONS.map((name) => ({
            name,
            label: t(`correction.nudge.${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            onNudge(nativeEvent.actionName as NudgeDirection)
          }
          onPress={onSelect}
          style={styles.target}
        >
          <View style={styles.halo} />
          <View
            style={[
              styles.knob,
              isSelected && styles.selectedKnob,
              isInvalid && styles.invalidKnob,
            ]}
          />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", left: -TARGET_SIZE / 2, top: -TARGET_SIZE / 2 },
  target: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  halo: {
    position: "absolute",
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.outline,
    opacity: 0.35,
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderWidth: 4,
    borderColor: overlayColors.accent,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.handle,
  },
  selectedKnob: { borderColor: overlayColors.handle, backgroundColor: overlayColors.accent },
  invalidKnob: { borderColor: overlayColors.low },
});
