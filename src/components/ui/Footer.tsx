import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, spacing, useWindowLayout } from "../../theme";
import { useBarPadding } from "./useBarPadding";

/** The fixed row at the bottom of a screen that holds its primary action. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const barPadding = useBarPadding();
  const { isCompact, isShort } = useWindowLayout();
  const padding = isCompact || isShort ? spacing.sm : spacing.lg;

  return (
    <View
      style={[
        styles.footer,
        barPadding,
        { paddingTop: padding, paddingBottom: Math.max(padding, insets.bottom) },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
