import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectSettings, updateSettings } from "../../store/settings/settingsSlice";
import { spacing, useWindowLayout } from "../../theme";
import { StorageFullError } from "../../types";
import type { ExportFormat } from "../../types";
import { SegmentedControl, Text, useToast } from "../ui";
import { SettingsSection } from "./SettingsSection";

const EXPORT_FORMATS: ExportFormat[] = ["markdown", "text"];

export function ExportSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isCompact } = useWindowLayout();
  const { defaultExport } = useAppSelector(selectSettings);

  async function saveFormat(format: ExportFormat) {
    try {
      await dispatch(updateSettings({ defaultExport: format }));
    } catch (error) {
      const isStorageFull = error instanceof StorageFullError;
      const message = t(isStorageFull ? "common.storageFull" : "settings.export.saveFailed");
      showToast({ message, tone: "error" });
    }
  }

  return (
    <SettingsSection title={t("settings.export.title")}>
      <View style={[styles.content, !isCompact && styles.row]}>
        <View style={styles.texts}>
          <Text variant="bodyMedium">{t("settings.export.defaultFormat")}</Text>
          <Text variant="caption" color="textMuted">
            {t("settings.export.description")}
          </Text>
        </View>
        <SegmentedControl
          label={t("settings.export.defaultFormat")}
          options={EXPORT_FORMATS.map((value) => ({
            value,
            label: t(`common.exportFormats.${value}`),
          }))}
          value={defaultExport}
          onChange={saveFormat}
        />
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  texts: { flexShrink: 1, gap: 2 },
});
