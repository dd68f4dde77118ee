import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { NavigationAction } from "@react-navigation/native";
import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppStateChange } from "../../hooks/useAppStateChange";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { MAX_SAVE_DELAY_MS, SAVE_DELAY_MS } from "../../store/board/autosave";
import {
  selectHasUnsavedTokens,
  selectTokens,
  selectTokenSaveFailure,
} from "../../store/capture/captureSlice";
import { saveTokenEdits } from "../../store/capture/saveTokenEdits";
import { WriteFailureBanner } from "../capture/WriteFailureBanner";
import { Button, ConfirmDialog } from "../ui";

/** Saves edits after a pause, and at once when the app leaves the foreground. */
function useTokenAutosave(): void {
  const dispatch = useAppDispatch();
  const tokens = useAppSelector(selectTokens);
  const scheduleSave = useMemo(
    () => debounce(() => dispatch(saveTokenEdits()), SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS }),
    [dispatch],
  );

  useEffect(() => void scheduleSave(), [scheduleSave, tokens]);
  useEffect(() => () => void scheduleSave.flush(), [scheduleSave]);
  useAppStateChange(() => void dispatch(saveTokenEdits()));
}

/** Saves token edits, shows a failed save, and asks before the user leaves with unsaved edits. */
export function TokenSaveStatus() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasUnsavedTokens = useAppSelector(selectHasUnsavedTokens);
  const failure = useAppSelector(selectTokenSaveFailure);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  useTokenAutosave();

  usePreventRemove(hasUnsavedTokens, async ({ data }) => {
    if (!(await dispatch(saveTokenEdits()))) {
      setBlockedAction(data.action);
    } else if (navigation.isFocused()) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <>
      {failure !== null && (
        <WriteFailureBanner
          isAboveContent
          failure={failure}
          message={t("review.editsKept")}
          action={
            <Button
              label={t("common.retry")}
              variant="danger"
              onPress={() => dispatch(saveTokenEdits())}
            />
          }
        />
      )}
      {blockedAction !== null && (
        <ConfirmDialog
          isDestructive
          title={t("review.leaveWarning.title")}
          message={t("review.leaveWarning.message")}
          confirmLabel={t("review.leaveWarning.confirm")}
          cancelLabel={t("review.leaveWarning.cancel")}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
