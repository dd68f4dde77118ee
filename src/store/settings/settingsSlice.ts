import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS } from "../../types";
import type { Settings } from "../../types";
import type { AppThunk, RootState } from "../createAppStore";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state: RootState): Settings => state.settings;

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    dispatch(settingsChanged(await repository.getSettings()));
  };
}

/** Rejects, and leaves the settings unchanged, when the write fails. */
export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    await repository.updateSettings(changes);
    dispatch(settingsChanged(changes));
  };
}
