import { Text as NativeText } from "react-native";
import type { TextProps as NativeTextProps } from "react-native";

import { typography, useColors } from "../../theme";
import type { ColorName, TextVariant } from "../../theme";

/** Text follows the system size up to 200%. */
export const MAX_FONT_SCALE = 2;
/** The header and footer stay on screen, so their text grows less and leaves room for content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = "body", color = "text", style, ...textProps }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
