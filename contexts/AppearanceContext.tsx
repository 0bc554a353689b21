import { ThemeProvider } from '@rneui/themed';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type PropsWithChildren, useEffect, useMemo, useSyncExternalStore } from 'react';
import { Dimensions, useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type ColorScheme, type Palette, PALETTES } from '@lib/brand/colors';
import { LIBRARY_THEMES } from '@lib/theme/libraryThemes';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const LARGE_FONT_SCALE = 1.3;

type Appearance = {
  colorScheme: ColorScheme;
  colors: Palette;
  isLargeText: boolean;
  isMotionReduced: boolean;
};

const [AppearanceContext, useAppearance] = createRequiredContext<Appearance>('AppearanceContext');
export { useAppearance };

function subscribeToDimensions(listener: () => void) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

export function AppearanceProvider({ children }: PropsWithChildren) {
  const { display } = useServices();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = PALETTES[colorScheme];
  const fontScale = useSyncExternalStore(subscribeToDimensions, display.getFontScale);
  const isLargeText = fontScale >= LARGE_FONT_SCALE;
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    // The root view shows through during rotation and screen transitions.
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors]);

  const appearance = useMemo<Appearance>(
    () => ({ colorScheme, colors, isLargeText, isMotionReduced }),
    [colorScheme, colors, isLargeText, isMotionReduced],
  );

  return (
    <AppearanceContext value={appearance}>
      <StatusBar style="auto" />
      <ThemeProvider theme={LIBRARY_THEMES[colorScheme].controls}>{children}</ThemeProvider>
    </AppearanceContext>
  );
}
