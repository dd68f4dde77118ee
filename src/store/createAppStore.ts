import { combineSlices, configureStore } from "@reduxjs/toolkit";
import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";

import type { Services } from "../types";
import { autosaveMiddleware } from "./board/autosave";
import { boardSlice } from "./board/boardSlice";
import { captureSlice } from "./capture/captureSlice";
import { historySlice } from "./history/historySlice";
import { settingsSlice } from "./settings/settingsSlice";
import { sourceSlice } from "./source/sourceSlice";

const rootReducer = combineSlices(
  boardSlice,
  captureSlice,
  historySlice,
  settingsSlice,
  sourceSlice,
);

export function createAppStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole state, including 100 undo snapshots, on each keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(autosaveMiddleware),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore["dispatch"];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
