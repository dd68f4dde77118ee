import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, useWindowLayout } from "../../theme";
import { Button, Footer, IconButton } from "../ui";

export const REVIEW_PANEL_WIDTH = 388;

interface ReviewFooterProps {
  canRecorrect: boolean;
  primaryLabel: string;
  onRecorrect: () => void;
  onNextToCheck: () => void;
  onPrimary: () => void;
}

export function ReviewFooter({
  canRecorrect,
  primaryLabel,
  onRecorrect,
  onNextToCheck,
  onPrimary,
}: ReviewFooterProps) {
  const { t } = useTranslation();
  const { isCompact, isWide } = useWindowLayout();
  const recorrectProps = {
    icon: "crop",
    label: t("review.recorrect"),
    variant: "plain",
    disabled: !canRecorrect,
    accessibilityHint: canRecorrect ? undefined : t("capture.imageDeleted.title"),
    onPress: onRecorrect,
  } as const;

  return (
    <Footer>
      {isCompact ? <IconButton {...recorrectProps} /> : <Button {...recorrectProps} />}
      {!isCompact && <View style={styles.spacer} />}
      <Button
        size={isCompact ? "medium" : "large"}
        label={t("review.nextToCheck")}
        trailingIcon={isCompact ? undefined : "expand-more"}
        variant="secondary"
        onPress={onNextToCheck}
        style={[styles.button, isCompact && styles.compactButton]}
      />
      <Button
        size={isCompact ? "medium" : "large"}
        label={primaryLabel}
        trailingIcon={isCompact ? undefined : "arrow-forward"}
        onPress={onPrimary}
        style={[styles.button, isCompact && styles.compactButton, isWide && styles.panelButton]}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  spacer: { flex: 1 },
  button: { flexShrink: 1 },
  compactButton: { flex: 1, paddingHorizontal: spacing.sm },
  panelButton: { width: REVIEW_PANEL_WIDTH, marginLeft: spacing.md },
});
