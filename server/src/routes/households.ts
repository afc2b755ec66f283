import {
  createHouseholdEndpoint,
  deleteAccountEndpoint,
  deleteHouseholdEndpoint,
  leaveHouseholdEndpoint,
  transferOwnershipEndpoint,
} from '@alcove/shared/contract/households';
import { createHousehold } from '../services/households/createHousehold';
import { deleteAccount } from '../services/households/deleteAccount';
import {
  deleteHousehold,
  removeMember,
  transferOwnership,
  writeAsMember,
} from '../services/households/membership';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

export function createHouseholdRoutes(services: Services): Route[] {
  return [
    defineRoute(createHouseholdEndpoint, ({ caller, body }) =>
      createHousehold(services, caller.id, body),
    ),
    defineRoute(deleteHouseholdEndpoint, ({ caller, params: { id } }) =>
      writeAsMember(services, caller, id, ({ transaction }) => deleteHousehold(transaction, id)),
    ),
    defineRoute(transferOwnershipEndpoint, ({ caller, params: { id }, body: { memberId } }) =>
      writeAsMember(services, caller, id, (writer) =>
        transferOwnership(writer, caller.id, memberId),
      ),
    ),
    defineRoute(leaveHouseholdEndpoint, ({ caller, params: { id } }) =>
      writeAsMember(services, caller, id, (writer) => removeMember(writer, caller.id)),
    ),
    defineRoute(deleteAccountEndpoint, ({ caller }) => deleteAccount(services, caller)),
  ];
}
