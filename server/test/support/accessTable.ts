import { createMember, createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import type { DevServer } from '@alcove/dev/server/devServer';
import { buildPath } from '@alcove/shared/api/client';
import type { Endpoint } from '@alcove/shared/contract/endpoint';
import { readdir } from 'node:fs/promises';
import type { AccessCase, AccessRequest } from './accessCase';

/** The table is split by area: each file in access/ exports its rows. */
export async function loadAccessCases(): Promise<AccessCase[]> {
  const files = await readdir(new URL('../access', import.meta.url));
  const modules = await Promise.all(files.map((file) => import(`../access/${file}`)));
  return modules.flatMap(({ ACCESS_CASES }) => ACCESS_CASES);
}

export function formatEndpoint({ method, path }: Endpoint): string {
  return `${method.toUpperCase()} ${path}`;
}

/** Creates a household, and the valid request about it that `accessCase` describes. */
export async function prepareRequest(server: DevServer, { buildRequest }: AccessCase) {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const wall = await createPairedDevice(server, owner, 'frame');
  const request = (await buildRequest?.({ server, owner, member, wall })) ?? {};
  return { owner, member, wall, request };
}

/** A string body is sent as it is, with the JSON content type. */
export async function fetchStatus(
  server: DevServer,
  endpoint: Endpoint,
  { params, query, body }: AccessRequest,
  token?: string,
): Promise<number> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(
    `${server.url}${buildPath(endpoint, params)}?${new URLSearchParams(query)}`,
    {
      method: endpoint.method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
      redirect: 'manual',
    },
  );
  await response.arrayBuffer();
  return response.status;
}
