import type { Actor } from '@alcove/dev/server/actor';
import { createInviteEndpoint, findInviteToken } from '@alcove/shared/contract/invites';

export async function createInviteToken(owner: Actor): Promise<string> {
  const { url } = await owner.api.call(createInviteEndpoint);
  return findInviteToken(url)!;
}
