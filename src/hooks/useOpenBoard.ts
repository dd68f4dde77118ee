import { useEffect, useState } from "react";

import { closeBoard, flushSave, openBoard } from "../store/board";
import { useAppStateChange } from "./useAppStateChange";
import { useAppDispatch } from "./useStore";

export type BoardStatus = "loading" | "open" | "notFound" | "failed";

/** Keeps the board open in the store while the caller is mounted, and saves it on backgrounding. */
export function useOpenBoard(boardId: string): { status: BoardStatus; retry: () => void } {
  const dispatch = useAppDispatch();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState<{ boardId: string; status: BoardStatus } | null>(null);

  useEffect(() => {
    dispatch(openBoard(boardId)).then(
      (exists) => setResult({ boardId, status: exists ? "open" : "notFound" }),
      () => setResult({ boardId, status: "failed" }),
    );
    return () => void dispatch(closeBoard(boardId));
  }, [dispatch, boardId, attemptIndex]);

  // Returning to the foreground also saves, because the user may have left to free up space.
  useAppStateChange(() => void dispatch(flushSave()));

  function retry() {
    setResult(null);
    setAttemptIndex(attemptIndex + 1);
  }

  return { status: result?.boardId === boardId ? result.status : "loading", retry };
}
