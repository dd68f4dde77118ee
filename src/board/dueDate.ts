import { lightFormat, parseISO } from "date-fns";

import type { DateOnly, Item } from "../types";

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
