import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import materialIconsFont from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';

import { useRuntime } from '@contexts/ServicesContext';
import { FONT_FAMILIES } from '@lib/brand/typography';

const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.mono]: JetBrainsMono_600SemiBold,
  // The icon library refers to its font by file name on Android, and by PostScript name elsewhere.
  [Platform.OS === 'android' ? 'MaterialIcons' : 'MaterialIcons-Regular']: materialIconsFont,
};

/** Keeps the splash screen up until fonts and settings have loaded, so no wrong screen flashes. */
export function StartupGate({ children }: PropsWithChildren) {
  const { loadStoredState } = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isStateLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    loadStoredState().then(() => setIsStateLoaded(true), showBoundary);
  }, [loadStoredState, showBoundary]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
