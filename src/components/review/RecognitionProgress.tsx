import { useTranslation } from "react-i18next";
import { Image, ScrollView, View } from "react-native";

import { useImageUri } from "../../hooks/useImageUri";
import { useAppSelector } from "../../hooks/useStore";
import { selectRecognitionProgress } from "../../store/capture/captureSlice";
import { createStylesHook, overlayColors, radii, spacing, useWindowLayout } from "../../theme";
import type { Capture } from "../../types";
import { Button, Card, ProgressBar, Text, useAnnouncement } from "../ui";

interface RecognitionProgressProps {
  capture: Capture;
  onCancel: () => void;
}

export function RecognitionProgress({ capture, onCancel }: RecognitionProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const fraction = useAppSelector(selectRecognitionProgress);
  const thumbnail = useImageUri(capture.thumbnailPath);
  const title = t("review.progress.title");
  useAnnouncement(title);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        {!isShort && (
          <View aria-hidden style={styles.thumbnailFrame}>
            {thumbnail.status === "ready" && (
              <Image source={{ uri: thumbnail.uri }} style={styles.thumbnail} />
            )}
            <View style={[styles.scannedArea, { height: `${fraction * 100}%` }]} />
          </View>
        )}
        <View style={styles.texts}>
          <Text role="heading" variant="subheading" style={styles.text}>
            {title}
          </Text>
          <Text color="textMuted" style={styles.text}>
            {t("review.progress.message")}
          </Text>
        </View>
        <ProgressBar label={title} fraction={fraction} />
        <Button label={t("common.cancel")} variant="secondary" onPress={onCancel} />
      </Card>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.lg },
  card: { width: "100%", maxWidth: 400, gap: spacing.xl, padding: spacing.xl },
  thumbnailFrame: {
    aspectRatio: 4 / 3,
    borderRadius: radii.md,
    backgroundColor: colors.stage,
    overflow: "hidden",
  },
  thumbnail: { flex: 1 },
  scannedArea: {
    position: "absolute",
    width: "100%",
    borderBottomWidth: 2,
    borderBottomColor: overlayColors.outline,
    backgroundColor: `${overlayColors.outline}33`,
  },
  texts: { gap: spacing.xs },
  text: { textAlign: "center" },
}));
