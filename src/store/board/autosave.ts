import type { Middleware, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import debounce from "lodash.debounce";

import type { Services } from "../../types";
import type { RootState } from "../createAppStore";
import { selectBoardDocument, selectHasPendingSave } from "./boardSelectors";
import { flushSave } from "./persistence";

export const SAVE_DELAY_MS = 500;

/** Continuous typing never pauses for `SAVE_DELAY_MS`, so it is saved at this interval. */
export const MAX_SAVE_DELAY_MS = 3000;

type AutosaveMiddleware = Middleware<
  object,
  RootState,
  ThunkDispatch<RootState, Services, UnknownAction>
>;

export const autosaveMiddleware: AutosaveMiddleware = ({ dispatch, getState }) => {
  const scheduleSave = debounce(() => dispatch(flushSave()), SAVE_DELAY_MS, {
    maxWait: MAX_SAVE_DELAY_MS,
  });

  return (next) => (action) => {
    const previousDocument = selectBoardDocument(getState());
    const hadPendingSave = selectHasPendingSave(getState());
    const result = next(action);
    if (!selectHasPendingSave(getState())) {
      scheduleSave.cancel();
    } else if (!hadPendingSave || selectBoardDocument(getState()) !== previousDocument) {
      scheduleSave();
    }
    return result;
  };
};
