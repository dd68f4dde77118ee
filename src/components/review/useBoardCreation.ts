import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "../../hooks/useStore";
import { useDateFormat } from "../../i18n/useDateFormat";
import type { BoardDraft } from "../../layoutAnalysis/boardDraft";
import { createBoardFromDraft } from "../../store/capture/createBoardFromDraft";
import { getWriteFailure } from "../../store/capture/writeFailure";
import type { WriteFailure } from "../../store/capture/writeFailure";

interface BoardCreation {
  createBoard: (draft: BoardDraft) => Promise<void>;
  isCreating: boolean;
  failure: WriteFailure | null;
}

/** Creates at most one board: only a failure allows another attempt. */
export function useBoardCreation(
  captureId: string,
  onCreated: (boardId: string) => void,
): BoardCreation {
  const { t } = useTranslation();
  const { formatFullDate } = useDateFormat();
  const dispatch = useAppDispatch();
  const hasStartedRef = useRef(false);
  const [state, setState] = useState<"idle" | "creating" | WriteFailure>("idle");

  async function createBoard(draft: BoardDraft) {
    if (hasStartedRef.current) {
      return;
    }
    hasStartedRef.current = true;
    setState("creating");
    const now = new Date();
    const options = {
      captureId,
      defaultTitle: t("review.layout.defaultTitle", { date: formatFullDate(now) }),
      defaultColumnName: t("common.columns.toDo"),
      now,
    };
    try {
      onCreated(await dispatch(createBoardFromDraft(draft, options)));
    } catch (error) {
      hasStartedRef.current = false;
      setState(getWriteFailure(error));
    }
  }

  return {
    createBoard,
    isCreating: state === "creating",
    failure: state === "idle" || state === "creating" ? null : state,
  };
}
