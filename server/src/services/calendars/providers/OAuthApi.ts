import type { z } from 'zod';
import { CalendarError } from '../CalendarError';
import type { OAuthCredentials } from '../credentials';
import { assertEventCount, type ExternalOccurrence, type ExternalSeries } from '../externalSeries';
import type { ClientContext } from './calendarClient';
import { assertSuccess, sendRequest, type HttpResponse } from './http';
import { parseJsonBody, refreshTokens } from './oauth';
import { getProviderUrls } from './providerUrls';

// Google reports both with status 403, and tells them apart in `error.errors[].reason`.
const THROTTLING_REASONS = /"((user)?rateLimit|dailyLimit|quota)Exceeded"/i;
const MISSING_SCOPE_REASON = /"insufficientPermissions"/;

interface Page<Item> {
  items: Item[];
  nextUrl?: string;
}

function isForbidden({ status, body }: HttpResponse, reason: RegExp): boolean {
  return status === 403 && reason.test(body.toString());
}

/** Reads Google's or Microsoft's JSON API, and refreshes the access token when it is refused. */
export class OAuthApi {
  readonly baseUrl: string;

  constructor(
    private readonly context: ClientContext,
    private credentials: OAuthCredentials,
    private readonly onRefresh: (credentials: OAuthCredentials) => unknown,
  ) {
    this.baseUrl = getProviderUrls(context)[credentials.provider].api;
  }

  /** Follows the pages to the end. An edit during paging can repeat an item, so ids are merged. */
  async fetchAllPages<Item extends { id: string }>(
    firstUrl: string,
    pageSchema: z.ZodType<Page<Item>>,
  ): Promise<Item[]> {
    const itemsById = new Map<string, Item>();
    let url: string | undefined = firstUrl;
    while (url) {
      if (!url.startsWith(`${this.baseUrl}/`)) {
        throw new CalendarError('calendar_incomplete', "next page is outside the provider's API");
      }
      const page: Page<Item> = parseJsonBody(await this.fetchPage(url), pageSchema);
      page.items.forEach((item) => itemsById.set(item.id, item));
      assertEventCount(itemsById.size);
      url = page.nextUrl;
    }
    return [...itemsById.values()];
  }

  private async fetchPage(url: string): Promise<HttpResponse> {
    let response = await this.sendAuthorizedRequest(url);
    if (response.status === 401) {
      this.credentials = await refreshTokens(this.context, this.credentials);
      await this.onRefresh(this.credentials);
      response = await this.sendAuthorizedRequest(url);
    }
    // The grant has just been accepted, so this is no revocation.
    if (response.status === 401) {
      throw new CalendarError('calendar_unavailable', 'a new access token was refused');
    }
    if (isForbidden(response, MISSING_SCOPE_REASON)) {
      throw new CalendarError('calendar_unauthorized', 'the grant lacks the calendar scope');
    }
    assertSuccess(response);
    return response;
  }

  private sendAuthorizedRequest(url: string): Promise<HttpResponse> {
    return sendRequest(this.context, {
      url,
      headers: { authorization: `Bearer ${this.credentials.accessToken}` },
      isThrottled: (response) => isForbidden(response, THROTTLING_REASONS),
    });
  }
}

/** Wraps an occurrence that the provider expanded. `readItem` returns undefined to hide it. */
export function toSingleSeries(
  item: { id: string },
  readItem: (item: unknown) => Omit<ExternalOccurrence, 'key'> | undefined,
): ExternalSeries {
  return {
    name: item.id,
    content: JSON.stringify(item),
    expand() {
      const occurrence = readItem(item);
      return { occurrences: occurrence ? [{ ...occurrence, key: '' }] : [], skippedCount: 0 };
    },
  };
}
