import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "../../hooks/useStore";
import { editUndone, selectLastEdit } from "../../store/board";
import { useToast } from "../ui";

/** The toast closes at the next edit, undo or redo, so that its button never undoes another step. */
export function useUndoToast(): (message: string) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const hideToastRef = useRef<(() => void) | null>(null);

  useEffect(() => () => hideToastRef.current?.(), []);

  return useCallback(
    (message) => {
      hideToastRef.current?.();
      const edit = selectLastEdit(store.getState());
      const unsubscribe = store.subscribe(() => {
        if (selectLastEdit(store.getState()) !== edit) {
          hideToastRef.current?.();
        }
      });
      hideToastRef.current = () => {
        hideToastRef.current = null;
        unsubscribe();
        showToast(null);
      };
      const action = { label: t("common.undo"), onPress: () => store.dispatch(editUndone()) };
      showToast({ message, action });
    },
    [t, store, showToast],
  );
}
