import { createMember, createOwner } from '@alcove/dev/server/accounts';
import { loadNodeSyncClient } from '@alcove/dev/server/nodeSyncClient';
import { ApiError } from '@alcove/shared/contract/errors';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startTestServer } from './support/server';

const server = await startTestServer();

const EVENT_IDS = ['a', 'b', 'c', 'd'];
const INITIAL_FIELDS = {
  title: 'Initial',
  time: { allDay: true, start: '2027-03-01', end: '2027-03-01' },
};

// Each client is the only writer of one field, so its last edit of that field must survive.
// All of them also write `title`, which must end equal everywhere.
const EXCLUSIVE_FIELD_BUILDERS = [
  (index) => ({ location: { text: `Room ${index}`, place: null } }),
  (index) => ({ time: { allDay: true, start: '2027-03-01', end: `${2028 + index}-03-01` } }),
  (index) => ({ repeat: { frequency: 'daily', interval: index + 1, weekdays: [], until: null } }),
];

const editArbitrary = fc.record({
  clientIndex: fc.nat(2),
  id: fc.constantFrom(...EVENT_IDS),
  action: fc.oneof(
    { weight: 12, arbitrary: fc.constant('update') },
    { weight: 3, arbitrary: fc.constant('create') },
    fc.constant('delete'),
  ),
});
const faultArbitrary = fc.constantFrom('none', 'dropRequest', 'dropResponse', 'repeat', 'delay');

/** Applies the next of `faults` to each request, and none once they are used up. */
function createFaultyApi(api, faults, repeatedRequests) {
  async function call(endpoint, request) {
    const fault = faults.shift();
    if (fault === 'dropRequest') throw new ApiError(0, 'network_error', fault);
    if (fault === 'delay') await sleep(30);
    if (fault === 'repeat')
      repeatedRequests.push(sleep(40).then(() => api.call(endpoint, request)));
    const response = await api.call(endpoint, request);
    if (fault === 'dropResponse') throw new ApiError(0, 'network_error', fault);
    return response;
  }
  return { ...api, call };
}

function indexEventsById(records) {
  return Object.fromEntries(records.list('event').map((event) => [event.id, event]));
}

/** Submits `edits` and returns, by event id, the fields that must hold at the end. */
async function submitEdits(clients, edits) {
  const expectedEvents = Object.fromEntries(EVENT_IDS.map((id) => [id, {}]));
  for (const [index, { clientIndex, id, action }] of edits.entries()) {
    const client = clients[clientIndex];
    if (action === 'create') {
      await client.submit([
        { resource: 'event', id: `new-${index}`, action, fields: INITIAL_FIELDS },
      ]);
      expectedEvents[`new-${index}`] = {};
    } else if (action === 'delete') {
      await client.submit([{ resource: 'event', id, action }]);
      delete expectedEvents[id];
    } else {
      const fields = EXCLUSIVE_FIELD_BUILDERS[clientIndex](index);
      await client.submit([
        { resource: 'event', id, action, fields: { ...fields, title: `Title ${index}` } },
      ]);
      if (id in expectedEvents) Object.assign(expectedEvents[id], fields);
    }
    await sleep(2);
  }
  return expectedEvents;
}

test('three clients on a faulty network end equal to the server and lose no edit', async (context) => {
  const editsArbitrary = fc.array(editArbitrary, { minLength: 10, maxLength: 25 });
  const faultsArbitrary = fc.array(faultArbitrary, { minLength: 10, maxLength: 40 });

  const property = fc.asyncProperty(
    editsArbitrary,
    faultsArbitrary,
    async (edits, faultSchedule) => {
      const owner = await createOwner(server);
      await owner.submitChanges(
        EVENT_IDS.map((id) => ({
          resource: 'event',
          id,
          action: 'create',
          fields: INITIAL_FIELDS,
        })),
      );
      const actors = [owner, await createMember(server, owner), await createMember(server, owner)];
      const faults = [...faultSchedule];
      const repeatedRequests = [];
      const clients = await Promise.all(
        actors.map((actor) =>
          loadNodeSyncClient(actor, { api: createFaultyApi(actor.api, faults, repeatedRequests) }),
        ),
      );
      context.after(() => clients.forEach((client) => client.stop()));
      const synchronizeClients = () => Promise.all(clients.map((client) => client.synchronize()));

      const expectedEvents = await submitEdits(clients, edits);
      while (
        faults.length > 0 ||
        clients.some(({ status }) => status.getState().pendingCount > 0)
      ) {
        await synchronizeClients();
      }
      await Promise.all(repeatedRequests);
      await synchronizeClients();

      const serverEvents = indexEventsById(await owner.pullRecords());
      for (const client of clients) assert.deepEqual(indexEventsById(client.copy), serverEvents);
      assert.deepEqual(Object.keys(serverEvents).sort(), Object.keys(expectedEvents).sort());
      for (const [id, fields] of Object.entries(expectedEvents)) {
        assert.deepEqual(serverEvents[id], { ...serverEvents[id], ...fields });
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 12 });
});
