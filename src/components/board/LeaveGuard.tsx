import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import {
  discardPendingSave,
  flushSave,
  selectHasPendingSave,
  selectHasUnsavedTitle,
  selectSaveError,
} from "../../store/board";
import { MAX_LENGTHS } from "../../types";
import { ConfirmDialog } from "../ui";

/** Saves before the Back button, Android's back or the iOS swipe leaves, and asks if edits would be lost. */
export function LeaveGuard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasPendingSave = useAppSelector(selectHasPendingSave);
  const hasUnsavedTitle = useAppSelector(selectHasUnsavedTitle);
  const saveError = useAppSelector(selectSaveError);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasPendingSave || hasUnsavedTitle, async ({ data: { action } }) => {
    const isSaved = await dispatch(flushSave());
    if (!isSaved || hasUnsavedTitle) {
      setBlockedAction(action);
    } else if (navigation.isFocused()) {
      // A second tap during the save finds the screen already left.
      navigation.dispatch(action);
    }
  });

  async function leaveWithoutSaving(action: NavigationAction) {
    setBlockedAction(null);
    await dispatch(discardPendingSave());
    navigation.dispatch(action);
  }

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmDialog
      isDestructive
      title={t("board.leave.title")}
      message={t(`board.leave.${saveError ?? "titleTooLong"}`, { maxLength: MAX_LENGTHS.title })}
      confirmLabel={t("board.leave.confirm")}
      cancelLabel={t("board.leave.cancel")}
      onConfirm={() => leaveWithoutSaving(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
