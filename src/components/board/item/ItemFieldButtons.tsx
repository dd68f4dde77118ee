import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { isOverdue, parseDateOnly } from "../../../board/dueDate";
import { useDateFormat } from "../../../i18n/useDateFormat";
import { sizes, spacing } from "../../../theme";
import type { Item } from "../../../types";
import { Icon, Touchable } from "../../ui";
import { DueDateChip } from "../DueDateChip";
import { useEditorActions } from "../editorContext";
import { OwnerChip } from "../OwnerChip";

const ICON_SIZE = 22;

export function OwnerButton({ item: { id, owner } }: { item: Item }) {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();

  return (
    <Touchable
      aria-label={owner === "" ? t("board.owner.add") : t("board.owner.current", { owner })}
      onPress={() => openSheet({ type: "owner", itemId: id })}
      style={styles.button}
    >
      {owner === "" ? <Icon name="person-add-alt" size={ICON_SIZE} /> : <OwnerChip owner={owner} />}
    </Touchable>
  );
}

export function DueDateButton({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { formatFullDate } = useDateFormat();
  const { openSheet } = useEditorActions();
  const { id, dueDate, checked } = item;
  const label =
    dueDate === null
      ? t("board.dueDate.add")
      : t(isOverdue(item, new Date()) ? "board.dueDate.overdue" : "board.dueDate.current", {
          date: formatFullDate(parseDateOnly(dueDate)),
        });

  return (
    <Touchable
      aria-label={label}
      onPress={() => openSheet({ type: "dueDate", itemId: id })}
      style={styles.button}
    >
      {dueDate === null ? (
        <Icon name="event" size={ICON_SIZE} />
      ) : (
        <DueDateChip dueDate={dueDate} isChecked={checked} />
      )}
    </Touchable>
  );
}

export function SourceButton({ itemId, isOpen }: { itemId: string; isOpen: boolean }) {
  const { t } = useTranslation();
  const { openSource, closeSource } = useEditorActions();

  return (
    <Touchable
      aria-label={t("board.item.source")}
      aria-expanded={isOpen}
      onPress={() => (isOpen ? closeSource() : openSource(itemId))}
      style={styles.button}
    >
      <Icon name="image-search" size={ICON_SIZE} color={isOpen ? "primary" : "textMuted"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    alignItems: "flex-start",
    justifyContent: "center",
    paddingVertical: spacing.xs,
  },
});
