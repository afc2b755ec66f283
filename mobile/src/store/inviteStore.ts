import { findInviteToken } from '@alcove/shared/contract/invites';
import { addEventListener as addLinkListener, getLinkingURL } from 'expo-linking';
import { create } from 'zustand';

/** Holds the token of an opened invite link until a signed-in screen can show it. */
export const useInviteStore = create<{ token: string | null }>(() => ({ token: null }));

function storeInviteToken(url: string | null): void {
  const token = findInviteToken(url ?? '');
  if (token) useInviteStore.setState({ token });
}

/** Returns the unsubscribe function. */
export function subscribeToInviteLinks(): () => void {
  storeInviteToken(getLinkingURL());
  const subscription = addLinkListener('url', ({ url }) => storeInviteToken(url));
  return () => subscription.remove();
}
