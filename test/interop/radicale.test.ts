import { createOwner } from '@alcove/dev/server/accounts';
import { buildCalendar } from '@alcove/dev/standIns/calendars/icsText';
import { startRadicale } from '@alcove/dev/standIns/radicale';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  chooseCalendar,
  connectAccount,
  getConnection,
  getRevision,
  listEvents,
  listTitles,
  refreshCalendars,
} from '../../server/test/support/calendars';
import { startTestServer } from '../../server/test/support/server';

const radicale = await startRadicale();
after(() => radicale.close());
const { url, username, password, authorization } = radicale;
const server = await startTestServer({ settings: { CALENDAR_ALLOWED_HOSTS: new URL(url).host } });
server.clock.setTime(Date.parse('2027-03-01T06:00Z'));

const ACCOUNT = { provider: 'caldav', url, username, password };

function buildDocument(uid: string, title: string): string {
  return buildCalendar([[`UID:${uid}`, `SUMMARY:${title}`, 'DTSTART;VALUE=DATE:20270305']]);
}

async function showNewCalendar(name: string, documents: string[]) {
  const calendarUrl = await radicale.createCalendar(name, documents);
  const owner = await createOwner(server);
  await connectAccount(owner, ACCOUNT);
  await chooseCalendar(owner, name, { isShown: true });
  return { owner, calendarUrl };
}

test('a series arrives with its exception and its moved occurrence', async () => {
  const series = buildCalendar([
    [
      'UID:swim',
      'SUMMARY:Swim',
      'DTSTART;TZID=Europe/Paris:20270313T100000',
      'DURATION:PT1H',
      'RRULE:FREQ=WEEKLY;COUNT=4',
      'EXDATE;TZID=Europe/Paris:20270320T100000',
    ],
    [
      'UID:swim',
      'SUMMARY:Gala <é> & tea',
      'RECURRENCE-ID;TZID=Europe/Paris:20270327T100000',
      'DTSTART;TZID=Europe/Paris:20270326T180000',
      'DURATION:PT1H',
    ],
  ]);
  const { owner } = await showNewCalendar('Sport & école', [series]);

  assert.deepEqual(
    (await listEvents(owner)).map(({ title, time }) => [title, time.start]),
    [
      ['Swim', '2027-03-13T09:00:00.000Z'],
      ['Gala <é> & tea', '2027-03-26T17:00:00.000Z'],
      ['Swim', '2027-04-03T08:00:00.000Z'],
    ],
  );
});

test('an edit and a deletion over CalDAV reach the household', async () => {
  const documents = [buildDocument('fair', 'Fair'), buildDocument('trip', 'Trip')];
  const { owner, calendarUrl } = await showNewCalendar('Edited', documents);
  const headers = { authorization, 'content-type': 'text/calendar' };
  await fetch(`${calendarUrl}0.ics`, {
    method: 'PUT',
    headers,
    body: buildDocument('fair', 'Book fair'),
  });
  await fetch(`${calendarUrl}1.ics`, { method: 'DELETE', headers });

  await refreshCalendars(owner);

  assert.deepEqual(await listTitles(owner), ['Book fair']);
});

test('a calendar that needs several requests arrives whole, and a resync writes nothing', async () => {
  const documents = Array.from({ length: 250 }, (_, index) => buildDocument(`uid-${index}`, 'Day'));
  const { owner } = await showNewCalendar('Large', documents);
  const revision = await getRevision(owner);

  await refreshCalendars(owner);

  assert.deepEqual([(await listEvents(owner)).length, await getRevision(owner)], [250, revision]);
});

test('an empty calendar syncs', async () => {
  const { owner } = await showNewCalendar('Empty', []);
  assert.equal((await getConnection(owner)).status, 'ok');
});

test('a wrong password is refused', async () => {
  const connecting = connectAccount(await createOwner(server), { ...ACCOUNT, password: 'wrong' });
  await assert.rejects(connecting, { code: 'calendar_unauthorized' });
});

test('a changed password expires the connection until it is reconnected', async (context) => {
  const { owner } = await showNewCalendar('Locked', [buildDocument('fair', 'Fair')]);
  context.after(() => radicale.setPassword(password));
  await radicale.setPassword('nouveau-clé');

  await refreshCalendars(owner);
  assert.equal((await getConnection(owner)).status, 'expired');

  await connectAccount(owner, { ...ACCOUNT, password: 'nouveau-clé' });
  assert.equal((await getConnection(owner)).status, 'ok');
  assert.deepEqual(await listTitles(owner), ['Fair']);
});
