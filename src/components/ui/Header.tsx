import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, sizes, spacing, useWindowLayout } from "../../theme";
import { IconButton } from "./IconButton";
import { MAX_BAR_FONT_SCALE, Text } from "./Text";
import { useBarPadding } from "./useBarPadding";

interface HeaderProps {
  onBack?: () => void;
  /** Shown after the back button and before the title. */
  leading?: ReactNode;
  title?: string;
  /** Fills the space between the title and the actions. */
  children?: ReactNode;
  actions?: ReactNode;
}

export function Header({ onBack, leading, title, children, actions }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const barPadding = useBarPadding();
  const { isCompact, isShort } = useWindowLayout();
  const minHeight = isCompact || isShort ? sizes.headerCompact : sizes.header;

  return (
    <View style={[styles.band, barPadding, { paddingTop: insets.top }]}>
      <View style={[styles.row, { minHeight, gap: isCompact ? spacing.sm : spacing.lg }]}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={t("common.back")}
            variant="headerSecondary"
            onPress={onBack}
          />
        )}
        {leading}
        {title !== undefined && (
          <Text
            role="heading"
            variant={isCompact ? "subheading" : "heading"}
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <View style={styles.center}>{children}</View>
        {actions && (
          <View style={[styles.row, { gap: isCompact ? spacing.xs : spacing.sm }]}>{actions}</View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  band: { backgroundColor: colors.header },
  row: { flexDirection: "row", alignItems: "center" },
  title: { flexShrink: 1 },
  center: { flex: 1, flexDirection: "row", alignItems: "center" },
}));
