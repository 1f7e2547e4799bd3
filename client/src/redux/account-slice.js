import { createAction, createSlice } from '@reduxjs/toolkit';

/** Resets every slice, after the user's data has been erased. */
export const dataErased = createAction('account/dataErased');

export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    isSignedIn: false,
    userId: null,
    phoneE164: null,
    refusalCode: null,
    codePhoneE164: null,
  },
  reducers: {
    accountChanged: (state, action) => ({ ...state, ...action.payload }),
    codeRequested(state, action) {
      state.codePhoneE164 = action.payload;
    },
  },
});

export const { accountChanged, codeRequested } = accountSlice.actions;
