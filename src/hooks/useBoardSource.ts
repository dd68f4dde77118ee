import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { selectBoardDocument } from "../store/board";
import { sourceClosed } from "../store/source/sourceSlice";
import { syncSource } from "../store/source/syncSource";
import { useAppDispatch, useAppSelector } from "./useStore";

/**
 * Loads the open board's source, again whenever the screen regains focus. `onItemsCorrected` is
 * called when words that were corrected in Review have changed items.
 */
export function useBoardSource(onItemsCorrected?: (itemCount: number) => void): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const boardId = useAppSelector((state) => selectBoardDocument(state)?.board.id);
  const handleSynced = useEffectEvent((itemCount: number) => {
    if (itemCount > 0) {
      onItemsCorrected?.(itemCount);
    }
  });

  useEffect(() => {
    if (isFocused) {
      void dispatch(syncSource()).then((itemCount) => handleSynced(itemCount));
    }
  }, [dispatch, isFocused, boardId]);

  useEffect(() => () => void dispatch(sourceClosed()), [dispatch, boardId]);
}
