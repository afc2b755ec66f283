import { Router, type RequestHandler } from 'express';
import { createOAuthRouter, requireAccessToken } from './oauthRouter';
import { getPage, isAllDay, type ProviderEvent, type ProviderState } from './ProviderState';

const RATE_LIMIT_ERROR = {
  code: 403,
  message: 'Rate Limit Exceeded',
  errors: [{ domain: 'usageLimits', reason: 'rateLimitExceeded' }],
};

function toGoogleEvent(event: ProviderEvent) {
  const { id, title, location } = event;
  if (event.isCancelled) return { id, status: 'cancelled' };
  const [start, end] = [event.start, event.end].map((time) =>
    isAllDay(event) ? { date: time } : { dateTime: time },
  );
  const htmlLink = `https://calendar.example/event?eid=${id}`;
  return { id, status: 'confirmed', summary: title, location, start, end, htmlLink };
}

function toGooglePage(kind: string, allItems: object[], pageToken: unknown) {
  // Google documents that even an empty page can be followed by another.
  if (pageToken === undefined) return { kind, items: [], nextPageToken: '0' };
  const { items, nextOffset } = getPage(allItems, pageToken);
  return { kind, items, nextPageToken: nextOffset };
}

export function createGoogleRouter(state: ProviderState): Router {
  const oauthRouter = createOAuthRouter(state, {
    providerName: 'Google',
    grantsRefreshToken: ({ access_type, prompt = '' }) =>
      access_type === 'offline' && prompt.includes('consent'),
    rotatesRefreshToken: false,
  });
  const applyThrottling: RequestHandler = (_request, response, next) => {
    if (state.mode === 'Throttled') response.status(403).json({ error: RATE_LIMIT_ERROR });
    else next();
  };

  return Router()
    .use(oauthRouter)
    .use(state.applyOutage, applyThrottling, requireAccessToken(state))
    .get('/api/users/me/calendarList', ({ query }, response) => {
      const items = state.calendars.map(({ id, name }, index) => ({
        id,
        summary: name,
        primary: index === 0 || undefined,
      }));
      response.json(toGooglePage('calendar#calendarList', items, query.pageToken));
    })
    .get('/api/calendars/:id/events', ({ params, query }, response) => {
      const events = state.findEvents(params.id, query.timeMin, query.timeMax);
      if (!events) return response.status(404).json({ error: { code: 404 } });
      const items = events.map(toGoogleEvent);
      return response.json(toGooglePage('calendar#events', items, query.pageToken));
    });
}
