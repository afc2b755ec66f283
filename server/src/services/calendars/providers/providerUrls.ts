import { OAUTH_RETURN_URL } from '@alcove/shared/contract/calendarConnections';

const PUBLIC_PROVIDER_URLS = {
  google: {
    authorization: 'https://accounts.google.com/o/oauth2/v2/auth',
    token: 'https://oauth2.googleapis.com/token',
    api: 'https://www.googleapis.com/calendar/v3',
  },
  outlook: {
    authorization: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
    token: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
    api: 'https://graph.microsoft.com/v1.0',
  },
  apple: 'https://caldav.icloud.com',
  oauthReturn: OAUTH_RETURN_URL,
};

export type ProviderUrls = typeof PUBLIC_PROVIDER_URLS;

export function getProviderUrls(options: { calendarProviderUrls?: ProviderUrls }): ProviderUrls {
  return options.calendarProviderUrls ?? PUBLIC_PROVIDER_URLS;
}
