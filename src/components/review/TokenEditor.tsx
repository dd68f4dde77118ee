import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getTokenText } from "../../board/tokenText";
import { useAppDispatch } from "../../hooks/useStore";
import { tokenTextEdited } from "../../store/capture/captureSlice";
import { createStylesHook, radii, sizes, spacing } from "../../theme";
import type { Token } from "../../types";
import { IconButton, Text, TextField } from "../ui";
import { ConfidenceBadge } from "./ConfidenceBadge";
import { TokenCheckbox } from "./TokenCheckbox";
import { TokenCrop } from "./TokenCrop";
import type { CorrectedImage } from "./useCorrectedImage";
import { useToken } from "./useToken";
import type { TokenSelection } from "./useTokenSelection";

interface TokenEditorProps {
  tokenId: string;
  image: CorrectedImage | null;
  selection: TokenSelection;
}

/** The selected token's row: its field, and the crop that it was read from. */
export function TokenEditor({ tokenId, image, selection }: TokenEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const token = useToken(tokenId);
  const [restoreCount, setRestoreCount] = useState(0);
  if (token === undefined) {
    return null;
  }

  function restoreText({ text }: Token) {
    dispatch(tokenTextEdited({ tokenId, text }));
    setRestoreCount(restoreCount + 1);
  }

  return (
    <View style={styles.editor}>
      <View style={styles.fieldRow}>
        <TokenCheckbox token={token} />
        <TokenField key={restoreCount} token={token} selection={selection} />
        <ConfidenceBadge confidence={token.confidence} />
      </View>
      <View style={styles.sourceRow}>
        {image && <TokenCrop image={image} box={token.box} />}
        <Text variant="small" color="textSecondary" numberOfLines={2} style={styles.fill}>
          {t("review.readAs", { text: token.text })}
        </Text>
        {token.editedText !== null && (
          <IconButton
            icon="undo"
            label={t("review.restoreWord")}
            variant="plain"
            onPress={() => restoreText(token)}
          />
        )}
      </View>
    </View>
  );
}

/** Uncontrolled, because rewriting the value of a focused field ends pinyin composition on iOS. */
function TokenField({ token, selection }: { token: Token; selection: TokenSelection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [initialText] = useState(getTokenText(token));

  return (
    <TextField
      isLabelHidden
      label={t("review.wordField")}
      defaultValue={initialText}
      autoFocus={selection.isFocusRequested}
      autoCapitalize="none"
      returnKeyType="next"
      submitBehavior="submit"
      onFocus={selection.clearFocusRequest}
      onChangeText={(text) => dispatch(tokenTextEdited({ tokenId: token.id, text }))}
      onSubmitEditing={selection.selectNextToCheck}
      style={styles.field}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  editor: {
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.primarySoft,
  },
  fieldRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  field: { flex: 1, marginRight: spacing.sm },
  sourceRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginLeft: sizes.touchTarget + spacing.xs,
  },
  fill: { flex: 1 },
}));
