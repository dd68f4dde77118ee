import { ActivityIndicator, StyleSheet } from "react-native";

import { radii, sizes, spacing, useColors } from "../../theme";
import { BUTTON_VARIANTS } from "./buttonVariants";
import type { ButtonVariant } from "./buttonVariants";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, Text } from "./Text";
import { Touchable } from "./Touchable";
import type { TouchableProps } from "./Touchable";

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: ButtonVariant;
  /** Large buttons are for the footer and for the main action of a sheet. */
  size?: "medium" | "large";
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = "primary",
  size = "medium",
  icon,
  trailingIcon,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = BUTTON_VARIANTS[variant];
  const isInBar = size === "large" || variant.startsWith("header");

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={22} color={foreground} />}
      <Text
        variant={size === "large" ? "labelLarge" : "label"}
        color={foreground}
        maxFontSizeMultiplier={isInBar ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={22} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  medium: { minHeight: sizes.control, paddingHorizontal: spacing.lg + spacing.xs },
  large: { minHeight: sizes.controlLarge, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1, textAlign: "center" },
});
