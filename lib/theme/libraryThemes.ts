import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { createTheme } from '@rneui/themed';

import { type ColorScheme, PALETTES } from '@lib/brand/colors';

function createLibraryThemes(mode: ColorScheme) {
  const { brand, background, raised, border, text, muted, danger } = PALETTES[mode];
  const colors = {
    primary: brand,
    background,
    white: raised,
    black: text,
    grey3: muted,
    divider: border,
    error: danger,
  };
  const navigation: Theme = {
    ...(mode === 'dark' ? DarkTheme : DefaultTheme),
    colors: { primary: brand, background, card: background, text, border, notification: brand },
  };
  return { controls: createTheme({ mode, lightColors: colors, darkColors: colors }), navigation };
}

/** Built once: RNEUI's ThemeProvider re-renders without end when `theme` is not stable. */
export const LIBRARY_THEMES = {
  light: createLibraryThemes('light'),
  dark: createLibraryThemes('dark'),
};
