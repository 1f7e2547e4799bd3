import { createSlice } from '@reduxjs/toolkit';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: { displayName: null, avatarRef: null, isNewPhone: false },
  reducers: {
    profileChanged: (state, action) => ({ ...state, ...action.payload }),
  },
});

export const { profileChanged } = profileSlice.actions;
