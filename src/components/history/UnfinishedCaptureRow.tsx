import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDateFormat } from "../../i18n/useDateFormat";
import { spacing, useWindowLayout } from "../../theme";
import type { Capture, OcrStatus } from "../../types";
import { Badge, Button, Card, Text } from "../ui";
import type { IconName, Tone } from "../ui";
import { rowStyles } from "./rowStyles";
import { Thumbnail } from "./Thumbnail";
import { useIsRowNarrow } from "./useIsRowNarrow";

const STATUS_BADGES: Record<OcrStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: "warning", icon: "crop" },
  running: { tone: "warning", icon: "hourglass-empty" },
  done: { tone: "warning", icon: "spellcheck" },
  failed: { tone: "danger", icon: "error-outline" },
};

interface UnfinishedCaptureRowProps {
  capture: Capture;
  onResume: (capture: Capture) => void;
  onDiscard: (capture: Capture) => void;
}

export const UnfinishedCaptureRow = memo(function UnfinishedCaptureRow({
  capture,
  onResume,
  onDiscard,
}: UnfinishedCaptureRowProps) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const isNarrow = useIsRowNarrow();
  const { formatRecentDate } = useDateFormat();
  const buttonStyle = isNarrow && styles.narrowButton;

  const actions = (
    <View style={[styles.actions, isNarrow && styles.narrowActions]}>
      <Button
        label={t("history.unfinished.discard")}
        variant="muted"
        onPress={() => onDiscard(capture)}
        style={buttonStyle}
      />
      <Button
        label={t("history.unfinished.resume")}
        variant="secondary"
        onPress={() => onResume(capture)}
        style={buttonStyle}
      />
    </View>
  );

  return (
    <Card>
      <View style={rowStyles.row}>
        <Thumbnail path={capture.thumbnailPath} fallbackIcon="hide-image" />
        <View style={[rowStyles.texts, isCompact && rowStyles.compactTexts]}>
          <Text variant={isCompact ? "label" : "labelLarge"}>{t("history.unfinished.title")}</Text>
          <View style={rowStyles.details}>
            <Badge
              label={t(`history.unfinished.status.${capture.ocrStatus}`)}
              {...STATUS_BADGES[capture.ocrStatus]}
            />
            <Text variant={isCompact ? "small" : "caption"} color="textMuted">
              {formatRecentDate(new Date(capture.createdAt))}
            </Text>
          </View>
        </View>
        {!isNarrow && actions}
      </View>
      {isNarrow && actions}
    </Card>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  narrowActions: { padding: spacing.md, paddingTop: 0 },
  narrowButton: { flexGrow: 1 },
});
