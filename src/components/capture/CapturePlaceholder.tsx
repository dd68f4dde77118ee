import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useColors } from "../../theme";
import { Button, EmptyState } from "../ui";

interface CapturePlaceholderProps {
  status: "loading" | "unavailable" | "imageDeleted";
  onBack: () => void;
}

/** Fills a screen of the capture flow that has no capture or photo to show. */
export function CapturePlaceholder({ status, onBack }: CapturePlaceholderProps) {
  const { t } = useTranslation();
  const colors = useColors();

  if (status === "loading") {
    return (
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={t("common.loading")}
        style={styles.fill}
      />
    );
  }
  return (
    <EmptyState
      icon={status === "imageDeleted" ? "hide-image" : "error-outline"}
      tone="neutral"
      title={t(`capture.${status}.title`)}
      message={t(`capture.${status}.message`)}
    >
      <Button label={t("capture.goBack")} onPress={onBack} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
