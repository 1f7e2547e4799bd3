import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../constants/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, action) => ({ ...state, ...action.payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
