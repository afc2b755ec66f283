import { useEffect, useState } from 'react';
import type { AppServices } from '../services/services';
import { persistSession, restoreSession, useSessionStore } from '../store/sessionStore';

/** Restores the session from the secure store and keeps it stored. Returns true once restored. */
export function useStoredSession({ secureStore, crashReporter }: AppServices): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const recordError = (error: unknown) => crashReporter.recordError(error);
    void restoreSession(secureStore)
      .catch(recordError)
      .then(() => setIsRestored(true));
    return useSessionStore.subscribe(({ session }) => {
      crashReporter.setUserId(session?.user.id ?? null);
      persistSession(secureStore, session).catch(recordError);
    });
  }, [secureStore, crashReporter]);

  return isRestored;
}
