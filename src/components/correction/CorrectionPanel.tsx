import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { FULL_FRAME } from "../../imaging/quadrilateral";
import { radii, spacing, useWindowLayout } from "../../theme";
import type { Rotation } from "../../types";
import { useIsSideBySide } from "../capture/StageLayout";
import { Button, Divider, IconButton, SwitchRow, Text } from "../ui";
import { ContrastSlider } from "./ContrastSlider";
import { ResultPreview } from "./ResultPreview";
import type { CorrectionDraft } from "./useCorrectionDraft";
import type { PreviewImage } from "./useCorrectionPreview";

interface CorrectionPanelProps {
  draft: CorrectionDraft;
  previewImage: PreviewImage;
}

/** The live result and the controls: a column, two columns on a portrait tablet, or dense on a phone. */
export function CorrectionPanel({ draft, previewImage }: CorrectionPanelProps) {
  const { t } = useTranslation();
  const { isCompact, isShort } = useWindowLayout();
  const isSideBySide = useIsSideBySide();
  const isDense = isCompact || isShort;
  const hasTwoColumns = !isDense && !isSideBySide;
  const { removeShadows, monochrome, contrast } = draft.correction;
  const scrollViewRef = useRef<ScrollView>(null);
  const hasInvalidCorners = draft.cornerValidity !== "valid";

  // The reason why Continue is disabled appears at the top, in place of the result.
  useEffect(() => {
    if (hasInvalidCorners) {
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [hasInvalidCorners]);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[
        isDense ? styles.denseContent : styles.content,
        hasTwoColumns && styles.twoColumns,
      ]}
    >
      <View style={[styles.result, isDense && styles.row, hasTwoColumns && styles.fill]}>
        {!isDense && (
          <Text variant="overline" color="textMuted">
            {t("correction.result")}
          </Text>
        )}
        <ResultPreview
          image={previewImage}
          cornerValidity={draft.cornerValidity}
          isDense={isDense}
        />
        <FramingButtons draft={draft} isStacked={isDense} />
      </View>
      <View style={hasTwoColumns && styles.fill}>
        <SwitchRow
          icon="auto-fix-high"
          label={t("correction.removeShadows")}
          isOn={removeShadows}
          onChange={(isOn) => draft.update({ removeShadows: isOn })}
        />
        <Divider />
        <SwitchRow
          icon="filter-b-and-w"
          label={t("correction.monochrome")}
          isOn={monochrome}
          onChange={(isOn) => draft.update({ monochrome: isOn })}
        />
        <Divider />
        <ContrastSlider
          contrast={contrast}
          hasScaleLabels={!isDense}
          onChange={(value) => draft.update({ contrast: value })}
        />
      </View>
    </ScrollView>
  );
}

function FramingButtons({ draft, isStacked }: { draft: CorrectionDraft; isStacked: boolean }) {
  const { t } = useTranslation();

  function rotateBy(degrees: Rotation) {
    draft.update({ rotation: ((draft.correction.rotation + degrees) % 360) as Rotation });
  }

  return (
    <View style={isStacked ? styles.stackedButtons : styles.buttonRow}>
      <View style={[styles.row, styles.grow]}>
        <IconButton
          icon="rotate-left"
          label={t("correction.rotateLeft")}
          variant="secondary"
          onPress={() => rotateBy(270)}
          style={styles.rotateButton}
        />
        <IconButton
          icon="rotate-right"
          label={t("correction.rotateRight")}
          variant="secondary"
          onPress={() => rotateBy(90)}
          style={styles.rotateButton}
        />
      </View>
      <Button
        icon="crop-free"
        label={t("correction.fullPhoto")}
        variant="secondary"
        onPress={() => draft.update({ corners: FULL_FRAME })}
        style={styles.grow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg + spacing.xs },
  denseContent: { gap: spacing.xs, padding: spacing.md, paddingBottom: spacing.xs },
  twoColumns: { flexDirection: "row", alignItems: "center", gap: spacing.xxl },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: "row", gap: spacing.sm },
  result: { gap: spacing.sm },
  buttonRow: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  stackedButtons: { gap: spacing.sm, maxWidth: "60%" },
  rotateButton: { flexGrow: 1, borderRadius: radii.control },
});
