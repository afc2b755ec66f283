import type { Services } from '../../services';
import type { ExternalSeries, SyncWindow } from '../externalSeries';

export interface ClientContext extends Pick<Services, 'config' | 'clock' | 'calendarProviderUrls'> {
  /** Aborts when the sync times out. */
  signal: AbortSignal;
}

export interface RemoteAccount {
  /** Equal for every sign-in to the same account at one provider. */
  identity: string;
  name: string;
  calendars: { remoteId: string; name: string }[];
}

/** Read access to one account. A method returns a complete result or throws a `CalendarError`. */
export interface CalendarClient {
  fetchAccount(): Promise<RemoteAccount>;
  fetchSeries(remoteId: string, window: SyncWindow): Promise<ExternalSeries[]>;
}
