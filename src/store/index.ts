import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {authSlice, endSession} from './authSlice';
import {discoverSlice} from './discoverSlice';
import {draftsSlice} from './draftsSlice';
import {preferencesSlice} from './preferencesSlice';
import {sendQueueSlice} from './sendQueueSlice';

const combinedReducer = combineSlices(
  authSlice,
  discoverSlice,
  draftsSlice,
  preferencesSlice,
  sendQueueSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Only the device's theme and language outlive a session. */
const reduceRootState: (
  ...args: Parameters<typeof combinedReducer>
) => RootState = (state, action) =>
  combinedReducer(
    endSession.match(action) ? {preferences: state?.preferences} : state,
    action,
  );

export const store = configureStore({
  reducer: persistReducer<RootState>(
    {key: 'clasp', version: 1, storage: AsyncStorage, timeout: 0},
    reduceRootState,
  ),
  // redux-persist's own actions carry functions.
  middleware: getDefaultMiddleware =>
    getDefaultMiddleware({serializableCheck: false, immutableCheck: false}),
});

export const persistor = persistStore(store);

export type AppDispatch = typeof store.dispatch;
