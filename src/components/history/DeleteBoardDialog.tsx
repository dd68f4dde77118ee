import { useTranslation } from "react-i18next";

import { useAppDispatch } from "../../hooks/useStore";
import { deleteBoard } from "../../store/history/deleteBoard";
import type { Board } from "../../types";
import { DeletionDialog } from "../DeletionDialog";
import { useToast } from "../ui";

interface DeleteBoardDialogProps {
  board: Pick<Board, "id" | "title">;
  /** Called on cancel, and before `onDeleted`. */
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteBoardDialog({ board, onClose, onDeleted }: DeleteBoardDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return (
    <DeletionDialog
      title={t("history.deleteBoard.title")}
      message={t("history.deleteBoard.message", { title: board.title })}
      confirmLabel={t("common.delete")}
      onDelete={() => dispatch(deleteBoard(board.id))}
      onClose={onClose}
      onDeleted={() => {
        showToast({ message: t("history.deleteBoard.done"), tone: "success" });
        onDeleted?.();
      }}
    />
  );
}
