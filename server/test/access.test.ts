import { createOwner } from '@alcove/dev/server/accounts';
import { startStandIns } from '@alcove/dev/standIns/startStandIns';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createRoutes } from '../src/routes/routes';
import type { AccessCase } from './support/accessCase';
import {
  fetchStatus,
  formatEndpoint,
  loadAccessCases,
  prepareRequest,
} from './support/accessTable';
import { startTestServer } from './support/server';

const accessCases = await loadAccessCases();
const standIns = await startStandIns();
const server = await startTestServer(standIns.serverOptions);
after(() => standIns.close());

async function callEndpointAs(callerName: string, accessCase: AccessCase): Promise<number> {
  const { member, wall, request } = await prepareRequest(server, accessCase);
  const caller =
    callerName === 'otherOwner' ? await createOwner(server) : { member, wall }[callerName];
  return fetchStatus(server, accessCase.endpoint, request, caller?.token);
}

test('the access table covers every route', () => {
  const listEndpoints = (rows) => rows.map(({ endpoint }) => formatEndpoint(endpoint)).sort();
  assert.deepEqual(listEndpoints(accessCases), listEndpoints(createRoutes(server.services)));
});

for (const accessCase of accessCases) {
  test(`${formatEndpoint(accessCase.endpoint)} as nobody, a member, a wall and another household`, async () => {
    const callerNames = ['nobody', 'member', 'wall', 'otherOwner'];
    const statuses = await Promise.all(callerNames.map((name) => callEndpointAs(name, accessCase)));
    assert.deepEqual(statuses, accessCase.expectedStatuses);
  });
}
