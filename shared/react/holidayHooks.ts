import { skipToken, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { DAY_MS, HOUR_MS, isDateInRange, type DateRange } from '../calendar/dates';
import { listHolidaysEndpoint, type Holiday } from '../contract/holidays';
import type { KeyValueStorage } from '../sync/storage';
import { useHousehold, useSyncClient } from './syncHooks';

const STORAGE_KEY_PREFIX = 'holidays/v1';
const MAX_AGE_MS = 30 * DAY_MS;

interface StoredHolidays {
  fetchedAtMs: number;
  holidays: Holiday[];
}

/** Prefers the stored year while it is fresh, and falls back to it when the request fails. */
async function loadHolidays(
  api: ApiClient,
  storage: KeyValueStorage,
  query: { country: string; year: number },
): Promise<Holiday[]> {
  const key = `${STORAGE_KEY_PREFIX}/${query.country}/${query.year}`;
  const stored = JSON.parse((await storage.getItem(key)) ?? 'null') as StoredHolidays | null;
  if (stored && Date.now() - stored.fetchedAtMs < MAX_AGE_MS) return stored.holidays;
  try {
    const holidays = await api.call(listHolidaysEndpoint, { query });
    await storage.setItem(key, JSON.stringify({ fetchedAtMs: Date.now(), holidays }));
    return holidays;
  } catch (error) {
    if (!stored) throw error;
    return stored.holidays;
  }
}

function useHolidaysOfYear(year: number, storage: KeyValueStorage): Holiday[] {
  const { api } = useSyncClient();
  const { country } = useHousehold();
  const { data = [] } = useQuery({
    queryKey: ['holidays', country, year],
    queryFn: country ? () => loadHolidays(api, storage, { country, year }) : skipToken,
    networkMode: 'always',
    staleTime: HOUR_MS,
    // A wall never remounts its week, so only an interval retries a failed request.
    refetchInterval: HOUR_MS,
  });
  return data;
}

/** Returns the household's public holidays in `week`. The next year is stored for offline use too. */
export function useHolidays(week: DateRange, storage: KeyValueStorage): Holiday[] {
  const year = Number(week.firstDate.slice(0, 4));
  const holidays = [...useHolidaysOfYear(year, storage), ...useHolidaysOfYear(year + 1, storage)];
  return holidays.filter(({ date }) => isDateInRange(date, week));
}
