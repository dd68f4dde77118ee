import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import type { CornerValidity } from "../../imaging/quadrilateral";
import { createStylesHook, radii, spacing } from "../../theme";
import { Icon, Skeleton, Text, useAnnouncement } from "../ui";
import type { PreviewImage } from "./useCorrectionPreview";

interface ResultPreviewProps {
  image: PreviewImage;
  cornerValidity: CornerValidity;
  /** Fills the space beside the buttons on a phone. */
  isDense: boolean;
}

/** The corrected image, or the reason why the corners give none. */
export function ResultPreview({ image, cornerValidity, isDense }: ResultPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const frameStyle = [styles.frame, isDense ? styles.denseFrame : styles.largeFrame];
  const problem = cornerValidity === "valid" ? null : cornerValidity;
  useAnnouncement(problem && t(`correction.invalidCorners.${problem}.title`));

  if (problem !== null) {
    return (
      <View role="alert" style={[frameStyle, styles.problem]}>
        <Icon name="error-outline" size={isDense ? 24 : 32} color="danger" />
        <Text variant="label" color="danger" style={styles.text}>
          {t(`correction.invalidCorners.${problem}.title`)}
        </Text>
        {!isDense && (
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {t(`correction.invalidCorners.${problem}.message`)}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={frameStyle}>
      {image.status === "loading" && <Skeleton style={StyleSheet.absoluteFill} />}
      {image.status === "failed" && (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {t("correction.previewFailed")}
        </Text>
      )}
      {image.status === "ready" && (
        <Image
          accessible
          aria-label={t("correction.resultPreview")}
          source={{ uri: image.uri }}
          resizeMode="contain"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.background,
    overflow: "hidden",
  },
  denseFrame: { flex: 1 },
  largeFrame: { minHeight: 196, marginBottom: spacing.sm },
  problem: { borderColor: colors.dangerSoft, backgroundColor: colors.dangerSoft },
  text: { textAlign: "center" },
}));
