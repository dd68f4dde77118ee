import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import type { ViewStyle } from "react-native";

import { useImageUri } from "../../hooks/useImageUri";
import { getCorrectedSize } from "../../imaging/quadrilateral";
import { createStylesHook, overlayColors, radii, shadows, spacing } from "../../theme";
import type { Box, Capture, Token } from "../../types";
import { Icon, IconButton, Skeleton, Text } from "../ui";
import { FRAME_ASPECT_RATIO, getFullViewport, getZoomedViewport } from "./sourceViewport";

const WHOLE_IMAGE: Box = { x: 0, y: 0, w: 1, h: 1 };
/** A zoom that enlarges the image by less than this factor is not worth a button. */
const MIN_TOGGLE_ZOOM = 1.1;

interface SourceImageProps {
  capture: Capture;
  tokens: Token[];
}

/** Positions `box` in a parent that shows `viewport`. Percentages need no measuring. */
function getBoxStyle(box: Box, viewport: Box) {
  return {
    position: "absolute",
    left: `${(100 * (box.x - viewport.x)) / viewport.w}%`,
    top: `${(100 * (box.y - viewport.y)) / viewport.h}%`,
    width: `${(100 * box.w) / viewport.w}%`,
    height: `${(100 * box.h) / viewport.h}%`,
  } satisfies ViewStyle;
}

/** The zoom button moves to the other half of the frame, so that it never covers the item. */
function isInLowerHalf(box: Box, viewport: Box): boolean {
  return box.y > viewport.y + viewport.h / 2;
}

export function SourceImage({ capture, tokens }: SourceImageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const image = useImageUri(capture.correctedPath);
  const [isZoomed, setIsZoomed] = useState(true);
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);

  if (image.status === "loading") {
    return <Skeleton style={styles.frame} />;
  }

  if (image.status === "missing" || image.uri === unreadableUri) {
    const cause = capture.correctedPath === null ? "imageDeleted" : "imageMissing";
    return (
      <View accessible style={styles.notice}>
        <Icon name="hide-image" size={32} />
        <Text variant="label">{t(`source.${cause}.title`)}</Text>
        <Text variant="caption" color="textMuted" style={styles.noticeMessage}>
          {t(`source.${cause}.message`)}
        </Text>
      </View>
    );
  }

  const imageSize = getCorrectedSize(capture.corners, capture, capture.rotation);
  const boxes = tokens.map((token) => token.box);
  const fullViewport = getFullViewport(imageSize);
  const zoomedViewport = getZoomedViewport(boxes, imageSize);
  const viewport = isZoomed ? zoomedViewport : fullViewport;

  return (
    <View>
      <View accessible role="img" aria-label={t("source.image")} style={styles.frame}>
        <Image
          source={{ uri: image.uri }}
          resizeMode="stretch"
          // Android otherwise downsamples the file, which blurs the zoomed text.
          resizeMethod="none"
          onError={() => setUnreadableUri(image.uri)}
          style={getBoxStyle(WHOLE_IMAGE, viewport)}
        />
        {tokens.map(({ id, box }) => (
          <View
            key={id}
            testID="source-highlight"
            style={[styles.highlight, getBoxStyle(box, viewport)]}
          />
        ))}
      </View>
      {fullViewport.w / zoomedViewport.w >= MIN_TOGGLE_ZOOM && (
        <IconButton
          icon={isZoomed ? "zoom-out" : "zoom-in"}
          label={isZoomed ? t("source.showWholePhoto") : t("source.zoomToItem")}
          onPress={() => setIsZoomed(!isZoomed)}
          style={[
            styles.zoomButton,
            isInLowerHalf(boxes[0], viewport) ? styles.top : styles.bottom,
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: "100%",
    aspectRatio: FRAME_ASPECT_RATIO,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  // An outline is drawn outside the box, so it does not cover the strokes of the text.
  highlight: {
    borderRadius: 3,
    outlineWidth: 2,
    outlineStyle: "solid",
    outlineColor: overlayColors.accent,
    backgroundColor: `${overlayColors.accent}1F`,
  },
  zoomButton: {
    position: "absolute",
    right: spacing.sm,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  top: { top: spacing.sm },
  bottom: { bottom: spacing.sm },
  notice: {
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  noticeMessage: { textAlign: "center" },
}));
