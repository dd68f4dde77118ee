import type { BoardLayout } from "../types";
import type { IconName } from "./ui";

export const LAYOUT_ICONS: Record<BoardLayout, IconName> = {
  checklist: "checklist",
  kanban: "view-kanban",
  notes: "notes",
};
