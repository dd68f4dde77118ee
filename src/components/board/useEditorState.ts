import { useMemo, useState } from "react";

import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { flushSave, selectItem } from "../../store/board";
import type { EditorActions, EditorSheet, ItemSelection } from "./editorContext";
import { useUndoToast } from "./useUndoToast";

/** Holds what the editor shows beyond the board itself: the selected item and the open sheet. */
export function useEditorState() {
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const [selection, setSelection] = useState<ItemSelection | null>(null);
  const selectedItemExists = useAppSelector(
    (state) => selection !== null && selectItem(state, selection.itemId) !== undefined,
  );

  const actions = useMemo<EditorActions>(
    () => ({
      startEditing: (itemId, caretPosition = "end") =>
        setSelection((current) => ({
          itemId,
          caretPosition,
          isSourceOpen: current?.isSourceOpen ?? false,
        })),
      stopEditing: (itemId) =>
        setSelection((current) =>
          current?.itemId === itemId ? { ...current, caretPosition: null } : current,
        ),
      openSource: (itemId) => setSelection({ itemId, caretPosition: null, isSourceOpen: true }),
      closeSource: () => setSelection(null),
      openSheet: (nextSheet) => {
        setSelection((current) => current && { ...current, caretPosition: null });
        setSheet(nextSheet);
        if (nextSheet.type === "export" || nextSheet.type === "reminders") {
          void dispatch(flushSave());
        }
      },
      closeSheet: () => setSheet(null),
      showUndoToast,
    }),
    [dispatch, showUndoToast],
  );

  if (selection !== null && !selectedItemExists) {
    setSelection(null);
  }
  return { actions, sheet, selection };
}
