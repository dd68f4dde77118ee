import { BoardEditor } from "../src/components/board/BoardEditor";
import { BoardPlaceholder } from "../src/components/board/BoardPlaceholder";
import { LeaveGuard } from "../src/components/board/LeaveGuard";
import { useOpenBoard } from "../src/hooks/useOpenBoard";
import type { ScreenProps } from "./routes";

export function BoardScreen({ navigation, route }: ScreenProps<"Board">) {
  const { boardId } = route.params;
  const { status, retry } = useOpenBoard(boardId);
  const showHistory = () => navigation.popTo("History");

  if (status !== "open") {
    return <BoardPlaceholder status={status} onBack={showHistory} onRetry={retry} />;
  }
  return (
    <>
      <BoardEditor
        onBack={showHistory}
        onReviewText={(captureId) => navigation.navigate("Review", { captureId, boardId })}
      />
      <LeaveGuard />
    </>
  );
}
