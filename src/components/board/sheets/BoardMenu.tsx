import { useTranslation } from "react-i18next";

import { useServices } from "../../../hooks/useServices";
import { MenuSheet } from "../../ui";
import type { MenuAction } from "../../ui";
import { useEditorActions } from "../editorContext";

/** The secondary toolbar actions of a compact window. */
export function BoardMenu({ title, onReviewText }: { title: string; onReviewText?: () => void }) {
  const { t } = useTranslation();
  const { reminderStore } = useServices();
  const { openSheet, closeSheet } = useEditorActions();

  const actions: MenuAction[] = [];
  if (reminderStore) {
    actions.push({
      label: t("board.toolbar.reminders"),
      icon: "notifications-none",
      onPress: () => openSheet({ type: "reminders" }),
    });
  }
  if (onReviewText) {
    actions.push({ label: t("board.reviewText"), icon: "image-search", onPress: onReviewText });
  }
  actions.push({
    label: t("board.toolbar.delete"),
    icon: "delete-outline",
    isDestructive: true,
    onPress: () => openSheet({ type: "deleteBoard" }),
  });

  return <MenuSheet title={title} actions={actions} onClose={closeSheet} />;
}
