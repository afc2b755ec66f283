import { createApiClient, type ApiClient } from '@alcove/shared/api/client';
import { getMissingFeature } from '@alcove/shared/contract/errors';
import { classifyFailure } from '@alcove/shared/sync/failures';
import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, type ReactNode } from 'react';
import { openPaywall } from '../navigation/navigationRef';
import { useServices } from '../services/services';
import { setSession, useSessionStore } from '../store/sessionStore';

const MAX_QUERY_RETRIES = 1;

const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi requires an ApiProvider');
  return api;
}

export function openPaywallForError(error: unknown): void {
  const feature = getMissingFeature(error);
  if (feature) openPaywall(feature);
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({ onError: openPaywallForError }),
    defaultOptions: {
      // `always` makes an offline request fail visibly instead of pausing.
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRIES && classifyFailure(error) !== 'rejected',
      },
    },
  });
}

function endSessionWithToken(token: string | undefined): void {
  if (useSessionStore.getState().session?.token === token) setSession(null);
}

/** Key it by session and household, so that no cached response outlives either. */
export function ApiProvider({ token, children }: { token?: string; children: ReactNode }) {
  const { apiUrl } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [api] = useState(() =>
    createApiClient({ baseUrl: apiUrl, token, onUnauthorized: () => endSessionWithToken(token) }),
  );
  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}
