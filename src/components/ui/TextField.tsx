import { useState } from "react";
import type { ReactNode, Ref } from "react";
import { TextInput, View } from "react-native";
import type { StyleProp, TextInputProps, ViewStyle } from "react-native";

import {
  createStylesHook,
  fontFamilies,
  radii,
  sizes,
  spacing,
  typography,
  useColors,
} from "../../theme";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { MAX_FONT_SCALE, Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** The label remains the accessible name. */
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="captionMedium" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          !icon && styles.outlinedBox,
          isFocused && styles.focusedBox,
          !!errorMessage && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} size={22} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          disableFullscreenUI
          style={styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {!!errorMessage && (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md + 2,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  // Without an icon, the outline is all that shows an empty field.
  outlinedBox: { borderColor: colors.borderStrong },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    paddingLeft: 0,
    paddingRight: spacing.md,
    // No lineHeight: iOS draws single-line input text off-centre with one.
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
