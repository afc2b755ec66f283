import type { ApiClient } from '@alcove/shared/api/client';
import { deleteAccountEndpoint } from '@alcove/shared/contract/households';
import { setSession } from '../../store/sessionStore';

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.call(deleteAccountEndpoint);
  setSession(null);
}
