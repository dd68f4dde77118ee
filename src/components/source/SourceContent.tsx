import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectItem } from "../../store/board";
import { selectSource, selectSourceTokensById } from "../../store/source/sourceSlice";
import { syncSource } from "../../store/source/syncSource";
import { spacing } from "../../theme";
import type { Token } from "../../types";
import { ConfidenceBadge } from "../review/ConfidenceBadge";
import { Button, EmptyStateContent, Skeleton, Text } from "../ui";
import { SourceImage } from "./SourceImage";
import { FRAME_ASPECT_RATIO } from "./sourceViewport";

/** The confidence belongs to the recognized text, so a correction is shown after it. */
function getChipText({ text, editedText }: Token): string {
  return editedText === null ? text : `${text} → ${editedText}`;
}

/** The body of both the Source panel and the Source sheet. */
export function SourceContent({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status, capture } = useAppSelector(selectSource);
  const tokensById = useAppSelector(selectSourceTokensById);
  const tokenIds = useAppSelector((state) => selectItem(state, itemId)?.sourceTokenIds) ?? [];
  const tokens = tokenIds.flatMap((tokenId) => tokensById.get(tokenId) ?? []);
  const getTexts = (state: "failed" | "unrecognized" | "typed") => ({
    title: t(`source.${state}.title`),
    message: t(`source.${state}.message`),
  });

  if (tokenIds.length > 0 && status === "loading") {
    return <Skeleton style={styles.skeleton} />;
  }
  if (tokenIds.length > 0 && status === "failed") {
    return (
      <EmptyStateContent icon="error-outline" tone="danger" {...getTexts("failed")}>
        <Button label={t("common.retry")} onPress={() => dispatch(syncSource())} />
      </EmptyStateContent>
    );
  }
  if (tokenIds.length > 0 && capture !== null && capture.ocrStatus !== "done") {
    return <EmptyStateContent icon="document-scanner" {...getTexts("unrecognized")} />;
  }
  if (capture === null || tokens.length === 0) {
    return <EmptyStateContent icon="keyboard" {...getTexts("typed")} />;
  }

  return (
    <View style={styles.content}>
      <SourceImage capture={capture} tokens={tokens} />
      <Text variant="overline" color="textMuted" style={styles.chipsTitle}>
        {t("source.recognizedAs")}
      </Text>
      <View style={styles.chips}>
        {tokens.map((token) => (
          <ConfidenceBadge key={token.id} text={getChipText(token)} confidence={token.confidence} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { width: "100%", aspectRatio: FRAME_ASPECT_RATIO },
  content: { gap: spacing.sm },
  chipsTitle: { marginTop: spacing.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs + 2 },
});
