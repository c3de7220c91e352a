import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BaseMap } from '../../domain/map/baseMaps';

export interface MapChoices {
  /** Null follows the device's light or dark setting. */
  baseMap: BaseMap | null;
}

const slice = createSlice({
  name: 'mapView',
  initialState: { baseMap: null } as MapChoices,
  reducers: {
    mapChoicesChanged: (state, { payload }: PayloadAction<Partial<MapChoices>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const mapViewReducer = slice.reducer;
export const { mapChoicesChanged } = slice.actions;
