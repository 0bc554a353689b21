import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The feed repository owns the fetch interval and the memory cache, because `refetch`
        // ignores `staleTime` and the background check runs without React.
        staleTime: 0,
        gcTime: 0,
        retry: false,
        networkMode: 'always',
        structuralSharing: false,
      },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren) {
  const [client] = useState(createQueryClient);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
