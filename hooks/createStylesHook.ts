import { StyleSheet } from 'react-native';

import { useAppearance } from '@contexts/AppearanceContext';
import { type Palette, PALETTES } from '@lib/brand/colors';

/** Builds one style sheet per colour scheme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(PALETTES.light)),
    dark: StyleSheet.create(createStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useAppearance().colorScheme];
  };
}
