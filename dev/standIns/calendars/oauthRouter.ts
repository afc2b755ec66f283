import { Router, urlencoded, type RequestHandler } from 'express';
import { hash, randomUUID } from 'node:crypto';
import { renderConsentPage } from './pages';
import type { ProviderState } from './ProviderState';

export const OAUTH_CLIENT = { id: 'local-client', secret: 'local-secret' };

type Parameters = Record<string, string | undefined>;

interface OAuthBehavior {
  providerName: string;
  grantsRefreshToken(authorization: Parameters): boolean;
  rotatesRefreshToken: boolean;
}

function issueToken(tokens: Set<string>): string {
  const token = randomUUID();
  tokens.add(token);
  return token;
}

/** Serves the authorization code flow with PKCE: a consent page and a token endpoint. */
export function createOAuthRouter(state: ProviderState, behavior: OAuthBehavior): Router {
  const authorizationsByCode = new Map<string, Parameters>();

  function redeemCode({ code = '', code_verifier = '', redirect_uri }: Parameters) {
    const authorization = authorizationsByCode.get(code);
    authorizationsByCode.delete(code);
    const isValid =
      authorization?.code_challenge === hash('sha256', code_verifier, 'base64url') &&
      authorization.redirect_uri === redirect_uri;
    return isValid && { hasRefreshToken: behavior.grantsRefreshToken(authorization) };
  }

  function redeemRefreshToken({ refresh_token = '' }: Parameters) {
    const hasRefreshToken = behavior.rotatesRefreshToken;
    return state.refreshTokens.has(refresh_token) && { hasRefreshToken };
  }

  return Router()
    .use(urlencoded())
    .get('/authorize', (_request, response) => {
      response.send(renderConsentPage(behavior.providerName, state.email));
    })
    .post('/authorize', (request, response) => {
      const authorization = request.query as Parameters;
      const query = new URLSearchParams({ state: authorization.state ?? '' });
      if ((request.body as Parameters).decision === 'allow') {
        const code = randomUUID();
        authorizationsByCode.set(code, authorization);
        query.set('code', code);
        if (state.mode === 'Revoked') state.setMode('Working');
      } else {
        query.set('error', 'access_denied');
      }
      response.redirect(`${authorization.redirect_uri}?${query}`);
    })
    .post('/token', state.applyOutage, (request, response) => {
      const body = request.body as Parameters;
      if (body.client_id !== OAUTH_CLIENT.id || body.client_secret !== OAUTH_CLIENT.secret) {
        return response.status(401).json({ error: 'invalid_client' });
      }
      const isRefresh = body.grant_type === 'refresh_token';
      const grant = isRefresh ? redeemRefreshToken(body) : redeemCode(body);
      if (!grant) return response.status(400).json({ error: 'invalid_grant' });
      return response.json({
        token_type: 'Bearer',
        expires_in: 3599,
        access_token: issueToken(state.accessTokens),
        refresh_token: grant.hasRefreshToken ? issueToken(state.refreshTokens) : undefined,
      });
    });
}

export function requireAccessToken({ accessTokens }: ProviderState): RequestHandler {
  return (request, response, next) => {
    if (accessTokens.has(request.get('authorization')?.replace('Bearer ', '') ?? '')) next();
    else response.status(401).json({ error: { message: 'Invalid Credentials' } });
  };
}
