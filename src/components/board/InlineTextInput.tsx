import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import type { TextInputProps } from "react-native";

import { spacing, typography, useColors } from "../../theme";
import type { TextVariant } from "../../theme";
import { MAX_FONT_SCALE, Text, useAnnouncement } from "../ui";
import type { CaretPosition } from "./editorContext";

/** Gives an empty value, or a final empty line, the height of one line. */
const ZERO_WIDTH_SPACE = "\u200b";

interface InlineTextInputProps extends Omit<TextInputProps, "style"> {
  label: string;
  value: string;
  variant: TextVariant;
  caretPosition: CaretPosition;
  errorMessage?: string;
}

/**
 * A borderless field that takes focus on mount. Hidden text sizes it, so it occupies exactly the
 * space of the text that it replaces. It has no `maxLength`, which would break pinyin composition.
 */
export function InlineTextInput({
  label,
  value,
  variant,
  caretPosition,
  errorMessage,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  ...inputProps
}: InlineTextInputProps) {
  const colors = useColors();
  const [initialCaret, setInitialCaret] = useState<number | null>(
    caretPosition === "start" ? 0 : value.length,
  );
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      {errorMessage !== undefined && (
        <Text role="alert" variant="small" color="danger">
          {errorMessage}
        </Text>
      )}
      <View>
        <Text
          aria-hidden
          variant={variant}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.sizer}
        >
          {value + ZERO_WIDTH_SPACE}
        </Text>
        <TextInput
          aria-label={label}
          value={value}
          autoFocus
          multiline
          disableFullscreenUI
          scrollEnabled={false}
          // React Native reads submitBehavior, and react-native-web only its predecessor.
          submitBehavior="submit"
          blurOnSubmit
          selection={initialCaret === null ? undefined : { start: initialCaret, end: initialCaret }}
          onFocus={() => setInitialCaret(null)}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={[styles.input, typography[variant], { color: colors.text }]}
          {...inputProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  sizer: { opacity: 0 },
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    padding: 0,
    // iOS gives a multiline input a top padding that `padding` does not override.
    paddingTop: 0,
    textAlignVertical: "top",
    overflow: "hidden",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
