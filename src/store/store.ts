import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Platform } from '../services/platform';
import { api } from './api';
import { type AppDispatch, reducer, type RootState } from './reducer';
import { addSessionEffects, restoreSession } from './sessionEffects';

export function createStore(platform: Platform) {
  const effects = createListenerMiddleware<RootState, AppDispatch, Platform>({ extra: platform });
  addSessionEffects(effects.startListening);
  const store = configureStore({
    reducer,
    middleware: defaults =>
      // The two development checks walk the whole state, which holds thousands of markers.
      defaults({
        thunk: { extraArgument: platform },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(effects.middleware)
        .concat(api.middleware),
  });
  void store.dispatch(restoreSession());
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
