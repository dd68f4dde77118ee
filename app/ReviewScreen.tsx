import { useTranslation } from "react-i18next";

import { CapturePlaceholder } from "../src/components/capture/CapturePlaceholder";
import { FlowHeader } from "../src/components/capture/FlowHeader";
import { ReviewContent } from "../src/components/review/ReviewContent";
import type { ReviewNavigation } from "../src/components/review/reviewNavigation";
import { Screen } from "../src/components/ui";
import { useOpenCapture } from "../src/hooks/useOpenCapture";
import type { ScreenProps } from "./routes";

export function ReviewScreen({ navigation, route }: ScreenProps<"Review">) {
  const { t } = useTranslation();
  const { captureId, boardId } = route.params;
  const opened = useOpenCapture(captureId);

  const reviewNavigation: ReviewNavigation = {
    // `popTo` replaces Review when Correction is not under it, so Review is always the top screen.
    openCorrection: () => navigation.popTo("Correction", route.params),
    openNewBoard: (newBoardId) =>
      navigation.reset({
        index: 1,
        routes: [{ name: "History" }, { name: "Board", params: { boardId: newBoardId } }],
      }),
    returnToBoard: boardId === undefined ? null : () => navigation.popTo("Board", { boardId }),
  };

  const header = (
    <FlowHeader
      step="review"
      title={boardId === undefined ? undefined : t("review.title")}
      onBack={() => navigation.goBack()}
      onClose={() => navigation.popToTop()}
    />
  );

  if (opened.status !== "ready") {
    return (
      <Screen header={header}>
        <CapturePlaceholder status={opened.status} onBack={() => navigation.goBack()} />
      </Screen>
    );
  }
  return <ReviewContent header={header} capture={opened.capture} navigation={reviewNavigation} />;
}
