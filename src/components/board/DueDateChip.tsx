import { isOverdue, parseDateOnly } from "../../board/dueDate";
import { useDateFormat } from "../../i18n/useDateFormat";
import type { DateOnly } from "../../types";
import { Badge } from "../ui";

interface DueDateChipProps {
  dueDate: DateOnly;
  /** A checked item is never overdue. */
  isChecked?: boolean;
}

export function DueDateChip({ dueDate, isChecked = false }: DueDateChipProps) {
  const { formatDay } = useDateFormat();
  const label = formatDay(parseDateOnly(dueDate));

  return isOverdue({ dueDate, checked: isChecked }, new Date()) ? (
    <Badge label={label} icon="event-busy" tone="danger" />
  ) : (
    <Badge label={label} icon="event" />
  );
}
