import { format, isThisYear, isToday, isYesterday } from "date-fns";
import { enUS } from "date-fns/locale/en-US";
import { zhCN } from "date-fns/locale/zh-CN";
import { getCalendars } from "expo-localization";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

export interface DateFormat {
  /** "Nov 18, 2026". */
  formatFullDate(date: Date): string;
  /** "Apr 5", with the year when it is not the current one. */
  formatDay(date: Date): string;
  /** "Apr 2027". */
  formatMonth(date: Date): string;
  /** "Mo". */
  formatWeekday(date: Date): string;
  /** "10:42", in the device's 12- or 24-hour clock. */
  formatTime(date: Date): string;
  /** "Today, 10:42", "Yesterday", or the day. */
  formatRecentDate(date: Date): string;
}

export function useDateFormat(): DateFormat {
  const { t, i18n } = useTranslation();

  return useMemo(() => {
    const options = { locale: i18n.language === "zh" ? zhCN : enUS };

    function formatFullDate(date: Date) {
      return format(date, t("common.dates.fullDatePattern"), options);
    }

    function formatDay(date: Date) {
      return isThisYear(date)
        ? format(date, t("common.dates.monthDayPattern"), options)
        : formatFullDate(date);
    }

    function formatMonth(date: Date) {
      return format(date, t("common.dates.monthPattern"), options);
    }

    function formatWeekday(date: Date) {
      return format(date, "EEEEEE", options);
    }

    function formatTime(date: Date) {
      return format(date, getCalendars()[0].uses24hourClock ? "HH:mm" : "p", options);
    }

    function formatRecentDate(date: Date) {
      if (isToday(date)) {
        return t("common.dates.todayAt", { time: formatTime(date) });
      }
      return isYesterday(date) ? t("common.dates.yesterday") : formatDay(date);
    }

    return { formatFullDate, formatDay, formatMonth, formatWeekday, formatTime, formatRecentDate };
  }, [t, i18n.language]);
}
