import { createMember, createOwner } from '@alcove/dev/server/accounts';
import { CALDAV_PASSWORD } from '@alcove/dev/standIns/calendars/caldavRouter';
import { startCalendarProviders } from '@alcove/dev/standIns/calendars/calendarProviders';
import { HOUR_MS } from '@alcove/shared/calendar/dates';
import { listCalendarConnectionsEndpoint } from '@alcove/shared/contract/calendarConnections';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { calendarAccounts } from '../../src/models/calendars';
import {
  authorizeAccount,
  chooseCalendar,
  connectAccount,
  getConnection,
  getRevision,
  listEvents,
  listTitles,
  refreshCalendars,
} from '../support/calendars';
import { startTestServer } from '../support/server';

const providers = await startCalendarProviders();
const server = await startTestServer(providers.serverOptions);
server.clock.setTime(Date.parse('2027-03-01T06:00Z'));
after(() => providers.close());

const EVENTS = [
  {
    id: 'swim',
    title: 'Swim & dive',
    location: 'Pool',
    start: '2027-03-02T14:00:00Z',
    end: '2027-03-02T15:00:00Z',
  },
  { id: 'camp', title: 'Camp', start: '2027-03-05', end: '2027-03-08' },
  { id: 'gala', title: 'Gala', start: '2027-03-09', end: '2027-03-10', isCancelled: true },
  { id: 'fair', title: 'Fair', start: '2027-03-11', end: '2027-03-12' },
  { id: 'late', title: 'Outside the window', start: '2029-03-11', end: '2029-03-12' },
];
const TITLES = ['Swim & dive', 'Camp', 'Fair'];

async function signIn(actor, provider) {
  const login = { provider, username: providers.apple.email, password: CALDAV_PASSWORD };
  return connectAccount(
    actor,
    provider === 'apple' ? login : await authorizeAccount(actor, provider),
  );
}

/** Resets the provider, and connects it to a new household that shows its first calendar. */
async function connectProvider(provider) {
  const state = providers[provider];
  const privateEvent = { ...EVENTS[1], id: 'private', title: 'Private' };
  const calendars = [
    { id: 'family', name: 'Family', events: structuredClone(EVENTS) },
    { id: 'empty', name: 'Empty', events: [] },
    { id: 'work', name: 'Work', events: [privateEvent] },
  ];
  Object.assign(state, {
    mode: 'Working',
    onRequest: undefined,
    retryAfterSeconds: 0.01,
    calendars,
  });
  const owner = await createOwner(server);
  const id = await signIn(owner, provider);
  await chooseCalendar(owner, 'Family', { isShown: true });
  return { owner, id, state, events: calendars[0].events };
}

async function getStatus(actor) {
  const { status, errorCode } = await getConnection(actor);
  return [status, errorCode];
}

for (const provider of ['google', 'outlook', 'apple']) {
  test(`${provider}: every page of the chosen calendar is stored`, async () => {
    const { owner } = await connectProvider(provider);
    const events = await listEvents(owner);
    assert.deepEqual(
      events.map(({ title, time, location }) => [title, time.start, time.end, location?.text]),
      [
        ['Swim & dive', '2027-03-02T14:00:00.000Z', '2027-03-02T15:00:00.000Z', 'Pool'],
        ['Camp', '2027-03-05', '2027-03-07', undefined],
        ['Fair', '2027-03-11', '2027-03-11', undefined],
      ],
    );
  });

  test(`${provider}: an unchanged account writes no record but has a new sync time`, async () => {
    const { owner } = await connectProvider(provider);
    await chooseCalendar(owner, 'Empty', { isShown: true });
    const [revision, { lastSyncAt }] = [await getRevision(owner), await getConnection(owner)];
    await refreshCalendars(owner);
    assert.equal(await getRevision(owner), revision);
    assert.ok((await getConnection(owner)).lastSyncAt > lastSyncAt);
  });

  test(`${provider}: an edit and a deletion write one record each`, async () => {
    const { owner, events } = await connectProvider(provider);
    const revision = await getRevision(owner);
    events.splice(0, 2, { ...events[0], title: 'Dive' });
    await refreshCalendars(owner);
    assert.deepEqual(await listTitles(owner), ['Dive', 'Fair']);
    assert.equal(await getRevision(owner), revision + 2);
  });

  test(`${provider}: an outage at any request of a sync removes nothing`, async () => {
    const { owner, state } = await connectProvider(provider);
    state.requestCount = 0;
    await refreshCalendars(owner);
    const { requestCount } = state;
    for (let failingCount = 1; failingCount <= requestCount; failingCount += 1) {
      state.requestCount = 0;
      state.onRequest = () =>
        state.setMode(state.requestCount < failingCount ? 'Working' : 'Outage');
      await refreshCalendars(owner);
      assert.deepEqual(await getStatus(owner), ['error', 'calendar_unreachable']);
      assert.deepEqual(await listTitles(owner), TITLES);
    }
  });

  test(`${provider}: lasting throttling is an error that the next sync clears`, async () => {
    const { owner, state } = await connectProvider(provider);
    state.setMode('Throttled');
    await refreshCalendars(owner);
    assert.deepEqual(await getStatus(owner), ['error', 'calendar_throttled']);
    state.setMode('Working');
    server.clock.advanceTime(1000);
    await refreshCalendars(owner);
    assert.deepEqual(await getStatus(owner), ['ok', null]);
  });

  test(`${provider}: a throttled request is retried`, async () => {
    const { owner, state, events } = await connectProvider(provider);
    events.shift();
    state.requestCount = 0;
    state.onRequest = () => state.setMode(state.requestCount === 1 ? 'Throttled' : 'Working');
    await refreshCalendars(owner);
    assert.deepEqual(await listTitles(owner), ['Camp', 'Fair']);
  });

  test(`${provider}: revocation expires the connection and keeps its events`, async () => {
    const { owner, state } = await connectProvider(provider);
    state.setMode('Revoked');
    await refreshCalendars(owner);
    assert.deepEqual(await getStatus(owner), ['expired', 'calendar_unauthorized']);
    assert.deepEqual(await listTitles(owner), TITLES);
  });

  test(`${provider}: reconnecting keeps the choices and the same events`, async () => {
    const { owner, id, state } = await connectProvider(provider);
    const categoryId = await owner.createRecord('category', { name: 'Sport', color: '#3366CC' });
    await chooseCalendar(owner, 'Family', { categoryId });
    const [events, { calendars }] = [await listEvents(owner), await getConnection(owner)];
    state.setMode('Revoked');
    await refreshCalendars(owner);
    state.setMode('Working');

    assert.equal(await signIn(owner, provider), id);
    assert.deepEqual(await getStatus(owner), ['ok', null]);
    assert.deepEqual((await getConnection(owner)).calendars, calendars);
    assert.deepEqual(await listEvents(owner), events);
  });

  test(`${provider}: no secret is readable in the database or a response`, async () => {
    const { owner, state } = await connectProvider(provider);
    const rows = await server.services.database.select().from(calendarAccounts);
    const decodedParts = rows
      .flatMap((row) => row.encryptedCredentials.split('.'))
      .map((part) => Buffer.from(part, 'base64url').toString());
    const text = JSON.stringify([rows, decodedParts, await getConnection(owner)]);
    const secrets = [CALDAV_PASSWORD, ...state.accessTokens, ...state.refreshTokens];
    assert.deepEqual(
      secrets.filter((secret) => text.includes(secret)),
      [],
    );
  });
}

for (const provider of ['google', 'outlook']) {
  test(`${provider}: expired access tokens are renewed with the newest refresh token`, async () => {
    const { owner, state } = await connectProvider(provider);
    for (let round = 0; round < 2; round += 1) {
      state.accessTokens.clear();
      [...state.refreshTokens].slice(0, -1).forEach((token) => state.refreshTokens.delete(token));
      await refreshCalendars(owner);
      assert.deepEqual([await getStatus(owner), state.accessTokens.size], [['ok', null], 1]);
    }
  });
}

test('an authorization code is refused without its PKCE verifier', async () => {
  const { owner } = await connectProvider('google');
  const account = { ...(await authorizeAccount(owner, 'google')), codeVerifier: 'x'.repeat(43) };
  await assert.rejects(connectAccount(owner, account), {
    status: 422,
    code: 'calendar_unauthorized',
  });
});

test("the operator's wrong client secret does not expire a connection", async (context) => {
  const { owner, state } = await connectProvider('google');
  const { config } = server.services;
  const { GOOGLE_CLIENT_SECRET } = config;
  context.after(() => Object.assign(config, { GOOGLE_CLIENT_SECRET }));
  config.GOOGLE_CLIENT_SECRET = 'wrong';
  state.accessTokens.clear();
  await refreshCalendars(owner);
  assert.equal((await getConnection(owner)).status, 'error');
});

test('a provider without a client is listed as not configured', async () => {
  const owner = await createOwner(await startTestServer());
  const { oauthRequests } = await owner.api.call(listCalendarConnectionsEndpoint);
  assert.deepEqual(oauthRequests, { google: null, outlook: null });
});

test('no request is sent until a long Retry-After has passed', async () => {
  const { owner, state } = await connectProvider('outlook');
  Object.assign(state, { mode: 'Throttled', retryAfterSeconds: 3600, requestCount: 0 });
  await refreshCalendars(owner);
  await refreshCalendars(owner);
  assert.equal(state.requestCount, 1);
  server.clock.advanceTime(HOUR_MS);
  await refreshCalendars(owner);
  assert.equal(state.requestCount, 2);
});

test('a refused password is not sent again', async () => {
  const { owner, state } = await connectProvider('apple');
  Object.assign(state, { mode: 'Revoked', requestCount: 0 });
  await refreshCalendars(owner);
  await refreshCalendars(owner);
  assert.equal(state.requestCount, 1);
});

test('a calendar that is deleted at the provider goes with its events', async () => {
  const { owner, state } = await connectProvider('google');
  await chooseCalendar(owner, 'Work', { isShown: true });
  state.calendars.pop();
  await refreshCalendars(owner);
  assert.deepEqual(await listTitles(owner), TITLES);
  assert.equal((await getConnection(owner)).calendars.length, 2);
});

test('another member sees only the shown calendars and cannot change them', async () => {
  const { owner } = await connectProvider('google');
  const member = await createMember(server, owner);
  assert.deepEqual(
    (await getConnection(member)).calendars.map(({ name }) => name),
    ['Family'],
  );
  await assert.rejects(chooseCalendar(member, 'Family', { isShown: false }), { status: 403 });
});
