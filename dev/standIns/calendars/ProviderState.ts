import type { RequestHandler } from 'express';

export const PROVIDER_MODES = ['Working', 'Revoked', 'Throttled', 'Outage'] as const;
export type ProviderMode = (typeof PROVIDER_MODES)[number];

/** Small, so that every list has several pages. */
const PAGE_SIZE = 2;

export interface ProviderEvent {
  id: string;
  title: string;
  /** ISO 8601 instants in UTC, or dates with an exclusive end. */
  start: string;
  end: string;
  location?: string;
  isCancelled?: boolean;
}

export interface ProviderCalendar {
  id: string;
  name: string;
  events: ProviderEvent[];
}

export function isAllDay({ start }: ProviderEvent): boolean {
  return !start.includes('T');
}

/** The one account that a stand-in provider serves, and how the provider currently behaves. */
export class ProviderState {
  mode: ProviderMode = 'Working';
  retryAfterSeconds = 0.2;
  requestCount = 0;
  /** Runs before each request, so that a test can change the mode in the middle of a sync. */
  onRequest?: (url: string) => unknown;
  readonly accessTokens = new Set<string>();
  readonly refreshTokens = new Set<string>();

  constructor(
    readonly email: string,
    /** The first is the primary calendar. */
    public calendars: ProviderCalendar[],
  ) {}

  /** Tokens stay revoked when the mode changes back. */
  setMode(mode: ProviderMode): void {
    this.mode = mode;
    if (mode !== 'Revoked') return;
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  /** Returns the events that overlap the range, or undefined for an unknown calendar. */
  findEvents(calendarId: unknown, start: unknown, end: unknown): ProviderEvent[] | undefined {
    return this.calendars
      .find(({ id }) => id === calendarId)
      ?.events.filter(
        (event) =>
          Date.parse(event.end) > Date.parse(String(start)) &&
          Date.parse(event.start) < Date.parse(String(end)),
      );
  }

  readonly applyOutage: RequestHandler = async (request, response, next) => {
    this.requestCount += 1;
    await this.onRequest?.(request.url);
    if (this.mode === 'Outage') response.status(503).send('<h1>Service Unavailable</h1>');
    else next();
  };

  readonly applyThrottling: RequestHandler = (_request, response, next) => {
    if (this.mode !== 'Throttled') return next();
    response.set('Retry-After', String(this.retryAfterSeconds)).sendStatus(429);
  };
}

export function getPage<Item>(items: Item[], requestedOffset: unknown) {
  const offset = Number(requestedOffset ?? 0);
  const endOffset = offset + PAGE_SIZE;
  const nextOffset = endOffset < items.length ? String(endOffset) : undefined;
  return { items: items.slice(offset, endOffset), nextOffset };
}
