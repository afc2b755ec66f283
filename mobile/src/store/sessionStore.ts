import type { Session, User } from '@alcove/shared/contract/auth';
import { create } from 'zustand';
import type { SecureStore } from '../services/services';

export const SESSION_STORAGE_KEY = 'session.v1';

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session });
}

/** Replaces the session's user, for example after joining or leaving a household. */
export function setSessionUser(user: User): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) setSession({ ...session, user });
}

export async function restoreSession(secureStore: SecureStore): Promise<void> {
  const json = await secureStore.getItem(SESSION_STORAGE_KEY);
  setSession(json ? (JSON.parse(json) as Session) : null);
}

export function persistSession(secureStore: SecureStore, session: Session | null): Promise<void> {
  return session
    ? secureStore.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
    : secureStore.removeItem(SESSION_STORAGE_KEY);
}
