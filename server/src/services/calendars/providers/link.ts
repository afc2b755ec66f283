import { readFeed, type Feed } from '../ics/feed';
import type { CalendarClient, ClientContext } from './calendarClient';
import { assertSuccess, sendRequest } from './http';

/** Presents a published feed as an account with one calendar, and downloads it once. */
export function createLinkClient(context: ClientContext, url: string): CalendarClient {
  async function downloadFeed(): Promise<Feed> {
    const response = await sendRequest(context, { url });
    assertSuccess(response);
    return readFeed(response.body);
  }
  let download: Promise<Feed> | undefined;
  const getFeed = () => (download ??= downloadFeed());

  return {
    async fetchAccount() {
      const name = (await getFeed()).name || new URL(url).hostname;
      const identity = new URL(url).href.replace(/^https?:/, '');
      return { identity, name, calendars: [{ remoteId: 'feed', name }] };
    },
    fetchSeries: async (_remoteId, window) => (await getFeed()).listSeries(window),
  };
}
