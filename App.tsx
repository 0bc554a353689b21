import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { configureReanimatedLogger } from 'react-native-reanimated';

import { StartupGate } from '@components/StartupGate';
import { CrashBoundary } from '@components/ui/CrashBoundary';
import { ToastHost } from '@components/ui/ToastHost';
import { AppearanceProvider } from '@contexts/AppearanceContext';
import { ClockProvider } from '@contexts/ClockContext';
import { FeedProvider } from '@contexts/FeedContext';
import { PositionProvider } from '@contexts/PositionContext';
import { QueryProvider } from '@contexts/QueryProvider';
import { SelectionProvider } from '@contexts/SelectionContext';
import { ServicesContext } from '@contexts/ServicesContext';
import type { Services } from '@lib/services';

import { RootStack } from './RootStack';

// The sheet library reads a shared value in each render on Android, which strict mode logs.
configureReanimatedLogger({ strict: false });

/** The entry point provides the safe-area context. `children` is drawn over the screens. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <AppearanceProvider>
            <CrashBoundary>
              <StartupGate>
                <StateProviders>
                  <RootStack />
                  {children}
                </StateProviders>
              </StartupGate>
            </CrashBoundary>
            <ToastHost />
          </AppearanceProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function StateProviders({ children }: PropsWithChildren) {
  return (
    <ClockProvider>
      <QueryProvider>
        <FeedProvider>
          <PositionProvider>
            <SelectionProvider>{children}</SelectionProvider>
          </PositionProvider>
        </FeedProvider>
      </QueryProvider>
    </ClockProvider>
  );
}
