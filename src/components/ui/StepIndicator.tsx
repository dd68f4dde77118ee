import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook, radii, spacing, useWindowLayout } from "../../theme";
import { Icon } from "./Icon";
import { MAX_BAR_FONT_SCALE, Text } from "./Text";

interface StepIndicatorProps {
  stepNames: string[];
  currentIndex: number;
}

/** Sits in the header band. A compact window names only the current step. */
export function StepIndicator({ stepNames, currentIndex }: StepIndicatorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isWide } = useWindowLayout();
  const label = t("common.step", {
    number: currentIndex + 1,
    total: stepNames.length,
    name: stepNames[currentIndex],
  });

  return (
    <View accessible role="heading" aria-label={label} style={styles.steps}>
      {stepNames.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && !isCompact && (
            <View style={[styles.connector, isWide && styles.wideConnector]} />
          )}
          <StepMarker index={index} currentIndex={currentIndex} />
          {(!isCompact || index === currentIndex) && (
            <Text
              variant={index === currentIndex ? "label" : "bodyMedium"}
              color={index > currentIndex ? "onHeaderMuted" : "onHeader"}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.name}
            >
              {name}
            </Text>
          )}
        </Fragment>
      ))}
    </View>
  );
}

function StepMarker({ index, currentIndex }: { index: number; currentIndex: number }) {
  const styles = useStyles();
  const isUpcoming = index > currentIndex;

  return (
    <View style={[styles.marker, isUpcoming && styles.upcomingMarker]}>
      {index < currentIndex ? (
        <Icon name="check" size={16} color="header" />
      ) : (
        <Text
          variant="small"
          color={isUpcoming ? "onHeaderMuted" : "header"}
          allowFontScaling={false}
        >
          {index + 1}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  steps: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  connector: {
    width: spacing.md,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.onHeaderMuted,
    opacity: 0.4,
  },
  wideConnector: { width: spacing.xxl, marginHorizontal: spacing.xs },
  marker: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.onHeader,
  },
  upcomingMarker: {
    backgroundColor: "transparent",
    borderWidth: 1,
    borderColor: colors.onHeaderMuted,
  },
}));
