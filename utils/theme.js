import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { NARROW_SCREEN_WIDTH, PALETTES } from '../assets/theme/tokens';

/** Holds 'light' or 'dark'. App subscribes to the system setting once and provides it here. */
export const ThemeContext = createContext('light');

export function usePalette() {
  return PALETTES[useContext(ThemeContext)];
}

/** Builds `createStyles(palette)` once per theme and returns a hook that selects the current one. */
export function createThemedStyles(createStyles) {
  const stylesByTheme = {
    light: StyleSheet.create(createStyles(PALETTES.light)),
    dark: StyleSheet.create(createStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return stylesByTheme[useContext(ThemeContext)];
  };
}

export function useIsNarrowScreen() {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}
