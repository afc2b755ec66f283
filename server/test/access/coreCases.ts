import { createUnpairedDevice } from '@alcove/dev/server/accounts';
import {
  createSessionEndpoint,
  deleteSessionEndpoint,
  getSessionEndpoint,
  requestSignInCodeEndpoint,
} from '@alcove/shared/contract/auth';
import {
  listDevicesEndpoint,
  pairDeviceEndpoint,
  pollPairingEndpoint,
  registerDeviceEndpoint,
  reportDeviceStateEndpoint,
} from '@alcove/shared/contract/devices';
import { getHealthEndpoint } from '@alcove/shared/contract/health';
import { createHouseholdEndpoint } from '@alcove/shared/contract/households';
import { getOpenApiEndpoint } from '@alcove/shared/contract/openApi';
import { getChangesEndpoint, submitOperationEndpoint } from '@alcove/shared/contract/sync';
import { sendSignInCode } from '../../src/services/auth/signInCodes';
import type { AccessCase } from '../support/accessCase';

const LIST_CREATION = {
  resource: 'list',
  id: 'list',
  action: 'create',
  fields: { name: 'Shopping', kind: 'shopping' },
};

export const ACCESS_CASES: AccessCase[] = [
  { endpoint: getOpenApiEndpoint, expectedStatuses: [200, 200, 200, 200] },
  { endpoint: getHealthEndpoint, expectedStatuses: [200, 200, 200, 200] },
  {
    endpoint: requestSignInCodeEndpoint,
    buildRequest: ({ owner }) => ({ body: { email: owner.session.user.email } }),
    expectedStatuses: [204, 204, 204, 204],
  },
  {
    endpoint: createSessionEndpoint,
    async buildRequest({ server, owner }) {
      const { email } = owner.session.user;
      await sendSignInCode(server.services, email);
      return { body: { email, code: server.inbox.getLatestCode(email) } };
    },
    expectedStatuses: [200, 200, 200, 200],
  },
  { endpoint: getSessionEndpoint, expectedStatuses: [401, 200, 403, 200] },
  { endpoint: deleteSessionEndpoint, expectedStatuses: [401, 204, 403, 204] },
  {
    endpoint: createHouseholdEndpoint,
    buildRequest: () => ({ body: { name: 'Home', displayName: 'Alex', timeZone: 'UTC' } }),
    expectedStatuses: [401, 403, 403, 403],
  },
  {
    endpoint: getChangesEndpoint,
    buildRequest: ({ owner }) => ({ params: { id: owner.householdId } }),
    expectedStatuses: [401, 200, 200, 404],
  },
  {
    endpoint: submitOperationEndpoint,
    buildRequest: ({ owner }) => ({
      params: { id: owner.householdId },
      body: { key: 'key', editedAtMs: 0, sentAtMs: 0, changes: [LIST_CREATION] },
    }),
    expectedStatuses: [401, 204, 403, 404],
  },
  { endpoint: listDevicesEndpoint, expectedStatuses: [401, 200, 403, 200] },
  {
    endpoint: pairDeviceEndpoint,
    buildRequest: async ({ server }) => ({
      body: { code: (await createUnpairedDevice(server)).code },
    }),
    expectedStatuses: [401, 403, 403, 200],
  },
  {
    endpoint: registerDeviceEndpoint,
    buildRequest: () => ({ body: { type: 'frame' } }),
    expectedStatuses: [200, 200, 200, 200],
  },
  { endpoint: pollPairingEndpoint, expectedStatuses: [401, 403, 200, 403] },
  {
    endpoint: reportDeviceStateEndpoint,
    buildRequest: () => ({ body: { hasMicrophone: false } }),
    expectedStatuses: [401, 403, 204, 403],
  },
];
