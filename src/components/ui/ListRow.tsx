import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../theme";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { TouchableProps } from "./Touchable";

export interface ListRowProps extends Omit<TouchableProps, "children"> {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** A pressable row for menus and settings. Its parent supplies the side padding. */
export function ListRow({
  label,
  description,
  icon,
  isDestructive = false,
  trailing,
  style,
  ...touchableProps
}: ListRowProps) {
  return (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      {icon && <Icon name={icon} color={isDestructive ? "danger" : "textMuted"} />}
      <View style={styles.texts}>
        <Text variant="bodyMedium" color={isDestructive ? "danger" : "text"}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control + spacing.xs,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
