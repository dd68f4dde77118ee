import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "../../hooks/useStore";
import { selectHasPendingSave, selectHasUnsavedTitle, selectSaveError } from "../../store/board";
import { spacing } from "../../theme";
import { Icon, MAX_BAR_FONT_SCALE, Text } from "../ui";

const STATUS_ICONS = { saved: "check", saving: "sync", unsaved: "error-outline" } as const;

export function SaveStatus() {
  const { t } = useTranslation();
  const status = useAppSelector((state) => {
    if (selectSaveError(state) !== null || selectHasUnsavedTitle(state)) {
      return "unsaved";
    }
    return selectHasPendingSave(state) ? "saving" : "saved";
  });

  return (
    <View style={styles.status}>
      <Icon name={STATUS_ICONS[status]} size={18} color="onHeader" />
      <Text
        variant="caption"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {t(`board.saveStatus.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  label: { flexShrink: 1 },
});
