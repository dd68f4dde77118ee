import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { selectBoardDocument } from "../store/board";
import { sourceClosed } from "../store/source/sourceSlice";
import { syncSource } from "../store/source/syncSource";
import { useAppDispatch, useAppSelector } from "./useStore";

/**
 * Loads the open board's source, again whenever the screen regains focus. `onCorrected` is called
 * when edits in Review have changed the board.
 */
export function useBoardSource(onCorrected: () => void): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const boardId = useAppSelector((state) => selectBoardDocument(state)?.board.id);
  const handleSynced = useEffectEvent((isCorrected: boolean) => {
    if (isCorrected) {
      onCorrected();
    }
  });

  useEffect(() => {
    if (isFocused) {
      void dispatch(syncSource()).then((isCorrected) => handleSynced(isCorrected));
    }
  }, [dispatch, isFocused, boardId]);

  useEffect(() => () => void dispatch(sourceClosed()), [dispatch, boardId]);
}
