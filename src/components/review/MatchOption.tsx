import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import { useImageUri } from "../../hooks/useImageUri";
import type { BoardDraft } from "../../layoutAnalysis/boardDraft";
import { createStylesHook, radii, spacing, useWindowLayout } from "../../theme";
import { Badge, Icon, Text, Touchable } from "../ui";
import { describeDraft } from "./describeDraft";

interface MatchOptionProps {
  draft: BoardDraft;
  thumbnailPath: string | null;
  onPress: () => void;
}

/** "Match the whiteboard", with a summary of the board that it would create. */
export function MatchOption({ draft, thumbnailPath, onPress }: MatchOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useWindowLayout();
  const thumbnail = useImageUri(thumbnailPath);
  const { headline, counts } = describeDraft(draft, t);

  return (
    <Touchable
      aria-label={t("review.layout.match")}
      accessibilityHint={`${headline}. ${counts}`}
      onPress={onPress}
      style={styles.option}
    >
      {!isCompact && thumbnail.status !== "missing" && (
        <View aria-hidden style={styles.thumbnailFrame}>
          {thumbnail.status === "ready" && (
            <Image source={{ uri: thumbnail.uri }} resizeMode="contain" style={styles.fill} />
          )}
        </View>
      )}
      <View style={[styles.fill, styles.texts]}>
        <View style={styles.titleRow}>
          <Text variant={isCompact ? "label" : "subheading"}>{t("review.layout.match")}</Text>
          <Badge label={t("review.layout.suggested")} tone="accent" />
        </View>
        <Text color="textSecondary" numberOfLines={3}>
          {headline}
        </Text>
        <Text variant="caption" color="textSecondary">
          {counts}
        </Text>
      </View>
      {!isCompact && <Icon name="chevron-right" size={28} color="primary" />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg + spacing.xs,
    padding: spacing.lg,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.card,
    backgroundColor: colors.primarySoft,
  },
  thumbnailFrame: {
    width: 168,
    height: 112,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  fill: { flex: 1 },
  texts: { gap: spacing.xs },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
}));
