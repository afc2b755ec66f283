import { z } from 'zod';
import { CalendarError } from '../CalendarError';
import { createEventTime } from '../externalSeries';
import type { CalendarClient } from './calendarClient';
import { toSingleSeries, type OAuthApi } from './OAuthApi';

const EVENT_FIELDS =
  'id,status,eventType,summary,location,htmlLink,start,end,attendees(self,responseStatus)';

const calendarSchema = z.object({
  id: z.string(),
  summary: z.string().optional(),
  summaryOverride: z.string().optional(),
  primary: z.boolean().optional(),
});

const timeSchema = z.object({ date: z.iso.date(), dateTime: z.iso.datetime({ offset: true }) });

// A cancelled event is guaranteed only its id.
const eventSchema = z
  .object({
    status: z.string(),
    eventType: z.string(),
    summary: z.string(),
    location: z.string(),
    htmlLink: z.string(),
    start: timeSchema.partial(),
    end: timeSchema.partial(),
    attendees: z.array(z.object({ self: z.boolean(), responseStatus: z.string() }).partial()),
  })
  .partial();

function readEvent(item: unknown) {
  const { start, end, attendees, ...event } = eventSchema.parse(item);
  const isDeclined = attendees?.find(({ self }) => self)?.responseStatus === 'declined';
  if (isDeclined || event.status === 'cancelled' || event.eventType === 'workingLocation') return;
  const getInstantMs = (time: typeof start) => Date.parse(time?.date ?? time?.dateTime ?? '');
  const time = createEventTime(Boolean(start?.date), getInstantMs(start), getInstantMs(end));
  return { time, title: event.summary, location: event.location, url: event.htmlLink };
}

export function createGoogleClient(api: OAuthApi): CalendarClient {
  function fetchItems<Item extends { id: string }>(
    path: string,
    query: Record<string, string>,
    itemSchema: z.ZodType<Item>,
  ) {
    const url = `${api.baseUrl}${path}?${new URLSearchParams(query).toString()}`;
    const pageSchema = z
      .object({
        kind: z.string(),
        items: z.array(itemSchema).default([]),
        nextPageToken: z.string().optional(),
      })
      .transform(({ items, nextPageToken }) => ({
        items,
        nextUrl: nextPageToken && `${url}&pageToken=${encodeURIComponent(nextPageToken)}`,
      }));
    return api.fetchAllPages(url, pageSchema);
  }

  return {
    async fetchAccount() {
      const items = await fetchItems(
        '/users/me/calendarList',
        { maxResults: '250', showHidden: 'true' },
        calendarSchema,
      );
      // The id of the primary calendar is the account's email address.
      const email = items.find(({ primary }) => primary)?.id;
      if (!email) throw new CalendarError('calendar_unavailable', 'no calendar is primary');
      const calendars = items.map(({ id, summary, summaryOverride }) => ({
        remoteId: id,
        name: summaryOverride ?? summary ?? id,
      }));
      return { identity: email, name: email, calendars };
    },
    async fetchSeries(remoteId, { startMs, endMs }) {
      const query = {
        singleEvents: 'true',
        timeMin: new Date(startMs).toISOString(),
        timeMax: new Date(endMs).toISOString(),
        maxResults: '2500',
        maxAttendees: '1',
        fields: `kind,nextPageToken,items(${EVENT_FIELDS})`,
      };
      const path = `/calendars/${encodeURIComponent(remoteId)}/events`;
      const items = await fetchItems(path, query, z.looseObject({ id: z.string() }));
      return items.map((item) => toSingleSeries(item, readEvent));
    },
  };
}
