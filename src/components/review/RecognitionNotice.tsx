import { useTranslation } from "react-i18next";

import { useImageUri } from "../../hooks/useImageUri";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { createLineDraft } from "../../layoutAnalysis/createLineDraft";
import { selectRecognitionFailure } from "../../store/capture/captureSlice";
import { recognizeCapture } from "../../store/capture/recognizeCapture";
import type { Capture } from "../../types";
import { WriteFailureBanner } from "../capture/WriteFailureBanner";
import { Button, EmptyState } from "../ui";
import type { ReviewNavigation } from "./reviewNavigation";
import { useBoardCreation } from "./useBoardCreation";

interface RecognitionNoticeProps {
  capture: Capture;
  navigation: ReviewNavigation;
}

/** Explains why a capture has no tokens: no text, a failure, or a photo that is gone. */
export function RecognitionNotice({ capture, navigation }: RecognitionNoticeProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectRecognitionFailure) ?? "unknown";
  const photo = useImageUri(capture.originalPath);
  const creation = useBoardCreation(capture.id, navigation.openNewBoard);

  function renderBoardButton(variant: "primary" | "secondary") {
    return navigation.returnToBoard ? (
      <Button
        label={t("review.backToBoard")}
        variant={variant}
        onPress={navigation.returnToBoard}
      />
    ) : (
      <Button
        label={t("review.createEmptyBoard")}
        variant={variant}
        isBusy={creation.isCreating}
        onPress={() => creation.createBoard(createLineDraft([], "checklist", new Date()))}
      />
    );
  }

  function renderCorrectionButton(variant: "primary" | "secondary") {
    return (
      <Button
        icon="crop"
        label={t("review.recorrect")}
        variant={variant}
        onPress={navigation.openCorrection}
      />
    );
  }

  function renderNotice() {
    if (photo.status === "missing") {
      return (
        <EmptyState
          icon="hide-image"
          tone="neutral"
          title={t("capture.imageDeleted.title")}
          message={t("capture.imageDeleted.message")}
        >
          {renderBoardButton("primary")}
        </EmptyState>
      );
    }
    if (capture.ocrStatus === "failed") {
      return (
        <EmptyState
          icon="error-outline"
          tone="danger"
          title={t("review.failed.title")}
          message={t(`review.failed.${failure}`)}
        >
          <Button
            icon="refresh"
            label={t("common.retry")}
            onPress={() => dispatch(recognizeCapture())}
          />
          {renderCorrectionButton("secondary")}
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="search-off"
        title={t("review.noText.title")}
        message={t("review.noText.message")}
      >
        {renderCorrectionButton("primary")}
        {renderBoardButton("secondary")}
      </EmptyState>
    );
  }

  return (
    <>
      {creation.failure !== null && (
        <WriteFailureBanner failure={creation.failure} isAboveContent />
      )}
      {photo.status !== "loading" && renderNotice()}
    </>
  );
}
