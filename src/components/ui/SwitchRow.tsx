import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createStylesHook, durationsMs, radii, shadows } from "../../theme";
import { ListRow } from "./ListRow";
import type { ListRowProps } from "./ListRow";

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const TRACK_PADDING = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps extends Omit<ListRowProps, "onPress" | "trailing"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Shown between the label and the switch, such as a count. */
  accessory?: ReactNode;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({ isOn, onChange, accessory, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-label={rowProps.label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <>
          {accessory}
          <View style={[styles.track, isOn && styles.onTrack]}>
            <Animated.View style={[styles.thumb, thumbPosition]} />
          </View>
        </>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  onTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.controlThumb,
    boxShadow: shadows.card,
  },
}));
