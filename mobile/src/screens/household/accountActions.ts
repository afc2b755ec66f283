import type { ApiClient } from '@alcove/shared/api/client';
import { deleteSessionEndpoint } from '@alcove/shared/contract/auth';
import { deleteAccountEndpoint } from '@alcove/shared/contract/households';
import { setSession } from '../../store/sessionStore';

/** Erases the token without waiting for the server to revoke it, so that it also works offline. */
export function signOut(api: ApiClient): void {
  api.call(deleteSessionEndpoint).catch(() => undefined);
  setSession(null);
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.call(deleteAccountEndpoint);
  setSession(null);
}
