import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { NoticeTapRouter } from '@components/notices/NoticeTapRouter';
import { CrashBoundary } from '@components/ui/CrashBoundary';
import { useAppearance } from '@contexts/AppearanceContext';
import { useNoticeSchedule } from '@hooks/useNoticeSchedule';
import { useSettings } from '@hooks/useSettings';
import { ANIMATION_DURATION_MS } from '@lib/brand/metrics';
import type { RouteParams } from '@lib/routes';
import { LIBRARY_THEMES } from '@lib/theme/libraryThemes';
import { FilterScreen } from '@screens/FilterScreen';
import { FirstRunScreen } from '@screens/FirstRunScreen';
import { MainScreen } from '@screens/MainScreen';
import { QuakeDetailScreen } from '@screens/QuakeDetailScreen';
import { SettingsScreen } from '@screens/SettingsScreen';
import { WatchEditorScreen } from '@screens/WatchEditorScreen';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootStack() {
  const { colorScheme, isMotionReduced } = useAppearance();
  const { disclaimerAccepted } = useSettings();
  const [isReady, setIsReady] = useState(false);
  useNoticeSchedule();

  return (
    <NavigationContainer
      theme={LIBRARY_THEMES[colorScheme].navigation}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      >
        {disclaimerAccepted ? (
          <>
            <Stack.Screen name="Main" component={MainScreen} />
            <Stack.Screen
              name="QuakeDetail"
              component={QuakeDetailScreen}
              getId={({ params }) => params.quakeId}
            />
            {/* Not native modals, which would cover the toasts on iOS. */}
            <Stack.Group
              screenOptions={{
                animation: isMotionReduced ? 'none' : 'slide_from_bottom',
                animationDuration: ANIMATION_DURATION_MS,
              }}
            >
              <Stack.Screen name="Filter" component={FilterScreen} />
              {/* The back swipe would compete with the map and the radius slider. */}
              <Stack.Screen
                name="WatchEditor"
                component={WatchEditorScreen}
                options={{ gestureEnabled: false }}
              />
              <Stack.Screen name="Settings" component={SettingsScreen} />
            </Stack.Group>
          </>
        ) : (
          // As the only route, it cannot be skipped with Android's back button.
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
      </Stack.Navigator>
      {isReady && disclaimerAccepted && <NoticeTapRouter />}
    </NavigationContainer>
  );
}
