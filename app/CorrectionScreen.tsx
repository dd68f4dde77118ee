import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { CapturePlaceholder } from "../src/components/capture/CapturePlaceholder";
import { FlowHeader } from "../src/components/capture/FlowHeader";
import { CorrectionWorkspace } from "../src/components/correction/CorrectionWorkspace";
import { Screen } from "../src/components/ui";
import { useImageUri } from "../src/hooks/useImageUri";
import { useOpenCapture } from "../src/hooks/useOpenCapture";
import { useServices } from "../src/hooks/useServices";
import type { ScreenProps } from "./routes";

export function CorrectionScreen({ navigation, route }: ScreenProps<"Correction">) {
  const { t } = useTranslation();
  const { textRecognizer } = useServices();
  const hasBoard = route.params.boardId !== undefined;
  const opened = useOpenCapture(route.params.captureId);
  const photoPath = opened.status === "ready" ? opened.capture.originalPath : null;
  const photo = useImageUri(photoPath);

  useEffect(() => {
    // The models load while the user checks the corners. Recognition retries a failed load.
    textRecognizer.loadModels().catch(() => {});
  }, [textRecognizer]);

  const header = (
    <FlowHeader
      step="correct"
      title={hasBoard ? t("review.recorrect") : undefined}
      onBack={() => navigation.goBack()}
      onClose={() => navigation.popToTop()}
    />
  );

  if (opened.status === "ready" && photoPath !== null && photo.status === "ready") {
    return (
      <CorrectionWorkspace
        header={header}
        capture={opened.capture}
        photoPath={photoPath}
        photoUri={photo.uri}
        hasBoard={hasBoard}
        onSaved={() => navigation.navigate("Review", route.params)}
      />
    );
  }
  const photoStatus = photo.status === "missing" ? "imageDeleted" : "loading";
  return (
    <Screen header={header}>
      <CapturePlaceholder
        status={opened.status === "ready" ? photoStatus : opened.status}
        onBack={() => navigation.goBack()}
      />
    </Screen>
  );
}
