import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { parseDateOnly } from "../../board/dueDate";
import { useDateFormat } from "../../i18n/useDateFormat";
import { createStylesHook, sizes, spacing } from "../../theme";
import type { ColorName } from "../../theme";
import type { Item } from "../../types";
import { DueDateChip } from "../board/DueDateChip";
import { OwnerChip } from "../board/OwnerChip";
import { CheckboxIcon, Icon, Text, Touchable } from "../ui";
import type { IconName } from "../ui";

const MAX_TEXT_LINE_COUNT = 3;

interface SelectableRowProps {
  item: Item;
  isSelected: boolean;
  isDisabled: boolean;
  onChange: (isSelected: boolean) => void;
}

export function SelectableRow({ item, isSelected, isDisabled, onChange }: SelectableRowProps) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const styles = useStyles();
  const { text, owner, dueDate } = item;
  const dueLabel = dueDate && t("reminders.due", { date: formatDay(parseDateOnly(dueDate)) });

  return (
    <Touchable
      role="checkbox"
      aria-label={[text, owner, dueLabel].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onChange(!isSelected)}
      style={styles.row}
    >
      <CheckboxIcon isChecked={isSelected} />
      <View style={styles.content}>
        <Text numberOfLines={MAX_TEXT_LINE_COUNT} style={styles.text}>
          {text}
        </Text>
        {(owner !== "" || dueDate !== null) && (
          <View style={styles.chips}>
            {owner !== "" && <OwnerChip owner={owner} />}
            {dueDate !== null && <DueDateChip dueDate={dueDate} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}

interface StatusRowProps {
  text: string;
  note: string;
  icon: IconName;
  color: ColorName;
}

/** An item that is skipped or was not added, with the reason. */
export function StatusRow({ text, note, icon, color }: StatusRowProps) {
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={26} color={color} />
      <View style={styles.content}>
        <Text color="textSecondary" numberOfLines={MAX_TEXT_LINE_COUNT} style={styles.text}>
          {text}
        </Text>
        <Text variant="caption" color={color}>
          {note}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.controlLarge,
    paddingVertical: spacing.sm + 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  // The chips or the note move under the text when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexShrink: 1, minWidth: 180 },
  chips: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: spacing.xs + 2 },
}));
