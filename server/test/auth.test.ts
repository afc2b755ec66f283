import { createApiClient } from '@alcove/shared/api/client';
import { MINUTE_MS } from '@alcove/shared/calendar/dates';
import {
  createSessionEndpoint,
  deleteSessionEndpoint,
  getSessionEndpoint,
  requestSignInCodeEndpoint,
} from '@alcove/shared/contract/auth';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startTestServer } from './support/server';

const server = await startTestServer();
const api = createApiClient({ baseUrl: server.url });

async function requestCode(email = `${randomUUID()}@example.com`) {
  await api.call(requestSignInCodeEndpoint, { body: { email } });
  return { email, code: server.inbox.getLatestCode(email) };
}

function submitCode(body: { email: string; code: string }) {
  return api.call(createSessionEndpoint, { body });
}

test('accepts an address and a code as people type them', async () => {
  const { email, code } = await requestCode();
  const { user } = await submitCode({
    email: ` ${email.toUpperCase()} `,
    code: `${code.slice(0, 3)} – ${code.slice(3)}\n`,
  });
  assert.equal(user.email, email);
});

test('a code works once', async () => {
  const credential = await requestCode();
  await submitCode(credential);
  await assert.rejects(submitCode(credential), { code: 'sign_in_code_expired' });
});

test('a code expires after ten minutes', async () => {
  const credential = await requestCode();
  server.clock.advanceTime(10 * MINUTE_MS);
  await assert.rejects(submitCode(credential), { code: 'sign_in_code_expired' });
});

test('five wrong attempts invalidate a code', async () => {
  const credential = await requestCode();
  for (let attempt = 0; attempt < 5; attempt++) {
    await assert.rejects(submitCode({ ...credential, code: 'XXXXXX' }), {
      code: 'sign_in_code_invalid',
    });
  }
  await assert.rejects(submitCode(credential), { code: 'sign_in_code_expired' });
});

test('a sixth code for one address is refused', async () => {
  for (let count = 0; count < 5; count++) await requestCode('busy@example.com');
  await assert.rejects(requestCode('busy@example.com'), { status: 429 });
});

test('signing out revokes the token', async () => {
  const { token } = await submitCode(await requestCode());
  const userApi = createApiClient({ baseUrl: server.url, token });
  await userApi.call(deleteSessionEndpoint);
  await assert.rejects(userApi.call(getSessionEndpoint), { status: 401 });
});
