import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Platform } from '../services/platform';
import { api } from './api';
import { bannerReducer } from './banner';
import { connectionReducer } from './connection';
import { mapViewReducer } from './mapView';
import { outboxReducer } from './outbox';
import { sessionReducer } from './session';

export const reducer = combineReducers({
  [api.reducerPath]: api.reducer,
  banner: bannerReducer,
  connection: connectionReducer,
  mapView: mapViewReducer,
  outbox: outboxReducer,
  session: sessionReducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Platform, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Platform, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Platform>;
