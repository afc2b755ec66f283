import { createOwner } from '@alcove/dev/server/accounts';
import { listenOnLoopback } from '@alcove/dev/server/listen';
import { buildCalendar } from '@alcove/dev/standIns/calendars/icsText';
import { typedAccountSchema } from '@alcove/shared/contract/calendarConnections';
import express from 'express';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { sendRequest } from '../../src/services/calendars/providers/http';
import { connectAccount, getConnection } from '../support/calendars';
import { startTestServer } from '../support/server';

// Every address in this file belongs to one of these loopback servers.
const app = express()
  .get('/feed', (_request, response) => response.send(buildCalendar([], ['X-WR-CALNAME:Club'])))
  .get('/redirect', (request, response) => response.redirect(request.query.to))
  .get('/loop', (_request, response) => response.redirect('/loop'))
  .get('/authorization', (request, response) => response.send(request.get('authorization')))
  .get('/stall', (_request, response) => response.write('BEGIN:VCALENDAR'))
  .get('/compressed', (_request, response) =>
    response.set('content-encoding', 'gzip').send(gzipSync(Buffer.alloc(21_000_000))),
  );
const [allowed, otherAllowed] = await Promise.all([listenOnLoopback(app), listenOnLoopback(app)]);
let connectionCount = 0;
const privateServer = createServer((socket) => {
  connectionCount += 1;
  socket.destroy();
});
await once(privateServer.listen(0, '127.0.0.1'), 'listening');
const { port } = privateServer.address();
after(() => Promise.all([allowed.close(), otherAllowed.close(), privateServer.close()]));

const hosts = [allowed, otherAllowed].map(({ url }) => new URL(url).host);
const server = await startTestServer({ settings: { CALENDAR_ALLOWED_HOSTS: hosts.join(', ') } });
const owner = await createOwner(server);
const connectLink = (url) => connectAccount(owner, { provider: 'link', url });
const buildRedirect = (to) => `${allowed.url}/redirect?${new URLSearchParams({ to })}`;
const createContext = (timeoutMs) => ({
  ...server.services,
  signal: AbortSignal.timeout(timeoutMs),
});

for (const [name, account] of Object.entries({
  'a private address': { url: `http://127.0.0.1:${port}/` },
  'a name that resolves to a private address': { url: `webcal://localhost:${port}/` },
  'a private address written as one number': { url: `https://2130706433:${port}/` },
  'a redirect to a private address': { url: buildRedirect(`http://127.0.0.1:${port}/`) },
  'a redirect to another protocol': { url: buildRedirect(`ftp://127.0.0.1:${port}/`) },
  'a private CalDAV server': {
    provider: 'caldav',
    url: `127.0.0.1:${port}`,
    username: 'alex',
    password: 'secret',
  },
})) {
  test(`${name} is refused without a connection`, async () => {
    const connecting = connectAccount(owner, { provider: 'link', ...account });
    await assert.rejects(connecting, { status: 422, code: 'calendar_address_blocked' });
    assert.equal(connectionCount, 0);
  });
}

test('a redirect between allowed hosts is followed', async () => {
  await connectLink(buildRedirect(`${otherAllowed.url}/feed`));
  assert.equal((await getConnection(owner)).accountName, 'Club');
});

test('a redirect carries credentials only within one site', async () => {
  const fetchAuthorization = async ({ url }) => {
    const request = {
      url: buildRedirect(`${url}/authorization`),
      headers: { authorization: 'secret' },
    };
    return (await sendRequest(createContext(30_000), request)).body.toString();
  };
  assert.deepEqual(await Promise.all([allowed, otherAllowed].map(fetchAuthorization)), [
    'secret',
    '',
  ]);
});

test('a redirect loop ends', async () => {
  await assert.rejects(connectLink(`${allowed.url}/loop`), { code: 'calendar_unreachable' });
});

test('a response that stalls is abandoned at the timeout', async () => {
  const sending = sendRequest(createContext(100), { url: `${allowed.url}/stall` });
  await assert.rejects(sending, { code: 'calendar_unreachable' });
});

test('the size limit applies after decompression', async () => {
  await assert.rejects(connectLink(`${allowed.url}/compressed`), { code: 'calendar_too_large' });
});

test('a web server is not a CalDAV server', async () => {
  const account = { provider: 'caldav', url: allowed.url, username: 'alex', password: 'secret' };
  await assert.rejects(connectAccount(owner, account), { code: 'calendar_not_caldav' });
});

for (const url of [
  'webcal://club.example/a.ics',
  ' <WEBCALS://club.example/a.ics>\n',
  'club.example/a.ics\u200B',
]) {
  test(`${JSON.stringify(url)} is read as an HTTPS address`, () => {
    assert.equal(
      typedAccountSchema.parse({ provider: 'link', url }).url,
      'https://club.example/a.ics',
    );
  });
}

for (const url of ['', 'the school calendar', 'ftp://club.example/a.ics']) {
  test(`${JSON.stringify(url)} is not an address`, () => {
    assert.equal(typedAccountSchema.safeParse({ provider: 'link', url }).success, false);
  });
}
