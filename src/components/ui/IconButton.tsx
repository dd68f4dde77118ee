import { StyleSheet } from "react-native";

import { radii, sizes, useColors } from "../../theme";
import { BUTTON_VARIANTS } from "./buttonVariants";
import type { ButtonVariant } from "./buttonVariants";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { Touchable } from "./Touchable";
import type { TouchableProps } from "./Touchable";

export interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: ButtonVariant;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = "muted",
  iconSize,
  style,
  ...touchableProps
}: IconButtonProps) {
  const colors = useColors();
  const { background, foreground } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  filled: { width: sizes.control, height: sizes.control },
});
