import { z } from 'zod';
import { CalendarError } from '../CalendarError';
import { createEventTime } from '../externalSeries';
import type { CalendarClient } from './calendarClient';
import { toSingleSeries, type OAuthApi } from './OAuthApi';

const calendarSchema = z.object({
  id: z.string(),
  name: z.string(),
  isDefaultCalendar: z.boolean().nullish(),
  owner: z.object({ address: z.string().nullish() }).nullish(),
});

// Times are in UTC without an offset. An all-day event runs from midnight, whatever its zone.
const instantSchema = z
  .object({ dateTime: z.string() })
  .transform(({ dateTime }) => Date.parse(`${dateTime}Z`));

const eventSchema = z.object({
  subject: z.string().nullish(),
  location: z.object({ displayName: z.string().nullish() }).nullish(),
  webLink: z.string().nullish(),
  start: instantSchema,
  end: instantSchema,
  isAllDay: z.boolean(),
  isCancelled: z.boolean().nullish(),
  responseStatus: z.object({ response: z.string() }).nullish(),
});

function readEvent(item: unknown) {
  const event = eventSchema.parse(item);
  if (event.isCancelled || event.responseStatus?.response === 'declined') return;
  const time = createEventTime(event.isAllDay, event.start, event.end);
  return { time, title: event.subject, location: event.location?.displayName, url: event.webLink };
}

export function createOutlookClient(api: OAuthApi): CalendarClient {
  function fetchItems<Item extends { id: string }>(
    path: string,
    query: Record<string, string>,
    itemSchema: z.ZodType<Item>,
  ) {
    const pageSchema = z
      .object({ value: z.array(itemSchema), '@odata.nextLink': z.string().optional() })
      .transform((page) => ({ items: page.value, nextUrl: page['@odata.nextLink'] }));
    return api.fetchAllPages(
      `${api.baseUrl}${path}?${new URLSearchParams(query).toString()}`,
      pageSchema,
    );
  }

  return {
    async fetchAccount() {
      const items = await fetchItems('/me/calendars', { $top: '100' }, calendarSchema);
      const primary = items.find(({ isDefaultCalendar }) => isDefaultCalendar);
      if (!primary) throw new CalendarError('calendar_unavailable', 'no calendar is the default');
      const calendars = items.map(({ id, name }) => ({ remoteId: id, name }));
      return { identity: primary.id, name: primary.owner?.address ?? primary.name, calendars };
    },
    async fetchSeries(remoteId, { startMs, endMs }) {
      const query = {
        startDateTime: new Date(startMs).toISOString(),
        endDateTime: new Date(endMs).toISOString(),
        $select: Object.keys(eventSchema.shape).join(),
        $top: '1000',
      };
      const path = `/me/calendars/${encodeURIComponent(remoteId)}/calendarView`;
      const items = await fetchItems(path, query, z.looseObject({ id: z.string() }));
      return items.map((item) => toSingleSeries(item, readEvent));
    },
  };
}
