import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";

import { ItemCell } from "../item/ItemCell";
import type { ItemVariant } from "../item/itemVariants";
import { useDragController } from "./dragContext";
import type { Drag } from "./dropGeometry";

/** The copy of the dragged item that follows the finger. */
export function LiftedItem({ drag, variant }: { drag: Drag; variant: ItemVariant }) {
  const { translation } = useDragController();
  const isMotionReduced = useReducedMotion();
  const isCard = variant === "card";
  const rotate = isCard && !isMotionReduced ? "-2deg" : "0deg";
  const { x: left, y: top, width } = drag.startFrame;

  const movement = useAnimatedStyle(() => {
    const { x, y } = translation.get();
    return { transform: [{ translateX: isCard ? x : 0 }, { translateY: y }, { rotate }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.item, { left, top, width }, movement]}>
      <ItemCell itemId={drag.itemId} variant={variant} isLifted />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ item: { position: "absolute", pointerEvents: "none" } });
