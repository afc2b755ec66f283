import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { requestAuthorization } from '../src/screens/calendarSync/requestAuthorization';
import { openAuthSession } from '../src/services/native/openAuthSession';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { hash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) => hash(algorithm, text, encoding),
  };
});

const REQUEST = {
  authorizationEndpoint: 'https://provider.example/authorize',
  clientId: 'client',
  redirectUri: 'https://alcove.example/calendar-connections/oauth-callback',
  scopes: ['calendar.readonly'],
  extraParams: { prompt: 'consent' },
};

/** Returns the outcome, and the query of the consent page. */
async function authorizeWith(buildResponse: (state: string) => string) {
  let query;
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => {
    query = Object.fromEntries(new URL(url).searchParams);
    return { type: 'success', url: `${returnUrl}?${buildResponse(query.state)}` };
  });
  return { authorization: await requestAuthorization(REQUEST, openAuthSession), query };
}

test('consent yields the code and the verifier of the challenge that was sent', async () => {
  const { authorization, query } = await authorizeWith((state) => `state=${state}&code=4%2Fabc`);

  expect(authorization.code).toBe('4/abc');
  expect(query).toMatchObject({
    redirect_uri: REQUEST.redirectUri,
    prompt: 'consent',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(authorization.codeVerifier).digest('base64url'),
  });
});

test("a response with another request's state is refused", async () => {
  await expect(authorizeWith(() => 'state=other&code=abc')).rejects.toMatchObject({
    code: 'calendar_unauthorized',
  });
});

test('declining is not an error', async () => {
  const { authorization } = await authorizeWith((state) => `state=${state}&error=access_denied`);
  expect(authorization).toBeUndefined();
});

test('closing the browser is not an error', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' });
  expect(await requestAuthorization(REQUEST, openAuthSession)).toBeUndefined();
});
