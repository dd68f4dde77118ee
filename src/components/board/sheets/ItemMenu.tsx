import { useTranslation } from "react-i18next";

import { getColumnItems } from "../../../board/itemEdits";
import { getTextSegments } from "../../../board/textSegments";
import { useAppDispatch } from "../../../hooks/useStore";
import { editBoard, mergeIfWithinLimit } from "../../../store/board";
import { MAX_LENGTHS } from "../../../types";
import { MenuSheet, useToast } from "../../ui";
import type { MenuAction } from "../../ui";
import { useEditorActions } from "../editorContext";
import type { ItemSheetProps } from "./itemSheetProps";

export function ItemMenu({ document, item }: ItemSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { openSheet, closeSheet, openSource } = useEditorActions();
  const { id: itemId, columnId } = item;
  const columnItems = getColumnItems(document, columnId);
  const index = columnItems.indexOf(item);
  const isLast = index === columnItems.length - 1;

  function moveToIndex(nextIndex: number) {
    dispatch(editBoard({ type: "moveItem", itemId, position: { columnId, index: nextIndex } }));
  }

  function mergeWithNext() {
    if (!dispatch(mergeIfWithinLimit(itemId, columnItems[index + 1].id))) {
      const message = t("board.item.mergeTooLong", { maxLength: MAX_LENGTHS.itemText });
      showToast({ message, tone: "error" });
    }
  }

  const moveToAction: MenuAction = {
    label: t("board.item.moveTo"),
    icon: "swap-horiz",
    disabled: document.columns.length < 2,
    onPress: () => openSheet({ type: "moveTo", itemId }),
  };
  const actions: MenuAction[] = [
    {
      label: t("board.owner.title"),
      icon: "person-outline",
      onPress: () => openSheet({ type: "owner", itemId }),
    },
    {
      label: t("board.dueDate.title"),
      icon: "event",
      onPress: () => openSheet({ type: "dueDate", itemId }),
    },
    { label: t("board.item.source"), icon: "image-search", onPress: () => openSource(itemId) },
    ...(columnId === null ? [] : [moveToAction]),
    {
      label: t("board.item.moveUp"),
      icon: "arrow-upward",
      disabled: index === 0,
      onPress: () => moveToIndex(index - 1),
    },
    {
      label: t("board.item.moveDown"),
      icon: "arrow-downward",
      disabled: isLast,
      onPress: () => moveToIndex(index + 1),
    },
    { label: t("board.item.merge"), icon: "merge", disabled: isLast, onPress: mergeWithNext },
    {
      label: t("board.split.title"),
      icon: "call-split",
      disabled: getTextSegments(item.text).length < 2,
      onPress: () => openSheet({ type: "split", itemId }),
    },
    {
      label: t("board.item.delete"),
      icon: "delete-outline",
      isDestructive: true,
      onPress: () => dispatch(editBoard({ type: "deleteItem", itemId })),
    },
  ];

  return (
    <MenuSheet title={item.text || t("board.item.empty")} actions={actions} onClose={closeSheet} />
  );
}
