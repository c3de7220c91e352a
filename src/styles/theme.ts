import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { WIDE_FROM } from './metrics';
import { darkPalette, lightPalette, type Palette } from './palette';

export const usePalette = (): Palette => (useColorScheme() === 'dark' ? darkPalette : lightPalette);

/** Makes a hook that gives these styles in the device's light or dark palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const light = StyleSheet.create(define(lightPalette));
  const dark = StyleSheet.create(define(darkPalette));
  return function useStyles() {
    return usePalette().dark ? dark : light;
  };
}

export const InSidePanel = createContext(false);

/** Whether the window is of desktop width. */
export const useWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

/** Whether there is room for a table here: a wide window, outside the side panel. */
export function useRoomy(): boolean {
  const inPanel = useContext(InSidePanel);
  return useWide() && !inPanel;
}
