import { MAX_CALENDAR_FEED_BYTES } from '@alcove/shared/contract/limits';
import { create } from 'axios';
import { setTimeout as sleep } from 'node:timers/promises';
import { globalHttpsAgent as publicOnlyAgent } from 'request-filtering-agent';
import { getDomain } from 'tldts';
import { CalendarError } from '../CalendarError';
import type { ClientContext } from './calendarClient';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const RETRY_DELAYS_MS = [250, 1000];
/** A longer `Retry-After` ends the sync instead of delaying it. */
const MAX_RETRY_DELAY_MS = 5000;

interface HttpRequest {
  url: string;
  method?: string;
  /** Names are in lower case. */
  headers?: Record<string, string>;
  body?: unknown;
  maxBytes?: number;
  followsRedirects?: boolean;
  /** Recognizes throttling that a provider reports with a status other than 429. */
  isThrottled?: (response: HttpResponse) => boolean;
}

export interface HttpResponse {
  status: number;
  headers: Record<string, string | undefined>;
  body: Buffer;
}

const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  responseType: 'arraybuffer',
  headers: { 'user-agent': 'Alcove', accept: '*/*' },
  validateStatus: null,
  // A proxy or an automatic redirect would bypass the check of each hop's address.
  proxy: false,
  maxRedirects: 0,
});

/** Credentials go only to hosts of one registrable domain, as iCloud's numbered hosts are. */
export function isSameSite(firstUrl: string, secondUrl: string): boolean {
  const getSite = (url: string) => {
    const { hostname, host } = new URL(url);
    return getDomain(hostname, { allowPrivateDomains: true }) ?? host;
  };
  return getSite(firstUrl) === getSite(secondUrl);
}

/** The libraries distinguish these failures only by message. */
function toCalendarError({ message, code }: NodeJS.ErrnoException): CalendarError {
  if (message.includes('is not allowed')) {
    return new CalendarError('calendar_address_blocked', 'host is not in CALENDAR_ALLOWED_HOSTS');
  }
  if (message.includes('maxContentLength')) return new CalendarError('calendar_too_large', message);
  return new CalendarError('calendar_unreachable', `request failed with ${code}`);
}

/** Unless the operator allows the host, the request uses HTTPS and reaches only public addresses. */
async function sendGuardedRequest(
  { config, signal }: ClientContext,
  request: HttpRequest,
): Promise<HttpResponse> {
  const url = URL.parse(request.url);
  if (!url || !/^https?:$/.test(url.protocol)) {
    throw new CalendarError('calendar_address_blocked', 'address is not an HTTP or HTTPS URL');
  }
  const isAllowed = config.CALENDAR_ALLOWED_HOSTS.some(
    (host) => host === url.host || host === url.hostname,
  );
  if (!isAllowed) url.protocol = 'https:';
  try {
    const { status, headers, data } = await httpClient.request<Buffer>({
      url: url.href,
      method: request.method,
      headers: request.headers,
      data: request.body,
      maxContentLength: request.maxBytes ?? MAX_CALENDAR_FEED_BYTES,
      httpsAgent: isAllowed ? undefined : publicOnlyAgent,
      signal,
    });
    return { status, headers: headers as HttpResponse['headers'], body: data };
  } catch (error) {
    throw toCalendarError(error as Error);
  }
}

async function followRedirects(context: ClientContext, request: HttpRequest) {
  let { url } = request;
  const headers = { ...request.headers };
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await sendGuardedRequest(context, { ...request, url, headers });
    const { location } = response.headers;
    const isRedirect = REDIRECT_STATUSES.includes(response.status) && location !== undefined;
    const target = isRedirect && URL.parse(location.replace(/^webcal:/, 'https:'), url);
    if (!target || request.followsRedirects === false) return response;
    if (!isSameSite(url, target.href)) delete headers.authorization;
    url = target.href;
  }
  throw new CalendarError('calendar_unreachable', `more than ${MAX_REDIRECT_COUNT} redirects`);
}

/** `Retry-After` holds seconds, possibly fractional, or a date. */
function getRetryAfterMs({ headers }: HttpResponse, nowMs: number): number | undefined {
  const text = headers['retry-after'] ?? '';
  const delayMs = Number.isNaN(Number(text)) ? Date.parse(text) - nowMs : Number(text) * 1000;
  return delayMs > 0 ? delayMs : undefined;
}

/** Throws for a network failure or lasting throttling. Any other response is the caller's to judge. */
export async function sendRequest(
  context: ClientContext,
  request: HttpRequest,
  [backoffMs, ...laterDelaysMs] = RETRY_DELAYS_MS,
): Promise<HttpResponse> {
  const response = await followRedirects(context, request);
  const retryAfterMs = getRetryAfterMs(response, context.clock.now());
  const { status } = response;
  const isThrottled =
    status === 429 || (status === 503 && retryAfterMs) || request.isThrottled?.(response);
  if (!isThrottled) return response;

  if (backoffMs === undefined || (retryAfterMs ?? 0) > MAX_RETRY_DELAY_MS) {
    throw new CalendarError('calendar_throttled', `throttled with status ${status}`, retryAfterMs);
  }
  await sleep(retryAfterMs ?? backoffMs);
  return sendRequest(context, request, laterDelaysMs);
}

export function assertSuccess({ status }: HttpResponse): void {
  const message = `request failed with status ${status}`;
  if (status === 401) throw new CalendarError('calendar_unauthorized', message);
  if (status >= 500) throw new CalendarError('calendar_unreachable', message);
  if (status >= 400) throw new CalendarError('calendar_unavailable', message);
}
