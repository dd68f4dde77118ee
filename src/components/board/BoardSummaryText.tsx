import { isToday, isYesterday } from "date-fns";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "../../hooks/useStore";
import { useDateFormat } from "../../i18n/useDateFormat";
import { selectBoardDocument, selectCheckedCount, selectItemCount } from "../../store/board";
import { selectSource } from "../../store/source/sourceSlice";
import type { BoardLayout } from "../../types";
import { MAX_BAR_FONT_SCALE, Text } from "../ui";

/** The line under the title, such as "2 of 7 done · Captured yesterday". */
export function BoardSummaryText({ layout }: { layout: BoardLayout }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useDateFormat();
  const count = useAppSelector(selectItemCount);
  const checkedCount = useAppSelector(selectCheckedCount);
  const capturedAt = useAppSelector(
    (state) =>
      selectSource(state).capture?.createdAt ?? selectBoardDocument(state)?.board.createdAt,
  );

  function formatCaptureDate(date: Date) {
    if (isToday(date)) {
      return t("board.summary.capturedToday", { time: formatTime(date) });
    }
    return isYesterday(date)
      ? t("board.summary.capturedYesterday")
      : t("board.summary.capturedOn", { date: formatDay(date) });
  }

  const countText =
    layout === "checklist" && count > 0
      ? t("board.summary.progress", { checkedCount, itemCount: count })
      : t(layout === "notes" ? "board.summary.paragraphs" : "board.summary.items", { count });

  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {capturedAt ? `${countText} · ${formatCaptureDate(new Date(capturedAt))}` : countText}
    </Text>
  );
}
