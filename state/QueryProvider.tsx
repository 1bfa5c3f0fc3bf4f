import { focusManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from './services';

function createQueryClient(): QueryClient {
  return new QueryClient({
    // The default network mode pauses requests while offline, which would show as loading forever.
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { subscribeToConnectivity } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(() => subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)), [subscribeToConnectivity]);
  useEffect(() => {
    // iOS also mounts the app when it launches it in the background for a location update.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
