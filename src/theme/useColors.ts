import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { darkColors, lightColors } from "./colors";
import type { Colors } from "./colors";

/** One subscription to the system scheme at the root, instead of one in each component. */
export const ColorsContext = createContext(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Builds the light and dark style sheets once, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}
