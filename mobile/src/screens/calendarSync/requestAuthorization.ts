import type { OAuthRequest } from '@alcove/shared/contract/calendarConnections';
import { ApiError } from '@alcove/shared/contract/errors';
import { AuthRequest } from 'expo-auth-session';
import type { AppServices } from '../../services/services';

/** Asks for consent with PKCE. Resolves to undefined when the user cancels or declines. */
export async function requestAuthorization(
  { authorizationEndpoint, ...config }: OAuthRequest,
  openAuthSession: AppServices['openAuthSession'],
) {
  const request = new AuthRequest({ ...config, usePKCE: true });
  // `promptAsync` would wait for `redirectUri`, but that is the server, which redirects to the app.
  const returnUrl = await openAuthSession(
    await request.makeAuthUrlAsync({ authorizationEndpoint }),
  );
  if (!returnUrl) return undefined;

  const result = request.parseReturnUrl(returnUrl);
  if (result.type === 'error' && result.error?.code === 'access_denied') return undefined;
  const code = result.type === 'success' && result.params.code;
  const { codeVerifier } = request;
  if (code && codeVerifier) return { code, codeVerifier };
  throw new ApiError(422, 'calendar_unauthorized', 'authorization response has no valid code');
}
