import type { TypedAccount } from '@alcove/shared/contract/calendarConnections';
import { MAX_CALENDAR_FEED_BYTES } from '@alcove/shared/contract/limits';
import {
  calendarQuery,
  fetchCalendarObjects,
  fetchCalendars,
  fetchHomeUrl,
  fetchPrincipalUrl,
  getBasicAuthHeaders,
  serviceDiscovery,
  urlEquals,
} from 'tsdav';
import { CalendarError } from '../CalendarError';
import type { CalDavCredentials } from '../credentials';
import type { ExternalSeries, SyncWindow } from '../externalSeries';
import { readFeed } from '../ics/feed';
import type { CalendarClient, ClientContext } from './calendarClient';
import { assertSuccess, isSameSite, sendRequest } from './http';
import { getProviderUrls } from './providerUrls';

/** XML is parsed synchronously, so objects are fetched in small responses. */
const OBJECTS_PER_REQUEST = 200;
const MAX_RESPONSE_BYTES = 5_000_000;
const WRONG_ROOT_CODES = ['calendar_unavailable', 'calendar_not_caldav'];

type Transport = ReturnType<typeof createTransport>;

/** Returns the options that send tsdav's requests through the guard, and only to `siteUrl`'s site. */
function createTransport(
  context: ClientContext,
  siteUrl: string,
  login: { username: string; password: string },
) {
  const fetchGuarded: typeof fetch = async (input, init) => {
    const { url } = new Request(input);
    if (!isSameSite(siteUrl, url)) {
      throw new CalendarError('calendar_not_caldav', 'server refers to another site');
    }
    const response = await sendRequest(context, {
      url,
      method: init?.method,
      headers: Object.fromEntries(new Headers(init?.headers)),
      body: init?.body,
      maxBytes: MAX_RESPONSE_BYTES,
      followsRedirects: init?.redirect !== 'manual',
    });
    assertSuccess(response);
    // tsdav parses only what is labelled as XML, and iCloud mislabels responses.
    const headers = { 'content-type': 'text/xml', location: response.headers.location ?? '' };
    return new Response(response.body.toString(), { status: response.status, headers });
  };
  return { fetch: fetchGuarded, headers: getBasicAuthHeaders(login) };
}

/** tsdav's own errors quote addresses and response bodies, so they are replaced. */
function rethrowError(error: unknown): never {
  if (error instanceof CalendarError) throw error;
  throw new CalendarError('calendar_incomplete', 'DAV response is malformed or reports a failure');
}

/** Finds the account's calendar home, starting at the well-known address or the typed one. */
export async function discoverCalDavAccount(
  context: ClientContext,
  login: Exclude<TypedAccount, { provider: 'link' }>,
): Promise<CalDavCredentials> {
  const serverUrl = login.provider === 'apple' ? getProviderUrls(context).apple : login.url;
  const transport = createTransport(context, serverUrl, login);
  const account = { accountType: 'caldav', serverUrl } as const;
  const { provider, username, password } = login;

  for (const rootUrl of new Set([await serviceDiscovery({ ...transport, account }), serverUrl])) {
    try {
      const root = { ...account, rootUrl };
      const principalUrl = await fetchPrincipalUrl({ ...transport, account: root });
      const homeUrl = await fetchHomeUrl({ ...transport, account: { ...root, principalUrl } });
      return { provider, homeUrl, username, password };
    } catch (error) {
      if (error instanceof CalendarError && !WRONG_ROOT_CODES.includes(error.code)) throw error;
    }
  }
  throw new CalendarError('calendar_not_caldav', 'server names no calendar-home-set');
}

async function listObjectUrls(transport: Transport, url: string, window: SyncWindow) {
  const [start, end] = [window.startMs, window.endMs].map((instantMs) =>
    new Date(instantMs).toISOString().replace(/[-:]|\.\d+/g, ''),
  );
  const eventFilter = {
    _attributes: { name: 'VEVENT' },
    'time-range': { _attributes: { start, end } },
  };
  const responses = await calendarQuery({
    ...transport,
    url,
    depth: '1',
    props: { 'd:getetag': {} },
    filters: { 'comp-filter': { _attributes: { name: 'VCALENDAR' }, 'comp-filter': eventFilter } },
  });
  // iCloud lists the collection among its objects.
  return responses
    .flatMap(({ href }) => (href ? new URL(href, url).href : []))
    .filter((objectUrl) => !urlEquals(objectUrl, url));
}

/** An object holds one UID, so it is one series, and is not read at all while it is unchanged. */
function toSeries(url: string, content: string, window: SyncWindow): ExternalSeries {
  return {
    name: new URL(url).pathname,
    content,
    expand() {
      const [series] = readFeed(Buffer.from(content)).listSeries(window);
      return series?.expand() ?? { occurrences: [], skippedCount: 0 };
    },
  };
}

async function fetchSeries(transport: Transport, url: string, window: SyncWindow) {
  const objectUrls = await listObjectUrls(transport, url, window);
  const seriesList: ExternalSeries[] = [];
  for (let index = 0; index < objectUrls.length; index += OBJECTS_PER_REQUEST) {
    const objects = await fetchCalendarObjects({
      ...transport,
      calendar: { url },
      objectUrls: objectUrls.slice(index, index + OBJECTS_PER_REQUEST),
      urlFilter: () => true,
    });
    seriesList.push(...objects.map((object) => toSeries(object.url, String(object.data), window)));
    if (
      seriesList.reduce((sum, { content }) => sum + content.length, 0) > MAX_CALENDAR_FEED_BYTES
    ) {
      throw new CalendarError('calendar_too_large', `size exceeds ${MAX_CALENDAR_FEED_BYTES}`);
    }
  }
  return seriesList;
}

export function createCalDavClient(
  context: ClientContext,
  credentials: CalDavCredentials,
): CalendarClient {
  const { provider, homeUrl, username } = credentials;
  const transport = createTransport(context, homeUrl, credentials);
  const account = { accountType: 'caldav', serverUrl: homeUrl, rootUrl: homeUrl, homeUrl } as const;
  // iCloud moves accounts between hosts, so only paths identify its accounts and calendars.
  const getPath = (url: string) => new URL(url).pathname;

  return {
    async fetchAccount() {
      const collections = await fetchCalendars({ ...transport, account }).catch(rethrowError);
      const calendars = collections
        .filter(({ components }) => !components?.length || components.includes('VEVENT'))
        .map(({ url, displayName }) => ({
          remoteId: getPath(url),
          name: (typeof displayName === 'string' && displayName) || username,
        }));
      const identity = provider === 'apple' ? getPath(homeUrl) : homeUrl;
      return { identity, name: username, calendars };
    },
    fetchSeries: (path, window) =>
      fetchSeries(transport, new URL(path, homeUrl).href, window).catch(rethrowError),
  };
}
