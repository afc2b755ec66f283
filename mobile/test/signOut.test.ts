import { createMemoryKeyValueStorage } from '@alcove/dev/server/memoryStorage';
import { createApiClient } from '@alcove/shared/api/client';
import { ApiError, NO_RESPONSE_STATUS } from '@alcove/shared/contract/errors';
import { signOut, startTokenRevocation } from '../src/api/signOut';
import { setSession, useSessionStore } from '../src/store/sessionStore';

jest.mock('@alcove/shared/api/client');

const revokeToken = jest.fn();
const storedValues = new Map<string, string>();
const services = { secureStore: createMemoryKeyValueStorage(storedValues) };

/** Runs the app for a minute, starting with `action`. */
async function runApp(action?: () => Promise<void>) {
  const stopRevocation = startTokenRevocation(services);
  await action?.();
  await jest.advanceTimersByTimeAsync(60_000);
  stopRevocation();
}

async function signOutOffline() {
  revokeToken.mockRejectedValue(new ApiError(NO_RESPONSE_STATUS, 'network_error', 'offline'));
  await runApp(() => signOut(services));
  revokeToken.mockReset();
}

const isTokenStored = () => [...storedValues.values()].some((value) => value.includes('secret'));

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .mocked(createApiClient)
    .mockImplementation(({ token }) => ({ call: () => revokeToken(token) }));
  revokeToken.mockReset();
  storedValues.clear();
  setSession({ token: 'secret' });
});

test('signing out revokes the token and erases it', async () => {
  await runApp(() => signOut(services));
  expect(revokeToken.mock.calls).toEqual([['secret']]);
  expect(isTokenStored()).toBe(false);
});

test('signing out offline ends the session on the phone', async () => {
  await signOutOffline();
  expect(useSessionStore.getState().session).toBeNull();
});

test('a token from an offline sign-out is revoked after a restart', async () => {
  await signOutOffline();
  await runApp();
  expect(revokeToken.mock.calls).toEqual([['secret']]);
});

test('a token that the server no longer accepts is erased', async () => {
  revokeToken.mockRejectedValue(new ApiError(401, 'unauthorized', 'unknown token'));
  await runApp(() => signOut(services));
  expect(isTokenStored()).toBe(false);
});
