import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isBelowHighConfidence } from "../../board/confidence";
import { spacing, useWindowLayout } from "../../theme";
import { Badge, Button, Divider, EmptyState, MAX_BAR_FONT_SCALE, SwitchRow, Text } from "../ui";
import { createReviewRows } from "./reviewRows";
import type { TokenOutline } from "./reviewRows";
import { TokenList } from "./TokenList";
import type { CorrectedImage } from "./useCorrectedImage";
import type { TokenSelection } from "./useTokenSelection";

interface TokenPanelProps {
  tokens: TokenOutline[];
  image: CorrectedImage | null;
  selection: TokenSelection;
  /** Leaves the whole panel to the list while the keyboard is up. */
  isHeaderHidden: boolean;
}

export function TokenPanel({ tokens, image, selection, isHeaderHidden }: TokenPanelProps) {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const { isFiltered, setIsFiltered } = selection;
  const rows = useMemo(() => createReviewRows(tokens, isFiltered), [tokens, isFiltered]);
  const doubtfulCount = useMemo(
    () => tokens.filter((token) => isBelowHighConfidence(token.confidence)).length,
    [tokens],
  );

  return (
    <>
      <View style={isHeaderHidden && styles.hidden}>
        {!isShort && (
          <View style={styles.titleRow}>
            <Text role="heading" variant="labelLarge" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t("review.recognizedText")}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t("review.wordCount", { count: tokens.length })}
            </Text>
          </View>
        )}
        <SwitchRow
          label={t("review.lowConfidenceOnly")}
          accessibilityHint={t("review.wordCount", { count: doubtfulCount })}
          accessory={
            <Badge label={String(doubtfulCount)} tone={doubtfulCount > 0 ? "warning" : "neutral"} />
          }
          isOn={isFiltered}
          onChange={setIsFiltered}
          style={styles.filter}
        />
        <Divider />
      </View>
      {rows.length > 0 ? (
        // The key returns the list to its top when the filter changes.
        <TokenList key={String(isFiltered)} rows={rows} image={image} selection={selection} />
      ) : (
        <EmptyState
          icon="task-alt"
          tone="success"
          title={t("review.emptyFilter.title")}
          message={t("review.emptyFilter.message")}
        >
          <Button
            label={t("review.emptyFilter.showAll")}
            variant="secondary"
            onPress={() => setIsFiltered(false)}
          />
        </EmptyState>
      )}
    </>
  );
}

const SIDE_PADDING = spacing.lg + spacing.xs;

const styles = StyleSheet.create({
  hidden: { display: "none" },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: spacing.lg,
    paddingHorizontal: SIDE_PADDING,
  },
  filter: { paddingHorizontal: SIDE_PADDING },
});
