import type { Session } from '@alcove/shared/contract/auth';

interface PhoneUrlOptions {
  phoneOrigin: string;
  apiUrl: string;
  pane?: string;
  session?: Session;
}

/** Builds the address that the phone's dev entry reads its server, pane and test login from. */
export function buildPhoneUrl({
  phoneOrigin,
  apiUrl,
  pane = 'default',
  session,
}: PhoneUrlOptions): string {
  const url = new URL(phoneOrigin);
  url.search = new URLSearchParams({ api: apiUrl, pane }).toString();
  if (session) url.hash = new URLSearchParams({ session: JSON.stringify(session) }).toString();
  return url.href;
}
