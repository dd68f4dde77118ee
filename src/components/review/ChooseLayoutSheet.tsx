import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getIncludedTokens, groupTokensByLine } from "../../board/tokenText";
import { useAppSelector } from "../../hooks/useStore";
import { createLineDraft } from "../../layoutAnalysis/createLineDraft";
import { selectTokens } from "../../store/capture/captureSlice";
import { spacing, useWindowLayout } from "../../theme";
import type { BoardLayout, Capture } from "../../types";
import { WriteFailureBanner } from "../capture/WriteFailureBanner";
import { Sheet, Text } from "../ui";
import { LayoutOption } from "./LayoutOption";
import { MatchOption } from "./MatchOption";
import { useBoardCreation } from "./useBoardCreation";
import { useMatchDraft } from "./useMatchDraft";

const LAYOUTS: BoardLayout[] = ["checklist", "kanban", "notes"];

interface ChooseLayoutSheetProps {
  capture: Capture;
  onCreated: (boardId: string) => void;
  onClose: () => void;
}

export function ChooseLayoutSheet({ capture, onCreated, onClose }: ChooseLayoutSheetProps) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const tokens = useAppSelector(selectTokens);
  const [today] = useState(() => new Date());
  const { createBoard, isCreating, failure } = useBoardCreation(capture.id, onCreated);

  const lineCount = useMemo(() => groupTokensByLine(getIncludedTokens(tokens)).length, [tokens]);
  const matchDraft = useMatchDraft(capture, tokens, today);
  // The sheet opens a few frames later, so that its options do not move.
  if (matchDraft === undefined) {
    return null;
  }

  return (
    <Sheet
      title={t("review.layout.title")}
      maxWidth={760}
      isDismissible={!isCreating}
      onClose={onClose}
    >
      {failure !== null && <WriteFailureBanner failure={failure} />}
      {matchDraft && (
        <MatchOption
          draft={matchDraft}
          thumbnailPath={capture.thumbnailPath}
          onPress={() => createBoard(matchDraft)}
        />
      )}
      <Text variant="overline" color="textMuted">
        {t(matchDraft ? "review.layout.orPerLine" : "review.layout.perLine")}
      </Text>
      <View style={[styles.options, !isCompact && styles.row]}>
        {LAYOUTS.map((layout) => (
          <LayoutOption
            key={layout}
            layout={layout}
            lineCount={lineCount}
            onPress={() => createBoard(createLineDraft(tokens, layout, today))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.md }, row: { flexDirection: "row" } });
