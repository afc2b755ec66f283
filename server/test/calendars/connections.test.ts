import { createMember, createOwner, setTier } from '@alcove/dev/server/accounts';
import { startCalendarProviders } from '@alcove/dev/standIns/calendars/calendarProviders';
import { buildCalendar } from '@alcove/dev/standIns/calendars/icsText';
import { DAY_MS } from '@alcove/shared/calendar/dates';
import { disconnectCalendarEndpoint } from '@alcove/shared/contract/calendarConnections';
import { eq } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { scheduleCalendarSyncsJob } from '../../src/jobs/syncCalendars';
import { calendarAccounts } from '../../src/models/calendars';
import {
  chooseCalendar,
  connectAccount,
  getConnection,
  getRevision,
  listEvents,
  listTitles,
  refreshCalendars,
} from '../support/calendars';
import { startTestServer } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const providers = await startCalendarProviders();
const server = await startTestServer(providers.serverOptions);
const { database, jobQueue } = server.services;
// A scheduled sync would race with the tests.
const schedules = await jobQueue.getSchedules();
await jobQueue.offWork(scheduleCalendarSyncsJob.queue.name);
after(() => providers.close());
beforeEach(() => {
  server.clock.setTime(Date.parse('2027-03-01T06:00Z'));
  Object.assign(providers.link, { mode: 'Working', onRequest: undefined });
});

const PLAY = ['UID:play', 'SUMMARY:Play', 'DTSTART:20270302T180000', 'LOCATION:Portland, Oregon'];
const TRIP = ['UID:trip', 'SUMMARY:Trip', 'DTSTART:20270305'];

async function connectFeed(events = [PLAY, TRIP], actor?) {
  const owner = actor ?? (await createOwner(server));
  const name = randomUUID();
  const publishText = (text) => providers.publishFeed(name, text);
  const publishEvents = (list) => publishText(buildCalendar(list, ['X-WR-CALNAME:School']));
  const url = publishEvents(events);
  const id = await connectAccount(owner, { provider: 'link', url });
  return { owner, id, url, publishText, publishEvents };
}

const disconnectFeed = (actor, id) =>
  actor.api.call(disconnectCalendarEndpoint, { params: { id } });
const countAccounts = (id) => database.$count(calendarAccounts, eq(calendarAccounts.id, id));
const listCategoryIds = async (actor) => (await listEvents(actor)).map((event) => event.categoryId);

test('new UIDs, timestamps, order and descriptions write nothing', async () => {
  const { owner, publishEvents } = await connectFeed();
  const revision = await getRevision(owner);
  const addedLines = ['DTSTAMP:20270301T060000Z', 'DESCRIPTION:Bring a coat'];
  publishEvents(
    [TRIP, PLAY].map((lines) => [`UID:${randomUUID()}`, ...lines.slice(1), ...addedLines]),
  );
  await refreshCalendars(owner);
  assert.equal(await getRevision(owner), revision);
});

test("the place that the server found survives the next day's expansion", async () => {
  const { owner } = await connectFeed();
  const revision = await getRevision(owner);
  server.clock.advanceTime(DAY_MS);
  await refreshCalendars(owner);
  assert.match((await listEvents(owner))[0].location.place.name, /Portland/);
  assert.equal(await getRevision(owner), revision);
});

test('the window rolls forward', async () => {
  const { owner } = await connectFeed([['DTSTART:20200115', 'RRULE:FREQ=MONTHLY']]);
  server.clock.advanceTime(31 * DAY_MS);
  await refreshCalendars(owner);
  const starts = (await listEvents(owner)).map(({ time }) => time.start);
  assert.deepEqual([starts[0], starts.at(-1)], ['2027-01-15', '2028-09-15']);
});

test("floating times follow a change of the household's zone", async () => {
  const { owner } = await connectFeed([PLAY]);
  const fields = { timeZone: 'Asia/Tokyo' };
  await owner.submitChanges([
    { resource: 'household', id: owner.householdId, action: 'update', fields },
  ]);
  await refreshCalendars(owner);
  assert.equal((await listEvents(owner))[0].time.start, '2027-03-02T09:00:00.000Z');
});

test('a feed that needs several transactions is stored and replaced whole', async () => {
  const buildEvents = (title) =>
    Array(5).fill([`SUMMARY:${title}`, 'DTSTART:20270301', 'RRULE:FREQ=DAILY;COUNT=500']);
  const { owner, publishEvents } = await connectFeed(buildEvents('Old'));
  publishEvents(buildEvents('New'));
  await refreshCalendars(owner);
  assert.deepEqual(await listTitles(owner), Array(2500).fill('New'));
});

test('a broken event is counted until the feed corrects it', async () => {
  const { owner, publishEvents } = await connectFeed([PLAY, ['DTSTART:soon']]);
  await refreshCalendars(owner);
  assert.equal((await getConnection(owner)).skippedEventCount, 1);
  publishEvents([PLAY]);
  await refreshCalendars(owner);
  assert.equal((await getConnection(owner)).skippedEventCount, 0);
});

test('control characters, a missing title and a script address are not stored', async () => {
  const { owner } = await connectFeed([
    ['DTSTART:20270302', 'LOCATION:Hall\0 B', 'URL:javascript:alert(1)'],
  ]);
  const [{ title, location, external }] = await listEvents(owner);
  assert.deepEqual([title, location.text, external.url], ['Untitled event', 'Hall B', null]);
});

for (const [errorCode, content] of Object.entries({
  calendar_not_icalendar: '<!doctype html><title>Sign in</title>',
  calendar_incomplete: buildCalendar([PLAY]).replace('END:VCALENDAR', ''),
  calendar_too_large: buildCalendar([[`DESCRIPTION:${'x'.repeat(20_000_000)}`]]),
})) {
  test(`${errorCode} refuses a new link`, async () => {
    const account = { provider: 'link', url: providers.publishFeed(errorCode, content) };
    const connecting = connectAccount(await createOwner(server), account);
    await assert.rejects(connecting, { status: 422, code: errorCode });
  });

  test(`${errorCode} keeps the events of a connected link`, async () => {
    const { owner, publishText } = await connectFeed();
    publishText(content);
    await refreshCalendars(owner);
    assert.equal((await getConnection(owner)).errorCode, errorCode);
    assert.deepEqual(await listTitles(owner), ['Play', 'Trip']);
  });
}

test("a calendar's category applies to its present and later events", async () => {
  const { owner, publishEvents } = await connectFeed([PLAY]);
  const categoryId = await owner.createRecord('category', { name: 'School', color: '#3366CC' });
  await chooseCalendar(owner, 'School', { categoryId });
  publishEvents([PLAY, TRIP]);
  await refreshCalendars(owner);
  assert.deepEqual(await listCategoryIds(owner), [categoryId, categoryId]);
});

test('a deleted category leaves the events until it is restored', async () => {
  const { owner, publishEvents } = await connectFeed([PLAY]);
  const fields = { name: 'School', color: '#3366CC' };
  const id = await owner.createRecord('category', fields);
  await chooseCalendar(owner, 'School', { categoryId: id });
  await owner.submitChanges([{ resource: 'category', id, action: 'delete' }]);
  publishEvents([PLAY, TRIP]);
  await refreshCalendars(owner);
  assert.deepEqual(await listCategoryIds(owner), [null, null]);
  await owner.submitChanges([{ resource: 'category', id, action: 'restore', fields }]);
  assert.deepEqual(await listCategoryIds(owner), [id, id]);
});

test('hiding a calendar removes its events, and showing it brings them back', async () => {
  const { owner } = await connectFeed();
  await chooseCalendar(owner, 'School', { isShown: false });
  await refreshCalendars(owner);
  assert.deepEqual(await listTitles(owner), []);
  await chooseCalendar(owner, 'School', { isShown: true });
  assert.deepEqual(await listTitles(owner), ['Play', 'Trip']);
});

test("replacing a connection's link keeps its events", async () => {
  const { owner, id } = await connectFeed();
  const events = await listEvents(owner);
  const url = providers.publishFeed('moved', buildCalendar([PLAY, TRIP]));
  assert.equal(await connectAccount(owner, { provider: 'link', url }, id), id);
  assert.deepEqual(await listEvents(owner), events);
});

test('a second member cannot connect the same link', async () => {
  const { owner, url } = await connectFeed();
  const connecting = connectAccount(await createMember(server, owner), { provider: 'link', url });
  await assert.rejects(connecting, { code: 'calendar_already_connected' });
});

test("a member can neither replace nor disconnect another's connection", async () => {
  const { owner, id } = await connectFeed();
  const member = await createMember(server, owner);
  const account = { provider: 'link', url: providers.schoolFeedUrl };
  await assert.rejects(connectAccount(member, account, id), { status: 404 });
  await assert.rejects(disconnectFeed(member, id), { status: 403 });
});

test("disconnecting removes the connection's events and credentials, and no others", async () => {
  const { owner, id } = await connectFeed([PLAY]);
  await connectFeed([TRIP], owner);
  await disconnectFeed(owner, id);
  assert.deepEqual([await listTitles(owner), await countAccounts(id)], [['Trip'], 0]);
});

test('disconnecting during a sync leaves no events', async () => {
  const { owner, id, publishEvents } = await connectFeed([PLAY]);
  publishEvents([PLAY, TRIP]);
  providers.link.onRequest = () => disconnectFeed(owner, id);
  await refreshCalendars(owner);
  assert.deepEqual(await listTitles(owner), []);
});

test("a removed member's connections, events and credentials go", async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const { id } = await connectFeed([PLAY], member);
  await owner.submitChanges([{ resource: 'member', id: member.id, action: 'delete' }]);
  assert.deepEqual(
    [await getConnection(owner), await listTitles(owner), await countAccounts(id)],
    [{}, [], 0],
  );
});

test('syncs of one connection never overlap', async () => {
  const { owner } = await connectFeed();
  const steps = [];
  providers.link.onRequest = async () => {
    steps.push('start');
    await sleep(50);
    steps.push('end');
  };
  await Promise.all([refreshCalendars(owner), refreshCalendars(owner)]);
  assert.deepEqual(steps, ['start', 'end', 'start', 'end']);
});

test('the lapsed lease of a dead process blocks nothing', async () => {
  const { owner, publishEvents } = await connectFeed();
  await database.update(calendarAccounts).set({ leasedUntil: new Date(0) });
  publishEvents([TRIP]);
  await refreshCalendars(owner);
  assert.deepEqual(await listTitles(owner), ['Trip']);
});

test('without the plan, refreshing is refused and disconnecting is not', async () => {
  const { owner, id } = await connectFeed();
  await setTier(server, owner.id, 'regular');
  await assert.rejects(refreshCalendars(owner), { code: 'tier_required' });
  await assert.rejects(chooseCalendar(owner, 'School', { isShown: true }), {
    code: 'tier_required',
  });
  await disconnectFeed(owner, id);
  assert.equal(await countAccounts(id), 0);
});

test('syncing is scheduled every 15 minutes', () => {
  const schedule = schedules.find(({ name }) => name === scheduleCalendarSyncsJob.queue.name);
  assert.equal(schedule.cron, '*/15 * * * *');
});

test('the scheduled sync covers only households whose plan includes it', async () => {
  await database.delete(calendarAccounts);
  const [lapsed, paying] = [await connectFeed(), await connectFeed()];
  await setTier(server, lapsed.owner.id, 'regular');
  const requestedUrls = [];
  providers.link.onRequest = (path) => requestedUrls.push(providers.url + path);
  paying.publishEvents([TRIP]);

  await scheduleCalendarSyncsJob.run(server.services);

  await waitUntil(async () => (await listTitles(paying.owner)).length === 1);
  assert.deepEqual(requestedUrls, [paying.url]);
});
