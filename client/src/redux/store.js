import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { accountSlice, dataErased } from './account-slice';
import { profileSlice } from './profile-slice';
import { settingsSlice } from './settings-slice';
import { statusSlice } from './status-slice';
import { DEFAULT_SETTINGS } from '../constants/settings';

// AsyncStorage is not encrypted: no secret and no message belongs in a persisted slice.
const PERSIST_CONFIG = {
  key: 'root',
  storage: AsyncStorage,
  whitelist: [profileSlice.name, settingsSlice.name],
  stateReconciler: autoMergeLevel2,
  // A timeout would replace the stored state with the defaults on a slow phone.
  timeout: 0,
};

const reduceSlices = combineSlices(accountSlice, profileSlice, settingsSlice, statusSlice);

function reduceRoot(state, action) {
  if (!dataErased.match(action)) return reduceSlices(state, action);
  // A sign-in can cause an erasure, and a change of language could then reload the app under it.
  const settings = { ...DEFAULT_SETTINGS, language: state.settings.language };
  return reduceSlices({ settings }, action);
}

export async function createPersistedStore() {
  const store = configureStore({
    reducer: persistReducer(PERSIST_CONFIG, reduceRoot),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] } }),
  });
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
