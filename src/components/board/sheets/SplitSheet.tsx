import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getTextSegments } from "../../../board/textSegments";
import { useAppDispatch } from "../../../hooks/useStore";
import { splitItemAt } from "../../../store/board";
import { createStylesHook, radii, sizes, spacing } from "../../../theme";
import { Button, Sheet, Text, Touchable } from "../../ui";
import { useEditorActions } from "../editorContext";
import type { ItemSheetProps } from "./itemSheetProps";

/** Splits an item without the keyboard: the user picks the word that starts the second item. */
export function SplitSheet({ item }: ItemSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { closeSheet } = useEditorActions();
  const segments = getTextSegments(item.text);
  const [splitOffset, setSplitOffset] = useState(segments[Math.floor(segments.length / 2)].offset);

  function splitItem() {
    closeSheet();
    dispatch(splitItemAt(item.id, splitOffset));
  }

  return (
    <Sheet
      title={t("board.split.title")}
      onClose={closeSheet}
      maxWidth={560}
      footer={<Button label={t("board.split.confirm")} icon="call-split" onPress={splitItem} />}
    >
      <Text color="textSecondary">{t("board.split.instruction")}</Text>
      <View role="radiogroup" aria-label={t("board.split.instruction")} style={styles.segments}>
        {segments.map(({ text, offset }, index) => (
          <Touchable
            key={offset}
            role="radio"
            aria-checked={offset === splitOffset}
            aria-disabled={index === 0}
            onPress={() => index > 0 && setSplitOffset(offset)}
            style={[styles.segment, offset >= splitOffset && styles.movedSegment]}
          >
            <Text variant="bodyMedium" color={offset >= splitOffset ? "onPrimary" : "text"}>
              {text}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  segments: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs + 2 },
  segment: {
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  movedSegment: { backgroundColor: colors.primary },
}));
