import type { TFunction } from "i18next";

import type { BoardDraft } from "../../layoutAnalysis/boardDraft";

/** Says what layout analysis found, such as "Kanban" and "5 columns · 11 cards · 4 owners". */
export function describeDraft(
  { layout, title, columnNames, items }: BoardDraft,
  t: TFunction,
): { headline: string; counts: string } {
  const ownerCount = new Set(items.map((item) => item.owner).filter((owner) => owner !== "")).size;
  const dueDateCount = items.filter((item) => item.dueDate !== null).length;
  const counts = [
    columnNames.length > 0 && t("review.layout.columnCount", { count: columnNames.length }),
    t(`review.layout.itemCounts.${layout}`, { count: items.length }),
    ownerCount > 0 && t("review.layout.ownerCount", { count: ownerCount }),
    dueDateCount > 0 && t("review.layout.dueDateCount", { count: dueDateCount }),
  ];

  return {
    headline:
      title === null
        ? t(`common.layouts.${layout}`)
        : t(`review.layout.titled.${layout}`, { title }),
    counts: counts.filter(Boolean).join(" · "),
  };
}
