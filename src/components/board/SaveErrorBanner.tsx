import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { flushSave, selectSaveError } from "../../store/board";
import { spacing, useWindowLayout } from "../../theme";
import { Banner, Button, useToast } from "../ui";

export function SaveErrorBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { gutter } = useWindowLayout();
  const saveError = useAppSelector(selectSaveError);
  const [isRetrying, setIsRetrying] = useState(false);

  async function retrySave() {
    setIsRetrying(true);
    const isSaved = await dispatch(flushSave());
    setIsRetrying(false);
    showToast(isSaved ? null : { message: t("board.saveError.retryFailed"), tone: "error" });
  }

  if (saveError === null) {
    return null;
  }
  return (
    <Banner
      title={t(saveError === "storageFull" ? "common.storageFull" : "board.saveError.title")}
      message={t(`board.saveError.${saveError}`)}
      style={{ marginHorizontal: gutter, marginTop: spacing.lg }}
      action={
        <Button
          label={t("common.retry")}
          variant="danger"
          isBusy={isRetrying}
          onPress={retrySave}
        />
      }
    />
  );
}
