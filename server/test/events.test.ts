import { createMember, createOwner } from '@alcove/dev/server/accounts';
import type { Change } from '@alcove/shared/contract/changes';
import { eventResource } from '@alcove/shared/contract/events';
import { MAX_EVENTS_PER_HOUSEHOLD } from '@alcove/shared/contract/limits';
import { eq } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  buildEventCreation,
  createCalendarView,
  createRepeat,
  createTime,
} from '../../shared/test/support/calendar';
import { households } from '../src/models/households';
import { writeRecords } from '../src/services/records/writeRecords';
import { startTestServer } from './support/server';

// The server's own zone must not matter.
process.env.TZ = 'Asia/Kathmandu';

const server = await startTestServer();
const DENTIST = { title: 'Dentist', time: createTime('2027-01-05 15:00') };

describe('two phones that edit one series offline', () => {
  type Edit = (calendar: ReturnType<typeof createCalendarView>) => Change[];
  const createRename =
    (day: string, scope, title: string): Edit =>
    (calendar) =>
      calendar.buildUpdate(`2027-01-${day}`, scope, { title });
  const createMove =
    (day: string, scope, start: string): Edit =>
    (calendar) =>
      calendar.buildUpdate(`2027-01-${day}`, scope, { time: createTime(`2027-01-${start}`) });
  const createDeletion =
    (day: string, scope): Edit =>
    (calendar) =>
      calendar.buildDeletion(`2027-01-${day}`, scope);

  /** Builds each edit from the same copy of a Tuesday series, then returns January after all. */
  async function mergeEdits(edits: Edit[]): Promise<string[]> {
    const owner = await createOwner(server);
    const phones = [owner, await createMember(server, owner)];
    await owner.submitChanges([
      buildEventCreation(createTime('2027-01-05 20:00'), createRepeat('weekly')),
    ]);
    const calendar = createCalendarView(await owner.pullRecords());
    for (const [index, edit] of edits.entries()) await phones[index].submitChanges(edit(calendar));
    return createCalendarView(await owner.pullRecords())
      .describeRange('2027-01-01', '2027-01-31')
      .map((description) => description.slice('2027-01-'.length));
  }

  const cases: [string, Edit[], string[]][] = [
    [
      'exceptions on different dates both stand',
      [createRename('12', 'this', 'Gala'), createDeletion('19', 'this')],
      ['05 20:00 Swim', '12 20:00 Gala', '26 20:00 Swim'],
    ],
    [
      'different fields of one occurrence merge',
      [createRename('05', 'this', 'Gala'), createMove('05', 'this', '06 09:00')],
      ['06 09:00 Gala', '12 20:00 Swim', '19 20:00 Swim', '26 20:00 Swim'],
    ],
    [
      'splits at different dates never overlap',
      [createMove('12', 'following', '12 17:00'), createMove('26', 'following', '26 18:00')],
      ['05 20:00 Swim', '12 17:00 Swim', '19 17:00 Swim', '26 18:00 Swim'],
    ],
    [
      'splits at one date merge',
      [createRename('19', 'following', 'Dive'), createMove('19', 'following', '20 18:00')],
      ['05 20:00 Swim', '12 20:00 Swim', '20 18:00 Dive', '27 18:00 Dive'],
    ],
    [
      'an edit does not revive a deleted occurrence',
      [createDeletion('12', 'this'), createRename('12', 'this', 'Gala')],
      ['05 20:00 Swim', '19 20:00 Swim', '26 20:00 Swim'],
    ],
    [
      'moving all events does not revive a deleted occurrence',
      [createDeletion('12', 'this'), createMove('19', 'all', '21 18:00')],
      ['07 18:00 Swim', '21 18:00 Swim', '28 18:00 Swim'],
    ],
    [
      'moving all events earlier does not revive the following events',
      [createDeletion('19', 'following'), createMove('05', 'all', '04 18:00')],
      ['04 18:00 Swim', '11 18:00 Swim'],
    ],
    [
      'a split does not revive the following events',
      [createDeletion('12', 'following'), createRename('26', 'following', 'Dive')],
      ['05 20:00 Swim'],
    ],
    [
      'an exception does not revive the following events',
      [createDeletion('12', 'following'), createRename('19', 'this', 'Gala')],
      ['05 20:00 Swim'],
    ],
    [
      'an exception does not outlive its series',
      [createDeletion('12', 'all'), createRename('19', 'this', 'Gala')],
      [],
    ],
    [
      'a split does not outlive its series',
      [createDeletion('12', 'all'), createRename('19', 'following', 'Dive')],
      [],
    ],
  ];
  for (const [name, edits, expected] of cases) {
    test(`${name}, in either order`, async () => {
      assert.deepEqual(await mergeEdits(edits), expected);
      assert.deepEqual(await mergeEdits(edits.toReversed()), expected);
    });
  }
});

describe('an outside event', () => {
  async function createOwnerWithOutsideEvent() {
    const owner = await createOwner(server);
    const external = { connectionId: 'school', calendarId: 'term', url: null };
    const fields = { ...eventResource.fields.parse(DENTIST), external };
    await writeRecords(server.services, owner, (writer) =>
      writer.apply([{ resource: 'event', id: 'outside', action: 'create', fields }]),
    );
    return owner;
  }

  for (const change of [
    { action: 'update', fields: { title: 'Mine' } },
    { action: 'delete' },
  ] as const) {
    test(`refuses a client's ${change.action}`, async () => {
      const owner = await createOwnerWithOutsideEvent();
      await assert.rejects(owner.submitChanges([{ resource: 'event', id: 'outside', ...change }]), {
        status: 403,
        code: 'event_read_only',
      });
    });
  }

  test('cannot be hidden by a skip with its id', async () => {
    const owner = await createOwnerWithOutsideEvent();
    const fields = { seriesId: 'swim', originalDate: '2027-01-05' };
    await assert.rejects(
      owner.submitChanges([
        { resource: 'skippedOccurrence', id: 'outside', action: 'create', fields },
      ]),
      { status: 400 },
    );
  });
});

test('an end before the start is refused', async () => {
  const owner = await createOwner(server);
  const fields = { ...DENTIST, time: createTime('2027-01-05 15:00', -1) };
  await assert.rejects(owner.createRecord('event', fields), {
    status: 400,
    message: /endNotBeforeStart/,
  });
});

test('an event that was queued with a deleted category moves to None', async () => {
  const owner = await createOwner(server);
  const categoryId = await owner.createRecord('category', { name: 'School', color: '#4A90F0' });
  await owner.submitChanges([{ resource: 'category', id: categoryId, action: 'delete' }]);

  const eventId = await owner.createRecord('event', { ...DENTIST, categoryId });

  assert.equal((await owner.pullRecords()).get('event', eventId).categoryId, null);
});

describe('a household at the event limit', () => {
  async function createFullHousehold() {
    const owner = await createOwner(server);
    await server.services.database
      .update(households)
      .set({ eventCount: MAX_EVENTS_PER_HOUSEHOLD - 1 })
      .where(eq(households.id, owner.householdId));
    return { owner, id: await owner.createRecord('event', DENTIST) };
  }

  test('cannot add an event', async () => {
    const { owner } = await createFullHousehold();
    await assert.rejects(owner.createRecord('event', DENTIST), {
      status: 409,
      code: 'event_limit_reached',
    });
  });

  test('can still edit one', async () => {
    const { owner, id } = await createFullHousehold();
    await assert.doesNotReject(
      owner.submitChanges([{ resource: 'event', id, action: 'update', fields: { title: 'Vet' } }]),
    );
  });

  test('can add one after deleting one', async () => {
    const { owner, id } = await createFullHousehold();
    await owner.submitChanges([{ resource: 'event', id, action: 'delete' }]);
    await assert.doesNotReject(owner.createRecord('event', DENTIST));
  });
});
