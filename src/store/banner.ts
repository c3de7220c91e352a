import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

export interface Banner {
  title: string;
  text?: string;
  icon?: MaterialDesignIconsIconName;
  /** The address of the screen that a tap opens. */
  path?: string;
}

const initialState: { shown: Banner | null } = { shown: null };

const slice = createSlice({
  name: 'banner',
  initialState,
  reducers: {
    bannerShown: (_state, { payload }: PayloadAction<Banner>) => ({ shown: payload }),
    bannerDismissed: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const bannerReducer = slice.reducer;
export const { bannerShown, bannerDismissed } = slice.actions;
