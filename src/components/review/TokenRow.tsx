import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getTokenText } from "../../board/tokenText";
import { sizes, spacing } from "../../theme";
import { Icon, Text, Touchable } from "../ui";
import { ConfidenceBadge } from "./ConfidenceBadge";
import { TokenCheckbox } from "./TokenCheckbox";
import { useToken } from "./useToken";

interface TokenRowProps {
  tokenId: string;
  onEdit: (tokenId: string) => void;
}

export const TokenRow = memo(function TokenRow({ tokenId, onEdit }: TokenRowProps) {
  const { t } = useTranslation();
  const token = useToken(tokenId);
  if (token === undefined) {
    return null;
  }
  // A token whose text was cleared adds nothing to the board, so it looks excluded.
  const isBlank = getTokenText(token).trim() === "";
  const text = isBlank ? token.text : getTokenText(token);
  const isDropped = isBlank || !token.included;

  return (
    <View style={styles.row}>
      <TokenCheckbox token={token} />
      <Touchable
        aria-label={t("review.editWord", { text })}
        onPress={() => onEdit(tokenId)}
        style={styles.textButton}
      >
        <Text
          variant="bodyLarge"
          color={isDropped ? "textMuted" : "text"}
          style={[styles.text, isDropped && styles.droppedText]}
        >
          {text}
        </Text>
        {token.editedText !== null && <Icon name="edit" size={16} />}
      </Touchable>
      <ConfidenceBadge confidence={token.confidence} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg + spacing.xs,
  },
  textButton: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
  droppedText: { textDecorationLine: "line-through" },
});
