import {
  oauthCallbackEndpoint,
  type AuthorizedAccount,
  type OAuthProvider,
  type OAuthRequest,
} from '@alcove/shared/contract/calendarConnections';
import { z } from 'zod';
import type { Config } from '../../../config';
import { CalendarError } from '../CalendarError';
import type { OAuthCredentials } from '../credentials';
import type { ClientContext } from './calendarClient';
import { sendRequest, type HttpResponse } from './http';
import { getProviderUrls } from './providerUrls';

const REQUEST_OPTIONS = {
  google: {
    scopes: ['https://www.googleapis.com/auth/calendar.readonly'],
    // Without both, Google issues no refresh token on a reconnection.
    extraParams: { access_type: 'offline', prompt: 'select_account consent' },
  },
  outlook: {
    scopes: ['offline_access', 'Calendars.Read'],
    extraParams: { prompt: 'select_account' },
  },
};

/** Token errors that only the user can resolve. Others, such as `invalid_client`, are the operator's. */
const REVOCATION_ERRORS = ['invalid_grant', 'interaction_required', 'consent_required'];

const tokenResponseSchema = z
  .object({ access_token: z.string(), refresh_token: z.string(), error: z.string() })
  .partial();

export function parseJsonBody<Schema extends z.ZodType>(response: HttpResponse, schema: Schema) {
  try {
    return schema.parse(JSON.parse(response.body.toString()));
  } catch {
    throw new CalendarError(
      'calendar_unreachable',
      `malformed body with status ${response.status}`,
    );
  }
}

function findClient(config: Config, provider: OAuthProvider) {
  const prefix = provider === 'google' ? 'GOOGLE' : 'MICROSOFT';
  const [id, secret] = [config[`${prefix}_CLIENT_ID`], config[`${prefix}_CLIENT_SECRET`]];
  return id && secret ? { client_id: id, client_secret: secret } : undefined;
}

function getRedirectUri({ PUBLIC_URL }: Config): string {
  return PUBLIC_URL + oauthCallbackEndpoint.path;
}

/** Returns what a phone needs to ask for consent, or null if `provider` is not configured. */
export function findOAuthRequest(
  context: Omit<ClientContext, 'signal'>,
  provider: OAuthProvider,
): OAuthRequest | null {
  const client = findClient(context.config, provider);
  if (!client) return null;
  return {
    ...REQUEST_OPTIONS[provider],
    authorizationEndpoint: getProviderUrls(context)[provider].authorization,
    clientId: client.client_id,
    redirectUri: getRedirectUri(context.config),
  };
}

async function requestTokens(
  context: ClientContext,
  provider: OAuthProvider,
  grant: Record<string, string>,
): Promise<OAuthCredentials> {
  const client = findClient(context.config, provider);
  if (!client) {
    throw new CalendarError('calendar_provider_not_configured', `${provider} has no OAuth client`);
  }
  const body = new URLSearchParams({ ...client, ...grant });
  if (provider === 'outlook') body.set('scope', REQUEST_OPTIONS.outlook.scopes.join(' '));
  const url = getProviderUrls(context)[provider].token;
  const response = await sendRequest(context, { url, method: 'POST', body });

  const tokens = parseJsonBody(response, tokenResponseSchema);
  // Microsoft rotates the refresh token. Google usually keeps it, and then omits it.
  const refreshToken = tokens.refresh_token ?? grant.refresh_token;
  if (tokens.access_token && refreshToken) {
    return { provider, accessToken: tokens.access_token, refreshToken };
  }
  const isRevoked = response.status < 500 && REVOCATION_ERRORS.includes(tokens.error ?? '');
  throw new CalendarError(
    isRevoked ? 'calendar_unauthorized' : 'calendar_unreachable',
    `${provider} issued no tokens: status ${response.status}, error ${tokens.error}`,
  );
}

export function exchangeAuthorizationCode(context: ClientContext, account: AuthorizedAccount) {
  return requestTokens(context, account.provider, {
    grant_type: 'authorization_code',
    code: account.code,
    code_verifier: account.codeVerifier,
    redirect_uri: getRedirectUri(context.config),
  });
}

export function refreshTokens(context: ClientContext, credentials: OAuthCredentials) {
  return requestTokens(context, credentials.provider, {
    grant_type: 'refresh_token',
    refresh_token: credentials.refreshToken,
  });
}
