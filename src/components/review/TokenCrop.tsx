import { View } from "react-native";

import { createStylesHook, radii } from "../../theme";
import type { Box } from "../../types";
import { FullResolutionImage } from "../capture/FullResolutionImage";
import type { CorrectedImage } from "./useCorrectedImage";

const CROP_HEIGHT = 48;
const MAX_CROP_WIDTH = 136;
const MIN_CROP_WIDTH = 72;
/** The surroundings shown on each side of the box. */
const CROP_PADDING = 6;

/** The part of the corrected image that a token was read from. */
export function TokenCrop({ image, box }: { image: CorrectedImage; box: Box }) {
  const styles = useStyles();
  const scale = Math.min(
    (CROP_HEIGHT - 2 * CROP_PADDING) / Math.max(1, box.h * image.size.height),
    (MAX_CROP_WIDTH - 2 * CROP_PADDING) / Math.max(1, box.w * image.size.width),
  );
  const width = image.size.width * scale;
  const height = image.size.height * scale;
  const cropWidth = Math.max(MIN_CROP_WIDTH, box.w * width + 2 * CROP_PADDING);
  const x = cropWidth / 2 - (box.x + box.w / 2) * width;
  const y = CROP_HEIGHT / 2 - (box.y + box.h / 2) * height;

  return (
    <View testID="token-crop" aria-hidden style={[styles.crop, { width: cropWidth }]}>
      <FullResolutionImage uri={image.uri} pixelSize={image.size} rect={{ x, y, width, height }} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  crop: {
    height: CROP_HEIGHT,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
}));
