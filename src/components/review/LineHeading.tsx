import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppDispatch } from "../../hooks/useStore";
import { tokenInclusionChanged } from "../../store/capture/captureSlice";
import { sizes, spacing } from "../../theme";
import { Text, Touchable } from "../ui";
import type { LineRow } from "./reviewRows";

export const LineHeading = memo(function LineHeading({ row }: { row: LineRow }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { lineNumber, tokenIds, hasIncludedToken } = row;
  const action = hasIncludedToken ? "excludeLine" : "includeLine";

  return (
    <View style={styles.heading}>
      <Text variant="overline" color="textMuted" style={styles.number}>
        {t("review.line", { number: lineNumber })}
      </Text>
      <Touchable
        aria-label={t(`review.${action}Number`, { number: lineNumber })}
        onPress={() => dispatch(tokenInclusionChanged({ tokenIds, included: !hasIncludedToken }))}
        style={styles.button}
      >
        <Text variant="captionMedium" color="primary">
          {t(`review.${action}`)}
        </Text>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.lg + spacing.xs,
  },
  number: { flex: 1 },
  button: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
