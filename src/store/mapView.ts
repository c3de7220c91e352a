import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LayerKind } from '../../domain/layers/kinds';
import type { BaseMap } from '../../domain/map/baseMaps';
import type { Camera } from '../map/camera';
import { readStored, writeStored } from '../services/storage';
import type { AppThunk } from './reducer';

/** How a user last left the map on this device. */
export interface MapChoices {
  /** Null follows the device's light or dark setting. */
  baseMap: BaseMap | null;
  zones: LayerKind[];
  listsOnly: boolean;
  legendOpen: boolean;
  camera: Camera | null;
}

interface MapViewState extends MapChoices {
  /** Whose choices have been restored. */
  userId: string | null;
}

const initialState: MapViewState = {
  userId: null,
  baseMap: null,
  zones: [],
  listsOnly: false,
  legendOpen: true,
  camera: null,
};

const slice = createSlice({
  name: 'mapView',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<MapViewState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const mapViewReducer = slice.reducer;
const { changed } = slice.actions;

const keyFor = (userId: string) => `map ${userId}`;

export const restoreMapChoices =
  (userId: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const stored = await readStored<MapChoices>(keyFor(userId)).catch(() => undefined);
    dispatch(changed({ ...initialState, ...stored, userId }));
  };

export const changeMapChoices =
  (change: Partial<MapChoices>): AppThunk =>
  (dispatch, getState) => {
    dispatch(changed(change));
    const { userId, ...choices } = getState().mapView;
    // With no room to store it, a choice still holds until the app is closed.
    if (userId) writeStored(keyFor(userId), choices).catch(() => {});
  };
