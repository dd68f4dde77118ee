import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useWindowLayout } from "../../theme";
import { Button, Footer, MAX_BAR_FONT_SCALE, Text } from "../ui";

export const CORRECTION_PANEL_WIDTH = 332;

interface CorrectionFooterProps {
  hint: string;
  isContinueDisabled: boolean;
  isSaving: boolean;
  onReset: () => void;
  onContinue: () => void;
}

export function CorrectionFooter({
  hint,
  isContinueDisabled,
  isSaving,
  onReset,
  onContinue,
}: CorrectionFooterProps) {
  const { t } = useTranslation();
  const { isCompact, isWide } = useWindowLayout();

  return (
    <Footer>
      <Button icon="restart-alt" label={t("correction.reset")} variant="plain" onPress={onReset} />
      {!isCompact && (
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.hint}
        >
          {hint}
        </Text>
      )}
      <Button
        size="large"
        label={t("correction.continue")}
        trailingIcon="arrow-forward"
        disabled={isContinueDisabled}
        isBusy={isSaving}
        onPress={onContinue}
        style={[isCompact && styles.fill, isWide && styles.panelWidth]}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1, textAlign: "center" },
  fill: { flex: 1 },
  panelWidth: { width: CORRECTION_PANEL_WIDTH },
});
