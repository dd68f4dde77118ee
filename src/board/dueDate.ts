import { addDays, lightFormat, parseISO, startOfMonth, startOfWeek } from "date-fns";
import type { Day } from "date-fns";
import { daysInWeek } from "date-fns/constants";

import type { DateOnly, Item } from "../types";

/** The most weeks that a month touches. A fixed count keeps the calendar's height constant. */
const CALENDAR_WEEK_COUNT = 6;

/** Returns local midnight. `new Date(dateOnly)` is UTC, which is the previous day in the Americas. */
export function parseDateOnly(dateOnly: DateOnly): Date {
  return parseISO(dateOnly);
}

export function formatDateOnly(date: Date): DateOnly {
  return lightFormat(date, "yyyy-MM-dd");
}

export function isOverdue({ dueDate, checked }: Pick<Item, "dueDate" | "checked">, now: Date) {
  return !checked && dueDate !== null && dueDate < formatDateOnly(now);
}

/** Returns the days of the weeks that show `month`, including those of adjacent months. */
export function getCalendarWeeks(month: Date, weekStartsOn: Day): Date[][] {
  const firstDay = startOfWeek(startOfMonth(month), { weekStartsOn });
  return Array.from({ length: CALENDAR_WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: daysInWeek }, (_day, dayIndex) =>
      addDays(firstDay, weekIndex * daysInWeek + dayIndex),
    ),
  );
}
