import { addMonths, isSameMonth, isToday } from "date-fns";
import type { Day } from "date-fns";
import { getCalendars } from "expo-localization";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { formatDateOnly, getCalendarWeeks, parseDateOnly } from "../../../board/dueDate";
import { useDateFormat } from "../../../i18n/useDateFormat";
import { createStylesHook, radii, sizes, spacing } from "../../../theme";
import type { DateOnly } from "../../../types";
import { IconButton, MAX_BAR_FONT_SCALE, Text, Touchable } from "../../ui";

const PAGE_BUTTONS = [
  { name: "previousYear", icon: "keyboard-double-arrow-left", monthCount: -12 },
  { name: "previousMonth", icon: "chevron-left", monthCount: -1 },
  { name: "nextMonth", icon: "chevron-right", monthCount: 1 },
  { name: "nextYear", icon: "keyboard-double-arrow-right", monthCount: 12 },
] as const;

/** expo-localization counts weekdays from 1 for Sunday, and date-fns from 0. */
function getFirstWeekday(): Day {
  return ((getCalendars()[0].firstWeekday ?? 1) - 1) as Day;
}

interface CalendarProps {
  date: DateOnly | null;
  onSelect: (date: DateOnly) => void;
}

/** Seven columns leave little room, so the labels scale less than other text. */
export function Calendar({ date, onSelect }: CalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonth, formatWeekday } = useDateFormat();
  const [month, setMonth] = useState(() => (date === null ? new Date() : parseDateOnly(date)));
  const weeks = getCalendarWeeks(month, getFirstWeekday());

  function showMonth(nextMonth: Date) {
    setMonth(nextMonth);
    AccessibilityInfo.announceForAccessibility(formatMonth(nextMonth));
  }

  return (
    <View>
      <View style={styles.row}>
        <Text variant="labelLarge" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.month}>
          {formatMonth(month)}
        </Text>
        {PAGE_BUTTONS.map(({ name, icon, monthCount }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`board.dueDate.${name}`)}
            variant="plain"
            onPress={() => showMonth(addMonths(month, monthCount))}
          />
        ))}
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0].map((day) => (
          <Text
            key={day.getDay()}
            variant="small"
            color="textMuted"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(day)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatMonth(month)}>
        {weeks.map((days, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {days.map((day) => (
              <DayButton
                key={day.getDay()}
                day={day}
                isInMonth={isSameMonth(day, month)}
                isSelected={formatDateOnly(day) === date}
                onPress={() => onSelect(formatDateOnly(day))}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

interface DayButtonProps {
  day: Date;
  isInMonth: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ day, isInMonth, isSelected, onPress }: DayButtonProps) {
  const styles = useStyles();
  const { formatFullDate } = useDateFormat();
  const unselectedColor = isInMonth ? "text" : "textMuted";

  return (
    <Touchable
      role="radio"
      aria-label={formatFullDate(day)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, isToday(day) && styles.today, isSelected && styles.selectedDay]}
    >
      <Text
        variant={isInMonth ? "bodyMedium" : "caption"}
        color={isSelected ? "onPrimary" : unselectedColor}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {day.getDate()}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1 },
  weekday: { flex: 1, paddingVertical: spacing.sm, textAlign: "center" },
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: radii.md,
  },
  today: { borderColor: colors.primary },
  selectedDay: { backgroundColor: colors.primary },
}));
