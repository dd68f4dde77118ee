import { StyleSheet } from "react-native";

import { sizes, spacing, useWindowLayout } from "../../theme";
import { Icon, Text, Touchable } from "../ui";
import type { ItemVariant } from "./item/itemVariants";

interface AddButtonProps {
  label: string;
  /** The variant of the items above the button, with which it aligns. */
  variant: ItemVariant;
  onPress: () => void;
}

export function AddButton({ label, variant, onPress }: AddButtonProps) {
  const { isCompact } = useWindowLayout();
  const isCard = variant === "card";

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        !isCard && styles.underRows,
        !isCard && !isCompact && styles.afterHandles,
      ]}
    >
      <Icon name="add" color="primary" />
      <Text variant="label" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + 2,
    minHeight: sizes.control + spacing.xs,
    paddingHorizontal: spacing.lg - 2,
  },
  underRows: { minHeight: 64 },
  afterHandles: { paddingLeft: sizes.touchTarget + 2 },
  label: { flexShrink: 1 },
});
