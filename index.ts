import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { getRuntime } from '@lib/runtime';
import type { Services } from '@lib/services';

import { deviceClock } from './adapters/deviceClock';
import { deviceDisplay } from './adapters/deviceDisplay';
import { deviceLinks } from './adapters/deviceLinks';
import { deviceLocation } from './adapters/deviceLocation';
import { deviceSharing } from './adapters/deviceSharing';
import { getNativeMapSurface } from './adapters/nativeMap/NativeMap';
import { createUsgsClient } from './adapters/usgsClient';
import { App } from './App';
import { defineCheckTask, localNoticeService } from './dev/notices/localNoticeService';

const services: Services = {
  feed: createUsgsClient(),
  MapSurface: getNativeMapSurface(),
  notices: localNoticeService,
  location: deviceLocation,
  sharing: deviceSharing,
  links: deviceLinks,
  storage: AsyncStorage,
  clock: deviceClock,
  display: deviceDisplay,
};

// Module scope is required: a background launch mounts no React tree.
defineCheckTask(getRuntime(services).runNoticeCheck);
void SplashScreen.preventAutoHideAsync();

registerRootComponent(function Root() {
  const app = createElement(App, { services });
  return createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, app);
});
