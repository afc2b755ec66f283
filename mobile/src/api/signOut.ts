import { createApiClient } from '@alcove/shared/api/client';
import { deleteSessionEndpoint } from '@alcove/shared/contract/auth';
import { classifyFailure } from '@alcove/shared/sync/failures';
import { RetryingTask } from '@alcove/shared/sync/RetryingTask';
import type { AppServices, SecureStore } from '../services/services';
import { setSession, useSessionStore } from '../store/sessionStore';

const STORAGE_KEY = 'unrevokedTokens.v1';

async function readTokens(secureStore: SecureStore): Promise<string[]> {
  return JSON.parse((await secureStore.getItem(STORAGE_KEY)) ?? '[]') as string[];
}

async function updateTokens(secureStore: SecureStore, update: (tokens: string[]) => string[]) {
  await secureStore.setItem(STORAGE_KEY, JSON.stringify(update(await readTokens(secureStore))));
}

async function revokeStoredTokens({ apiUrl, secureStore }: AppServices): Promise<void> {
  for (const token of await readTokens(secureStore)) {
    try {
      await createApiClient({ baseUrl: apiUrl, token }).call(deleteSessionEndpoint);
    } catch (error) {
      if (classifyFailure(error) !== 'accessLost') throw error;
    }
    await updateTokens(secureStore, (tokens) => tokens.filter((other) => other !== token));
  }
}

/** Works offline: the token stays in the secure store only until the server has revoked it. */
export async function signOut({ secureStore, crashReporter }: AppServices): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  await updateTokens(secureStore, (tokens) => [...tokens, session.token]).catch((error: unknown) =>
    crashReporter.recordError(error),
  );
  setSession(null);
}

/** Revokes the tokens that `signOut` stored, retrying with backoff. Returns the stop function. */
export function startTokenRevocation(services: AppServices): () => void {
  const task = new RetryingTask(() => revokeStoredTokens(services));
  const unsubscribe = useSessionStore.subscribe(() => void task.run());
  void task.run();
  return () => {
    unsubscribe();
    task.stop();
  };
}
