import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../../theme";
import type { Item } from "../../../types";
import { Text, Touchable } from "../../ui";
import { useEditorActions } from "../editorContext";
import type { CaretPosition } from "../editorContext";
import { ItemTextInput } from "./ItemTextInput";
import type { ItemVariant } from "./itemVariants";

interface ItemTextProps {
  item: Item;
  variant: ItemVariant;
  /** Null unless the text is being edited. */
  caretPosition: CaretPosition | null;
}

/** Plain text until it is tapped, so that a long press drags the item and a list stays light. */
export function ItemText({ item, variant, caretPosition }: ItemTextProps) {
  const { t } = useTranslation();
  const { startEditing } = useEditorActions();
  const textVariant = variant === "card" ? "bodyMedium" : "bodyLarge";
  const isStruck = item.checked && variant !== "paragraph";

  if (caretPosition !== null) {
    return (
      <View style={styles.frame}>
        <ItemTextInput
          key={item.id}
          item={item}
          variant={textVariant}
          caretPosition={caretPosition}
        />
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint={t("board.item.editHint")}
      onPress={() => startEditing(item.id)}
      style={styles.frame}
    >
      <Text
        variant={textVariant}
        color={isStruck || item.text === "" ? "textMuted" : "text"}
        style={isStruck && styles.struck}
      >
        {item.text || t("board.item.empty")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingVertical: spacing.sm + 1,
  },
  struck: { textDecorationLine: "line-through" },
});
