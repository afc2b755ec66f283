import '../../src/services/native/intlPolyfills';
import {
  createMemoryCopyStorage,
  createMemoryKeyValueStorage,
} from '@alcove/dev/server/memoryStorage';
import { createApiClient } from '@alcove/shared/api/client';
import { ApiError, NO_RESPONSE_STATUS } from '@alcove/shared/contract/errors';
import { CopyCache } from '@alcove/shared/sync/CopyCache';
import { act, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createServerBilling } from '../../src/services/billing';
import { NativeDateTimePicker } from '../../src/services/native/NativeDateTimePicker';
import { persistSession } from '../../src/store/sessionStore';
import { HOUSEHOLD_PAGE, OWNER, RESPONSES } from './sampleData';

jest.mock('@alcove/shared/api/client');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-video', () => {
  // On Android, `play` returns null instead of undefined.
  const player = { play: () => null, addListener: () => ({ remove: jest.fn() }) };
  return { useVideoPlayer: () => player, VideoView: 'VideoView' };
});

const API_URL = 'https://alcove.test';

/** Lets storage reads, requests and deferred renders finish. */
export async function flushUpdates(): Promise<void> {
  for (let step = 0; step < 5; step++) await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Starts the real app on in-memory services. It needs fake timers. */
export async function renderApp({ user = OWNER, responses = RESPONSES } = {}) {
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  jest.mocked(createApiClient).mockImplementation(({ baseUrl, token }) => ({
    baseUrl,
    token,
    async call(endpoint) {
      if (responses.has(endpoint)) return responses.get(endpoint);
      throw new ApiError(NO_RESPONSE_STATUS, 'network_error', `no response for ${endpoint.path}`);
    },
  }));
  const services = {
    apiUrl: API_URL,
    secureStore: createMemoryKeyValueStorage(),
    keyValueStorage: createMemoryKeyValueStorage(),
    copyStorage: createMemoryCopyStorage(),
    DateTimePicker: NativeDateTimePicker,
    createBilling: createServerBilling,
    crashReporter: { recordError: console.error, setUserId: jest.fn() },
  };
  await persistSession(services.secureStore, user && { token: 'token', user });
  await new CopyCache(services.copyStorage, 'home/alex').writePage(HOUSEHOLD_PAGE);

  render(<App services={services} />);
  await flushUpdates();
}
