import { useEffect } from "react";
import type { ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectTokenCount } from "../../store/capture/captureSlice";
import { cancelRecognition } from "../../store/capture/recognitionJob";
import { recognizePendingCapture } from "../../store/capture/recognizeCapture";
import type { Capture } from "../../types";
import { Screen } from "../ui";
import { RecognitionNotice } from "./RecognitionNotice";
import { RecognitionProgress } from "./RecognitionProgress";
import type { ReviewNavigation } from "./reviewNavigation";
import { ReviewWorkspace } from "./ReviewWorkspace";

interface ReviewContentProps {
  header: ReactNode;
  capture: Capture;
  navigation: ReviewNavigation;
}

/** Recognizes a pending capture while it is mounted, and shows the view for the capture's status. */
export function ReviewContent({ header, capture, navigation }: ReviewContentProps) {
  const dispatch = useAppDispatch();
  const hasTokens = useAppSelector((state) => selectTokenCount(state) > 0);
  const isRecognizing = capture.ocrStatus === "pending" || capture.ocrStatus === "running";

  useEffect(() => {
    void dispatch(recognizePendingCapture());
    return () => void dispatch(cancelRecognition());
  }, [dispatch]);

  if (hasTokens) {
    return <ReviewWorkspace header={header} capture={capture} navigation={navigation} />;
  }
  return (
    <Screen header={header}>
      {isRecognizing ? (
        <RecognitionProgress capture={capture} onCancel={navigation.openCorrection} />
      ) : (
        <RecognitionNotice capture={capture} navigation={navigation} />
      )}
    </Screen>
  );
}
