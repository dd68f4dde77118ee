import { useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { createStylesHook, radii } from "../../theme";

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder block. `style` gives its size. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View aria-hidden style={[styles.block, style, pulse]} />;
}

const useStyles = createStylesHook((colors) => ({
  block: { borderRadius: radii.sm, backgroundColor: colors.surfaceMuted },
}));
