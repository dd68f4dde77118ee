import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";

import { useImageUri } from "../../hooks/useImageUri";
import { createStylesHook, radii, useWindowLayout } from "../../theme";
import { Icon } from "../ui";
import type { IconName } from "../ui";

const REGULAR_SIZE = { width: 140, height: 88 };
const COMPACT_SIZE = { width: 72, height: 72 };

export function useThumbnailSize() {
  return useWindowLayout().isCompact ? COMPACT_SIZE : REGULAR_SIZE;
}

interface ThumbnailProps {
  path: string | null;
  /** Shown when there is no image, or its file is missing or unreadable. */
  fallbackIcon: IconName;
}

export function Thumbnail({ path, fallbackIcon }: ThumbnailProps) {
  const styles = useStyles();
  const size = useThumbnailSize();
  const image = useImageUri(path);
  const [unreadablePath, setUnreadablePath] = useState<string | null>(null);
  const isMissing = image.status === "missing" || path === unreadablePath;

  return (
    <View aria-hidden style={[styles.frame, size]}>
      {isMissing && <Icon name={fallbackIcon} size={32} />}
      {image.status === "ready" && !isMissing && (
        <Image
          source={{ uri: image.uri }}
          resizeMode="cover"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onError={() => setUnreadablePath(path)}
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
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md - 2,
    backgroundColor: colors.surfaceMuted,
  },
}));
