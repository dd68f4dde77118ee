import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { StorageUsage } from "../../store/settings/storageUsage";
import { radii, spacing, useColors } from "../../theme";
import { Text } from "../ui";
import { formatByteCount } from "./formatByteCount";

export function StorageSummary({ usage }: { usage: StorageUsage }) {
  const { t } = useTranslation();
  const colors = useColors();
  const parts = [
    { label: t("settings.storage.images"), byteCount: usage.imageByteCount, color: colors.primary },
    { label: t("settings.storage.text"), byteCount: usage.textByteCount, color: colors.success },
  ];
  const counts = [
    t("settings.storage.boardCount", { count: usage.boardCount }),
    t("settings.storage.imageCount", { count: usage.imageCount }),
  ];

  return (
    <View style={styles.summary}>
      <View accessible style={styles.totals}>
        <View>
          <Text variant="caption" color="textMuted">
            {t("settings.storage.used")}
          </Text>
          <Text variant="title">{formatByteCount(usage.imageByteCount + usage.textByteCount)}</Text>
        </View>
        <Text variant="bodyMedium" color="textSecondary" style={styles.counts}>
          {counts.join(" · ")}
        </Text>
      </View>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        {parts
          .filter(({ byteCount }) => byteCount > 0)
          .map(({ label, byteCount, color }) => (
            <View
              key={label}
              style={[styles.barPart, { flex: byteCount, backgroundColor: color }]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, byteCount, color }) => (
          <View key={label} style={styles.legendEntry}>
            <View style={[styles.legendDot, { backgroundColor: color }]} />
            <Text variant="caption" color="textSecondary" style={styles.legendText}>
              {`${label} ${formatByteCount(byteCount)}`}
            </Text>
          </View>
        ))}
      </View>
      {usage.imageCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t("settings.storage.imageNote")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    columnGap: spacing.lg,
  },
  counts: { marginBottom: spacing.xs },
  bar: { flexDirection: "row", gap: 2, height: 10, overflow: "hidden", borderRadius: radii.pill },
  barPart: { minWidth: spacing.xs },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl, rowGap: spacing.xs },
  legendEntry: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: spacing.sm },
  legendDot: { width: 10, height: 10, borderRadius: radii.pill },
  legendText: { flexShrink: 1 },
});
