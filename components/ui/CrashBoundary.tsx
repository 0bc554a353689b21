import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Page, PageContent } from './Page';
import { StatusMessage } from './StatusMessage';

export function CrashBoundary({ children }: PropsWithChildren) {
  // After an error during start-up, the splash screen would still cover the fallback.
  return (
    <ErrorBoundary FallbackComponent={CrashMessage} onError={() => SplashScreen.hide()}>
      {children}
    </ErrorBoundary>
  );
}

function CrashMessage({ resetErrorBoundary }: FallbackProps) {
  return (
    <Page>
      <PageContent isCentered>
        <StatusMessage
          icon="error-outline"
          title="Something went wrong"
          detail="Your settings and watch area have not been changed."
          action={{ label: 'Try again', onPress: resetErrorBoundary }}
        />
      </PageContent>
    </Page>
  );
}
