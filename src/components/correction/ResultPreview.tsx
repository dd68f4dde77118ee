import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

import { createStylesHook, radii } from "../../theme";
import { Icon, Skeleton } from "../ui";
import type { PreviewImage } from "./useCorrectionPreview";

interface ResultPreviewProps {
  image: PreviewImage;
  /** The corners are invalid, so `image` shows an earlier state. */
  isOutdated: boolean;
  style: StyleProp<ViewStyle>;
}

export function ResultPreview({ image, isOutdated, style }: ResultPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      {image.status === "loading" && <Skeleton style={StyleSheet.absoluteFill} />}
      {image.status === "failed" && <Icon name="broken-image" size={32} />}
      {image.status === "ready" && (
        <Image
          accessible
          aria-label={t("correction.resultPreview")}
          source={{ uri: image.uri }}
          resizeMode="contain"
          fadeDuration={0}
          style={[StyleSheet.absoluteFill, isOutdated && styles.outdated]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.background,
    overflow: "hidden",
  },
  outdated: { opacity: 0.25 },
}));
