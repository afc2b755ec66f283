import express from 'express';
import { listenOnLoopback } from '../../server/listen';
import type { Control } from '../standIn';
import { CALDAV_PASSWORD, createCalDavRouter } from './caldavRouter';
import { createGoogleRouter } from './googleRouter';
import { createGraphRouter } from './graphRouter';
import { OAUTH_CLIENT } from './oauthRouter';
import { RETURN_PAGE } from './pages';
import { PROVIDER_MODES, type ProviderMode, type ProviderState } from './ProviderState';
import { buildSchoolFeed, createSampleProviders } from './sampleAccounts';

function createControl(label: string, state: ProviderState, hint?: string): Control {
  return {
    label,
    hint,
    options: PROVIDER_MODES,
    getValue: () => state.mode,
    setValue: (mode) => state.setMode(mode as ProviderMode),
  };
}

/** Starts one loopback server that speaks as Google, Microsoft Graph, iCloud and a feed's host. */
export async function startCalendarProviders(port?: number) {
  const providers = createSampleProviders();
  const { google, outlook, apple, link } = providers;
  const feeds = new Map<string, string | Buffer>();

  const app = express()
    .set('etag', false)
    .use('/google', createGoogleRouter(google))
    .use('/outlook', createGraphRouter(outlook))
    .use('/caldav', createCalDavRouter(apple))
    .use('/.well-known/caldav', (_request, response) => response.redirect(301, '/caldav/'))
    .get('/oauth-return', (_request, response) => response.send(RETURN_PAGE))
    .get('/feeds/:name', link.applyOutage, link.applyThrottling, ({ params }, response) => {
      const feed = feeds.get(String(params.name));
      if (link.mode === 'Revoked') response.sendStatus(401);
      else if (feed === undefined) response.sendStatus(404);
      else response.type('text/calendar').send(feed);
    });
  const server = await listenOnLoopback(app, port);
  const { url } = server;

  /** Publishes or replaces a feed, and returns its link. */
  function publishFeed(name: string, content: string | Buffer): string {
    feeds.set(name, content);
    return `${url}/feeds/${encodeURIComponent(name)}`;
  }
  const schoolFeedUrl = publishFeed('school.ics', buildSchoolFeed());
  const getOAuthUrls = (provider: string) => ({
    authorization: `${url}/${provider}/authorize`,
    token: `${url}/${provider}/token`,
    api: `${url}/${provider}/api`,
  });

  return {
    ...server,
    ...providers,
    publishFeed,
    schoolFeedUrl,
    serverOptions: {
      calendarProviderUrls: {
        google: getOAuthUrls('google'),
        outlook: getOAuthUrls('outlook'),
        apple: url,
        oauthReturn: `${url}/oauth-return`,
      },
      settings: {
        CALENDAR_ALLOWED_HOSTS: new URL(url).host,
        GOOGLE_CLIENT_ID: OAUTH_CLIENT.id,
        GOOGLE_CLIENT_SECRET: OAUTH_CLIENT.secret,
        MICROSOFT_CLIENT_ID: OAUTH_CLIENT.id,
        MICROSOFT_CLIENT_SECRET: OAUTH_CLIENT.secret,
      },
    },
    controls: [
      createControl('Google Calendar', google),
      createControl('Outlook', outlook),
      createControl('iCloud', apple, `${apple.email} ${CALDAV_PASSWORD}`),
      createControl('Calendar link', link, schoolFeedUrl),
    ],
  };
}
