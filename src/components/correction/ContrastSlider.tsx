import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook, radii, sizes, spacing, useColors } from "../../theme";
import { Icon, Text } from "../ui";

const MAX_CONTRAST = 100;
const CONTRAST_STEP = 5;
const THUMB_SIZE = 28;

function formatContrast(contrast: number): string {
  return contrast < 0 ? `−${-contrast}` : `${contrast > 0 ? "+" : ""}${contrast}`;
}

interface ContrastSliderProps {
  contrast: number;
  hasScaleLabels: boolean;
  onChange: (contrast: number) => void;
}

export function ContrastSlider({ contrast, hasScaleLabels, onChange }: ContrastSliderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const offsetPercent = (contrast / MAX_CONTRAST) * 50;

  return (
    <View>
      <View style={styles.labelRow}>
        <Icon name="contrast" />
        <Text variant="bodyMedium" style={styles.label}>
          {t("correction.contrast")}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatContrast(contrast)}
        </Text>
      </View>
      <View style={styles.sliderRow}>
        {/* The platform's own track fills from one end, and this one fills from zero. */}
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              { left: `${50 + Math.min(0, offsetPercent)}%`, width: `${Math.abs(offsetPercent)}%` },
            ]}
          />
        </View>
        <Slider
          accessibilityLabel={t("correction.contrast")}
          aria-valuemin={-MAX_CONTRAST}
          aria-valuemax={MAX_CONTRAST}
          aria-valuenow={contrast}
          aria-valuetext={formatContrast(contrast)}
          // The slider reads a value of 0 as its minimum, so its range is shifted to start there.
          minimumValue={0}
          maximumValue={2 * MAX_CONTRAST}
          step={CONTRAST_STEP}
          value={contrast + MAX_CONTRAST}
          tapToSeek
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={colors.primary}
          thumbSize={THUMB_SIZE}
          onValueChange={(value) => onChange(Math.round(value) - MAX_CONTRAST)}
          style={styles.slider}
        />
      </View>
      {hasScaleLabels && (
        <View aria-hidden style={styles.scale}>
          {[-MAX_CONTRAST, 0, MAX_CONTRAST].map((value) => (
            <Text key={value} variant="small" color="textMuted">
              {formatContrast(value)}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  labelRow: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginTop: spacing.md },
  label: { flex: 1 },
  sliderRow: { justifyContent: "center" },
  slider: { height: sizes.touchTarget },
  track: {
    position: "absolute",
    left: THUMB_SIZE / 2,
    right: THUMB_SIZE / 2,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: "100%", backgroundColor: colors.primary },
  scale: { flexDirection: "row", justifyContent: "space-between" },
}));
