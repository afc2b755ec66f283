import { buildCalendar } from '@alcove/dev/standIns/calendars/icsText';
import { diffSeries } from '../../src/services/calendars/diffSeries';
import { getSyncWindow } from '../../src/services/calendars/externalSeries';
import { readFeed } from '../../src/services/calendars/ics/feed';

/** Expands a feed for a household in New York on 1 March 2027. */
export async function expandFeed(content: string | Buffer, signal = new AbortController().signal) {
  const window = getSyncWindow(Date.parse('2027-03-01'), 'America/New_York');
  const seriesList = readFeed(Buffer.from(content)).listSeries(window);
  const { changedSeries } = await diffSeries({ calendarId: 'id', seriesList, window, signal }, []);
  const events = changedSeries
    .flatMap((series) => series.events)
    .sort((first, second) => first.time.start.localeCompare(second.time.start));
  const shortenTime = (time: string) => time.replace('2027-', '').replace(':00.000Z', '');
  return {
    events,
    titles: events.map(({ title }) => title),
    /** In UTC, as `03-01T09:00`. Years other than 2027 are kept. */
    starts: events.map(({ time }) => shortenTime(time.start)),
    ends: events.map(({ time }) => shortenTime(time.end)),
    skippedCount: changedSeries.reduce((sum, series) => sum + series.skippedCount, 0),
  };
}

/** Expands VEVENTs that share one UID. */
export function expandEvents(...events: string[][]) {
  return expandFeed(buildCalendar(events.map((lines) => ['UID:series', ...lines])));
}
