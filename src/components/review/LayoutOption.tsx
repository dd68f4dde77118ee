import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook, radii, spacing, useWindowLayout } from "../../theme";
import type { BoardLayout } from "../../types";
import { Text, Touchable } from "../ui";
import { LayoutIllustration } from "./LayoutIllustration";

interface LayoutOptionProps {
  layout: BoardLayout;
  lineCount: number;
  onPress: () => void;
}

/** One of the three layouts that make one item from each line. */
export function LayoutOption({ layout, lineCount, onPress }: LayoutOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isShort } = useWindowLayout();
  const name = t(`common.layouts.${layout}`);
  const summary = t(`review.layout.lineCounts.${layout}`, {
    count: lineCount,
    column: t("common.columns.toDo"),
  });

  return (
    <Touchable
      aria-label={name}
      accessibilityHint={summary}
      onPress={onPress}
      style={[styles.option, isCompact ? styles.row : styles.fill]}
    >
      {!isShort && (
        <View aria-hidden style={[styles.picture, isCompact && styles.compactPicture]}>
          <LayoutIllustration layout={layout} />
        </View>
      )}
      <View style={isCompact && styles.fill}>
        <Text variant="labelLarge">{name}</Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    gap: spacing.md,
    padding: spacing.md + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  row: { flexDirection: "row", alignItems: "center", padding: spacing.sm + 2 },
  fill: { flex: 1 },
  picture: { height: 92, borderRadius: radii.md, backgroundColor: colors.background },
  compactPicture: { width: 104, height: 56 },
}));
