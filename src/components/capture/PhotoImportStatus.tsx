import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { ImportFailure, PhotoImport } from "../../hooks/usePhotoImport";
import { useServices } from "../../hooks/useServices";
import { createStylesHook, spacing, useColors } from "../../theme";
import { Button, Card, Sheet, Text, useAnnouncement } from "../ui";

/** Covers its parent during an import, and explains an import that failed. */
export function PhotoImportStatus({ photoImport }: { photoImport: PhotoImport }) {
  if (photoImport.failure !== null) {
    return <FailureSheet failure={photoImport.failure} onClose={photoImport.dismissFailure} />;
  }
  return photoImport.isImporting ? <ProgressOverlay /> : null;
}

function ProgressOverlay() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  useAnnouncement(t("capture.importing"));

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Card style={styles.card}>
        <ActivityIndicator size="large" color={colors.primary} aria-hidden />
        <Text variant="bodyMedium">{t("capture.importing")}</Text>
      </Card>
    </View>
  );
}

function FailureSheet({ failure, onClose }: { failure: ImportFailure; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { systemSettings } = useServices();
  const title = t(`capture.importFailures.${failure}.title`);
  const isDenied = failure === "denied";
  useAnnouncement(title);

  function openSettings() {
    onClose();
    void systemSettings.openSettings();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(isDenied ? "common.cancel" : "capture.dismiss")}
            variant={isDenied ? "secondary" : "primary"}
            onPress={onClose}
            style={styles.button}
          />
          {isDenied && (
            <Button label={t("common.openSettings")} onPress={openSettings} style={styles.button} />
          )}
        </>
      }
    >
      <Text color="textSecondary">{t(`capture.importFailures.${failure}.message`)}</Text>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { alignItems: "center", justifyContent: "center", backgroundColor: colors.backdrop },
  card: { alignItems: "center", gap: spacing.lg, margin: spacing.lg, padding: spacing.xxl },
  button: { flexGrow: 1, minWidth: 128 },
}));
