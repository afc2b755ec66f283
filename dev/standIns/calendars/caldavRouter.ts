import { Router, text, type RequestHandler, type Response } from 'express';
import { buildCalendar, toIcsTime } from './icsText';
import { isAllDay, type ProviderEvent, type ProviderState } from './ProviderState';

export const CALDAV_PASSWORD = 'abcd-efgh-ijkl-mnop';

type Resource = [href: string, properties: string];

function toCalendarData(event: ProviderEvent): string {
  const type = isAllDay(event) ? ';VALUE=DATE' : '';
  const lines = [
    `UID:${event.id}`,
    `SUMMARY:${event.title}`,
    `LOCATION:${event.location ?? ''}`,
    `DTSTART${type}:${toIcsTime(event.start)}`,
    `DTEND${type}:${toIcsTime(event.end)}`,
    `STATUS:${event.isCancelled ? 'CANCELLED' : 'CONFIRMED'}`,
  ];
  return `<c:calendar-data><![CDATA[${buildCalendar([lines])}]]></c:calendar-data>`;
}

function describeCollection(name: string, componentName: string): string {
  return `<displayname><![CDATA[${name}]]></displayname>
    <resourcetype><collection/><c:calendar/></resourcetype>
    <c:supported-calendar-component-set>
      <c:comp name="${componentName}"/>
    </c:supported-calendar-component-set>`;
}

function sendMultistatus(response: Response, resources: Resource[]): void {
  const responses = resources.map(
    ([href, properties]) => `<response><href>${href}</href>
      <propstat><prop>${properties}</prop><status>HTTP/1.1 200 OK</status></propstat></response>`,
  );
  const namespaces = 'xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav"';
  response.status(207).type('text/plain');
  response.send(`<multistatus ${namespaces}>${responses.join('')}</multistatus>`);
}

/**
 * A CalDAV server with iCloud's habits: an absolute calendar home, a reminders collection, wrong
 * content types, and a collection that is listed among its own objects.
 */
export function createCalDavRouter(state: ProviderState): Router {
  const requirePassword: RequestHandler = (request, response, next) => {
    const expected = `Basic ${btoa(`${state.email}:${CALDAV_PASSWORD}`)}`;
    if (state.mode !== 'Revoked' && request.get('authorization') === expected) next();
    else response.sendStatus(401);
  };

  return Router()
    .use(state.applyOutage, state.applyThrottling, requirePassword, text({ type: '*/*' }))
    .propfind('/', ({ baseUrl }, response) => {
      const href = `<href>${baseUrl}/principal/</href>`;
      const principal = `<current-user-principal>${href}</current-user-principal>`;
      sendMultistatus(response, [[`${baseUrl}/`, principal]]);
    })
    .propfind('/principal', ({ baseUrl, host, originalUrl }, response) => {
      const href = `<href>http://${host}${baseUrl}/calendars/</href>`;
      const home = `<c:calendar-home-set>${href}</c:calendar-home-set>`;
      sendMultistatus(response, [[originalUrl, home]]);
    })
    .propfind('/calendars', ({ originalUrl }, response) => {
      sendMultistatus(response, [
        [originalUrl, '<resourcetype><collection/></resourcetype>'],
        [`${originalUrl}reminders/`, describeCollection('Reminders', 'VTODO')],
        ...state.calendars.map(({ id, name }): Resource => [
          `${originalUrl}${id}/`,
          describeCollection(name, 'VEVENT'),
        ]),
      ]);
    })
    .propfind('/calendars/:id', ({ originalUrl }, response) => {
      sendMultistatus(response, [[originalUrl, '<supported-report-set/>']]);
    })
    .report('/calendars/:id', ({ originalUrl, params, body }, response) => {
      const query = String(body);
      const getHref = ({ id }: ProviderEvent) => `${originalUrl}${id}.ics`;
      if (query.includes('calendar-multiget')) {
        const events = state.calendars.find(({ id }) => id === params.id)?.events ?? [];
        const objects = events
          .filter((event) => query.includes(getHref(event)))
          .map((event): Resource => [getHref(event), toCalendarData(event)]);
        return sendMultistatus(response, objects);
      }
      const [, start, end] =
        /start="(.+?)" end="(.+?)"/.exec(query.replace(/(\d{4})(\d\d)(\d\d)T\d+Z/g, '$1-$2-$3')) ??
        [];
      const hrefs = [originalUrl, ...(state.findEvents(params.id, start, end) ?? []).map(getHref)];
      const etags = hrefs.map((href): Resource => [href, '<getetag>"1"</getetag>']);
      sendMultistatus(response, etags);
    });
}
