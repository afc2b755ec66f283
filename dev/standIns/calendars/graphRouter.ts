import { Router, type Request } from 'express';
import { createOAuthRouter, requireAccessToken } from './oauthRouter';
import { getPage, isAllDay, type ProviderEvent, type ProviderState } from './ProviderState';

function toGraphEvent(event: ProviderEvent) {
  const [start, end] = [event.start, event.end].map((time) => ({
    dateTime: new Date(time).toISOString().replace('Z', '0000'),
    timeZone: 'UTC',
  }));
  return {
    id: event.id,
    subject: event.title,
    location: { displayName: event.location ?? '' },
    webLink: `https://outlook.example/calendar/item/${event.id}`,
    isAllDay: isAllDay(event),
    isCancelled: event.isCancelled ?? false,
    start,
    end,
  };
}

function toGraphPage(allItems: object[], request: Request) {
  const { items, nextOffset } = getPage(allItems, request.query.$skip);
  const nextUrl = new URL(request.originalUrl, `http://${request.host}`);
  nextUrl.searchParams.set('$skip', nextOffset ?? '');
  return { value: items, '@odata.nextLink': nextOffset && nextUrl.href };
}

export function createGraphRouter(state: ProviderState): Router {
  const oauthRouter = createOAuthRouter(state, {
    providerName: 'Microsoft',
    grantsRefreshToken: ({ scope = '' }) => scope.includes('offline_access'),
    rotatesRefreshToken: true,
  });

  return Router()
    .use(oauthRouter)
    .use(state.applyOutage, state.applyThrottling, requireAccessToken(state))
    .get('/api/me/calendars', (request, response) => {
      const items = state.calendars.map(({ id, name }, index) => ({
        id,
        name,
        isDefaultCalendar: index === 0,
        owner: { address: state.email },
      }));
      response.json(toGraphPage(items, request));
    })
    .get('/api/me/calendars/:id/calendarView', (request, response) => {
      const { params, query } = request;
      const events = state.findEvents(params.id, query.startDateTime, query.endDateTime);
      if (!events) return response.status(404).json({ error: { code: 'ErrorItemNotFound' } });
      return response.json(toGraphPage(events.map(toGraphEvent), request));
    });
}
