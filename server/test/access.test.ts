import { createMember, createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { startStandIns } from '@alcove/dev/standIns/startStandIns';
import { buildPath } from '@alcove/shared/api/client';
import type { Endpoint } from '@alcove/shared/contract/endpoint';
import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import { createRoutes } from '../src/routes/routes';
import type { AccessCase, AccessRequest } from './support/accessCase';
import { startTestServer } from './support/server';

// The table is split by area: each file in access/ exports its rows.
const caseFiles = await readdir(new URL('access', import.meta.url));
const caseModules = await Promise.all(caseFiles.map((file) => import(`./access/${file}`)));
const accessCases: AccessCase[] = caseModules.flatMap(({ ACCESS_CASES }) => ACCESS_CASES);

const standIns = await startStandIns();
const server = await startTestServer(standIns.serverOptions);
after(() => standIns.close());

function formatEndpoint({ method, path }: Endpoint): string {
  return `${method.toUpperCase()} ${path}`;
}

async function fetchStatus(
  endpoint: Endpoint,
  { params, query, body }: AccessRequest,
  token?: string,
) {
  const isJson = body && !(body instanceof FormData);
  const response = await fetch(
    `${server.url}${buildPath(endpoint, params)}?${new URLSearchParams(query)}`,
    {
      method: endpoint.method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
      redirect: 'manual',
    },
  );
  await response.arrayBuffer();
  return response.status;
}

async function callAs(callerName: string, { endpoint, buildRequest }: AccessCase): Promise<number> {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const wall = await createPairedDevice(server, owner, 'frame');
  const caller =
    callerName === 'otherOwner' ? await createOwner(server) : { member, wall }[callerName];
  const request = (await buildRequest?.({ server, owner, member, wall })) ?? {};
  return fetchStatus(endpoint, request, caller?.token);
}

test('the access table covers every route', () => {
  const listEndpoints = (rows) => rows.map(({ endpoint }) => formatEndpoint(endpoint)).sort();
  assert.deepEqual(listEndpoints(accessCases), listEndpoints(createRoutes(server.services)));
});

for (const accessCase of accessCases) {
  test(`${formatEndpoint(accessCase.endpoint)} as nobody, a member, a wall and another household`, async () => {
    const callerNames = ['nobody', 'member', 'wall', 'otherOwner'];
    const statuses = await Promise.all(callerNames.map((name) => callAs(name, accessCase)));
    assert.deepEqual(statuses, accessCase.expectedStatuses);
  });
}
