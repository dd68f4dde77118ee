import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook, radii, shadows, spacing } from "../../theme";
import { IconButton } from "../ui";
import { MAX_ZOOM_SCALE } from "./zoomGeometry";

const ZOOM_STEP_FACTOR = 2;

interface ZoomControlsProps {
  scale: number;
  onZoom: (factor: number) => void;
}

/** Zooms without a pinch. */
export function ZoomControls({ scale, onZoom }: ZoomControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.controls}>
      {scale > 1 && (
        <IconButton
          icon="zoom-out"
          label={t("review.zoomOut")}
          onPress={() => onZoom(1 / ZOOM_STEP_FACTOR)}
        />
      )}
      <IconButton
        icon="zoom-in"
        label={t("review.zoomIn")}
        disabled={scale >= MAX_ZOOM_SCALE}
        onPress={() => onZoom(ZOOM_STEP_FACTOR)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  controls: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: "row",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
