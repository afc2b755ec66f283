import { createSolidJpeg, sendPhoto } from '@alcove/dev/media/sendPhoto';
import { createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { startStandIns } from '@alcove/dev/standIns/startStandIns';
import { getResourceDefinition, RESOURCE_NAMES } from '@alcove/shared/contract/resources';
import { buildCaptionChanges } from '@alcove/shared/photos/captions';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { rateLimits } from '../src/models/rateLimits';
import {
  fetchStatus,
  formatEndpoint,
  loadAccessCases,
  prepareRequest,
} from './support/accessTable';
import { startTestServer } from './support/server';

const standIns = await startStandIns();
const server = await startTestServer(standIns.serverOptions);
after(() => standIns.close());

const MALFORMED_TEXTS = [
  '',
  'a\0b',
  '<script>alert(1)</script>',
  `'"; {{x}} $1 % \\`,
  '__proto__',
  '-1',
  '1e400',
  '99999999999999',
  '+099999-01-01T00:00:00Z',
  '0000-01-01T00:00:00Z',
  '2027-02-30',
  'x'.repeat(3000),
];
const MALFORMED_VALUES = [
  ...MALFORMED_TEXTS,
  '\ud800',
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 40,
  1e308,
  [],
  [[]],
  { toString: 1 },
];
const MALFORMED_BODIES = [
  undefined,
  '{"a":',
  'null',
  '[]',
  `{"a":"${'x'.repeat(300_000)}"}`,
  '['.repeat(50_000) + ']'.repeat(50_000),
];

/** Returns copies of `value` in which one nested value is replaced by one of `replacements`. */
function listMutations(value: unknown, replacements: unknown[]): unknown[] {
  if (typeof value !== 'object' || value === null || value instanceof Blob) return [];
  if (value instanceof FormData)
    return listMutations(Object.fromEntries(value), MALFORMED_TEXTS).map(toFormData);
  return Object.entries(value).flatMap(([key, child]) =>
    [...replacements, ...listMutations(child, replacements)].map((mutatedChild) =>
      Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: mutatedChild }),
    ),
  );
}

function toFormData(fields): FormData {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.set(name, value));
  return formData;
}

const summarizeInput = (input) =>
  JSON.stringify(input, (_, value) => (value instanceof FormData ? [...value] : value)).slice(
    0,
    300,
  );

for (const accessCase of await loadAccessCases()) {
  const { endpoint } = accessCase;
  test(`${formatEndpoint(endpoint)} never answers malformed input with a 5xx`, async () => {
    const { owner, wall, request } = await prepareRequest(server, accessCase);
    const { token } = endpoint.roles.includes('owner') ? owner : wall;
    const bodies = request.body
      ? [...listMutations(request.body, MALFORMED_VALUES), ...MALFORMED_BODIES]
      : [];
    const overrides = [
      ...listMutations(request.params, MALFORMED_TEXTS).map((params) => ({ params })),
      ...listMutations(request.query, MALFORMED_TEXTS).map((query) => ({ query })),
      ...bodies.map((body) => ({ body })),
    ];

    const failures = [];
    for (const override of overrides) {
      await server.services.database.delete(rateLimits);
      const status = await fetchStatus(server, endpoint, { ...request, ...override }, token);
      if (status >= 500) failures.push(summarizeInput(override));
    }
    assert.deepEqual(failures, []);
  });
}

const owner = await createOwner(server);
const frame = await createPairedDevice(server, owner, 'frame');
const place = { name: 'Paris', lat: 48.9, lon: 2.3 };
const list = { name: 'Shopping', kind: 'shopping' } as const;
const chore = { title: 'Dishes', assigneeId: owner.id, days: [1], points: 2 };
const choreId = await owner.createRecord('chore', chore);
const album = { name: 'Summer', deviceIds: [frame.id] };
const albumId = await owner.createRecord('album', album);
const photoId = await sendPhoto(owner, albumId, await createSolidJpeg('teal'));
await owner.submitChanges(buildCaptionChanges(photoId, 'Beach'));

/** A valid change for each resource that clients write. Those without an `action` are creations. */
const VALID_CHANGES = {
  household: {
    action: 'update',
    id: owner.householdId,
    fields: { name: 'Home', timeZone: 'UTC', country: 'FR', homePlace: place },
  },
  member: { fields: { displayName: 'Sam' } },
  device: { action: 'update', id: frame.id, fields: { name: 'Hallway' } },
  deviceSettings: {
    action: 'update',
    id: frame.id,
    fields: { brightness: 5, sleepFrom: '22:00', tempUnit: 'C' },
  },
  category: { fields: { name: 'School', color: '#336699' } },
  event: {
    fields: {
      title: 'Swim',
      time: { allDay: false, start: '2027-03-01T10:00:00Z', end: '2027-03-01T11:00:00Z' },
      location: { text: 'Pool, Paris', place: null },
      categoryId: null,
      memberIds: [owner.id],
      repeat: { frequency: 'weekly', interval: 1, weekdays: [1], until: '2027-06-01' },
      seriesId: null,
      originalDate: null,
    },
  },
  skippedOccurrence: { fields: { seriesId: 'series', originalDate: '2027-03-01' } },
  list: { fields: list },
  listItem: {
    fields: {
      listId: await owner.createRecord('list', list),
      text: 'Milk',
      done: false,
      position: 'a0',
    },
  },
  chore: { fields: chore },
  choreCheck: {
    id: `${choreId}_2027-03-01`,
    fields: { choreId, date: '2027-03-01', assigneeId: owner.id, points: 2 },
  },
  album: { fields: album },
  photoCaption: { action: 'update', id: photoId, fields: { text: 'Beach day' } },
};

for (const resource of RESOURCE_NAMES) {
  const { create, update } = getResourceDefinition(resource).permissions.owner ?? {};
  if (!create && !update) continue;
  test(`a malformed ${resource} field is never answered with a 5xx`, async () => {
    const validChange = VALID_CHANGES[resource];
    const failures = [];
    for (const fields of listMutations(validChange.fields, MALFORMED_VALUES)) {
      const change = { resource, id: randomUUID(), action: 'create', ...validChange, fields };
      const error = await owner.submitChanges([change]).catch((cause) => cause);
      if (error && !(error.status >= 400 && error.status < 500))
        failures.push(summarizeInput(fields));
    }
    assert.deepEqual(failures, []);
  });
}
