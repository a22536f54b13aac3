import { createSlice } from '@reduxjs/toolkit';

/** Choices that belong to the device, and outlast a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { themeMode: 'system', serverUrl: null, companyCode: '', installAnswered: false },
  reducers: { preferencesChanged: (state, { payload }) => ({ ...state, ...payload }) },
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
