import {
  deleteAccountEndpoint,
  deleteHouseholdEndpoint,
  leaveHouseholdEndpoint,
  transferOwnershipEndpoint,
} from '@alcove/shared/contract/households';
import {
  acceptInviteEndpoint,
  createInviteEndpoint,
  getInviteEndpoint,
  getInvitePageEndpoint,
  listInvitesEndpoint,
  revokeInvitesEndpoint,
} from '@alcove/shared/contract/invites';
import type { AccessCase } from '../support/accessCase';
import { createInviteToken } from '../support/invites';

const buildHouseholdRequest = ({ owner }) => ({ params: { id: owner.householdId } });
const buildInviteRequest = async ({ owner }) => ({
  params: { token: await createInviteToken(owner) },
});

export const ACCESS_CASES: AccessCase[] = [
  {
    endpoint: deleteHouseholdEndpoint,
    buildRequest: buildHouseholdRequest,
    expectedStatuses: [401, 403, 403, 404],
  },
  {
    endpoint: transferOwnershipEndpoint,
    buildRequest: ({ owner, member }) => ({
      ...buildHouseholdRequest({ owner }),
      body: { memberId: member.id },
    }),
    expectedStatuses: [401, 403, 403, 404],
  },
  {
    endpoint: leaveHouseholdEndpoint,
    buildRequest: buildHouseholdRequest,
    expectedStatuses: [401, 204, 403, 403],
  },
  { endpoint: deleteAccountEndpoint, expectedStatuses: [401, 204, 403, 204] },
  { endpoint: createInviteEndpoint, expectedStatuses: [401, 403, 403, 200] },
  { endpoint: listInvitesEndpoint, expectedStatuses: [401, 403, 403, 200] },
  { endpoint: revokeInvitesEndpoint, expectedStatuses: [401, 403, 403, 204] },
  {
    endpoint: getInviteEndpoint,
    buildRequest: buildInviteRequest,
    expectedStatuses: [401, 200, 403, 200],
  },
  {
    endpoint: acceptInviteEndpoint,
    buildRequest: async ({ owner }) => ({
      ...(await buildInviteRequest({ owner })),
      body: { displayName: 'Robin' },
    }),
    expectedStatuses: [401, 200, 403, 200],
  },
  {
    endpoint: getInvitePageEndpoint,
    buildRequest: buildInviteRequest,
    expectedStatuses: [200, 200, 200, 200],
  },
];
