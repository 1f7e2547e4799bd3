import { createSlice } from '@reduxjs/toolkit';

export const statusSlice = createSlice({
  name: 'status',
  initialState: { connection: 'connecting', hasStorageError: false },
  reducers: {
    connectionChanged(state, action) {
      state.connection = action.payload;
    },
    storageErrorChanged(state, action) {
      state.hasStorageError = action.payload;
    },
  },
});

export const { connectionChanged, storageErrorChanged } = statusSlice.actions;
