import { View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

import { createStylesHook, radii, shadows, sizes, spacing, useWindowLayout } from "../../theme";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { MAX_BAR_FONT_SCALE, Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { isCompact } = useWindowLayout();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "primary" : "textSecondary";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={[
              styles.segment,
              isCompact && styles.compactSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <Text
              variant="captionMedium"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: "row",
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + 2,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  compactSegment: { paddingHorizontal: spacing.sm },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
  label: { flexShrink: 1 },
}));
