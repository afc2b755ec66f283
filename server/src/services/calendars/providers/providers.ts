import type { AuthorizedAccount, TypedAccount } from '@alcove/shared/contract/calendarConnections';
import type { Credentials } from '../credentials';
import { createCalDavClient, discoverCalDavAccount } from './caldav';
import type { CalendarClient, ClientContext } from './calendarClient';
import { createGoogleClient } from './google';
import { createLinkClient } from './link';
import { exchangeAuthorizationCode } from './oauth';
import { OAuthApi } from './OAuthApi';
import { createOutlookClient } from './outlook';

/** Turns what a phone sent into the credentials that the server keeps. */
export async function obtainCredentials(
  context: ClientContext,
  account: TypedAccount | AuthorizedAccount,
): Promise<Credentials> {
  if (account.provider === 'link') return account;
  return 'code' in account
    ? exchangeAuthorizationCode(context, account)
    : discoverCalDavAccount(context, account);
}

/** `onRefresh` receives the credentials that replace `credentials` after a token refresh. */
export function createCalendarClient(
  context: ClientContext,
  credentials: Credentials,
  onRefresh: (credentials: Credentials) => unknown,
): CalendarClient {
  switch (credentials.provider) {
    case 'google':
      return createGoogleClient(new OAuthApi(context, credentials, onRefresh));
    case 'outlook':
      return createOutlookClient(new OAuthApi(context, credentials, onRefresh));
    case 'apple':
    case 'caldav':
      return createCalDavClient(context, credentials);
    case 'link':
      return createLinkClient(context, credentials.url);
  }
}
