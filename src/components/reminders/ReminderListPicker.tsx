import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook, radii, sizes, spacing } from "../../theme";
import type { ReminderList } from "../../types";
import { Icon, Text, Touchable } from "../ui";

interface ReminderListPickerProps {
  lists: ReminderList[];
  selectedId: string;
  isDisabled: boolean;
  onSelect: (listId: string) => void;
}

export function ReminderListPicker({
  lists,
  selectedId,
  isDisabled,
  onSelect,
}: ReminderListPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t("reminders.list")} style={styles.group}>
      {lists.map(({ id, name, color }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(id)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text
              variant="bodyMedium"
              color={isSelected ? "primary" : "text"}
              numberOfLines={2}
              style={styles.name}
            >
              {name}
            </Text>
            {isSelected && <Icon name="check" size={18} color="primary" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  swatch: { width: 12, height: 12, borderRadius: radii.pill },
  name: { flexShrink: 1 },
}));
