import { setHours } from "date-fns";
import { getCalendars } from "expo-localization";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import DateTimePicker from "react-native-ui-datepicker";
import type { CalendarComponents } from "react-native-ui-datepicker";

import { formatDateOnly, parseDateOnly } from "../../../board/dueDate";
import { radii, sizes, spacing, typography, useColors } from "../../../theme";
import type { Colors } from "../../../theme";
import type { DateOnly } from "../../../types";
import { Icon, MAX_BAR_FONT_SCALE, Text } from "../../ui";

/** The picker converts its date between time zones. Noon stays on the same day throughout. */
const NOON_HOUR = 12;
const WEEKDAYS_HEIGHT = 32;
const MAX_WEEK_COUNT = 6;

/** Seven columns leave little room, so their labels scale less than other text. */
const COMPONENTS: CalendarComponents = {
  IconPrev: <Icon name="chevron-left" color="primary" />,
  IconNext: <Icon name="chevron-right" color="primary" />,
  Weekday: ({ name }) => (
    <Text variant="small" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {name.min}
    </Text>
  ),
  Day: ({ text, isSelected }) => (
    <Text
      variant="bodyMedium"
      color={isSelected ? "onPrimary" : "text"}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {text}
    </Text>
  ),
};

function createPickerStyles(colors: Colors) {
  const cell = { borderRadius: radii.md };
  const selectedCell = { backgroundColor: colors.primary };
  const label = { ...typography.bodyMedium, color: colors.text };
  const selector = {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
  } as const;
  const selectorLabel = { ...typography.labelLarge, color: colors.text };
  const arrow = { padding: spacing.sm + 2 };
  return {
    button_prev: arrow,
    button_next: arrow,
    month_selector: selector,
    year_selector: selector,
    month_selector_label: selectorLabel,
    year_selector_label: selectorLabel,
    day: cell,
    today: { borderWidth: 1.5, borderColor: colors.primary },
    selected: selectedCell,
    month: cell,
    month_label: label,
    selected_month: selectedCell,
    selected_month_label: { color: colors.onPrimary },
    year: cell,
    year_label: label,
    selected_year: selectedCell,
    selected_year_label: { color: colors.onPrimary },
  };
}

interface CalendarProps {
  date: DateOnly | null;
  onSelect: (date: DateOnly) => void;
}

export function Calendar({ date, onSelect }: CalendarProps) {
  const { i18n } = useTranslation();
  const colors = useColors();
  const selectedDate = useMemo(
    () => (date === null ? undefined : setHours(parseDateOnly(date), NOON_HOUR)),
    [date],
  );
  // expo-localization counts weekdays from 1 for Sunday, and the picker from 0.
  const firstDayOfWeek = (getCalendars()[0].firstWeekday ?? 1) - 1;

  return (
    <DateTimePicker
      mode="single"
      date={selectedDate}
      locale={i18n.language}
      firstDayOfWeek={firstDayOfWeek}
      navigationPosition="right"
      weekdaysHeight={WEEKDAYS_HEIGHT}
      containerHeight={WEEKDAYS_HEIGHT + MAX_WEEK_COUNT * sizes.touchTarget}
      components={COMPONENTS}
      styles={createPickerStyles(colors)}
      onChange={({ date: pickedDate }) =>
        pickedDate && onSelect(formatDateOnly(new Date(pickedDate.valueOf())))
      }
    />
  );
}
