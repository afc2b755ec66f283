import {
  addDays,
  getWeekRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '@alcove/shared/calendar/dates';
import { listOccurrences, type Occurrence } from '@alcove/shared/calendar/occurrences';
import { buildChoreChart } from '@alcove/shared/chores/choreChart';
import { getChoreCheckId } from '@alcove/shared/contract/chores';
import { RecordIndex } from '@alcove/shared/sync/RecordIndex';
import type { RecordSnapshot } from '@alcove/shared/contract/sync';
import { EVENT_FIRST_DATE_SQL, EVENT_LAST_DATE_SQL } from '../../models/records';
import type { Database, Transaction } from '../database/database';
import { readRecords } from '../records/readRecords';
import { selectRecordRows } from '../records/recordQueries';
import type { ReplyContext } from './context';
import { buildLikePattern } from './matching';

interface HouseholdScope {
  database: Database | Transaction;
  householdId: string;
  timeZone: string;
}

/** Stored times may have any offset, so their dates can differ from the household's. */
const TIME_ZONE_MARGIN_DAYS = 2;

/** Reads the occurrences in `range` through the date index. With `keywords`, only likely matches. */
export async function readOccurrences(
  { database, householdId, timeZone }: HouseholdScope,
  range: DateRange,
  keywords: readonly string[] = [],
): Promise<Occurrence[]> {
  const { rows } = await database.$client.query<RecordSnapshot>({
    name: 'select_events_in_range',
    text: `select resource, id, data from records
      where household_id = $1 and resource = 'event'
        and ${EVENT_LAST_DATE_SQL} >= $2 and ${EVENT_FIRST_DATE_SQL} <= $3
        and data ->> 'title' ilike any($4)`,
    values: [
      householdId,
      addDays(range.firstDate, -TIME_ZONE_MARGIN_DAYS),
      addDays(range.lastDate, TIME_ZONE_MARGIN_DAYS),
      keywords.length > 0 ? keywords.map(buildLikePattern) : ['%'],
    ],
  });
  const occurrences = listOccurrences(new RecordIndex(rows), range, timeZone);

  // The records that skip or move an occurrence are found by id, since they may lie outside `range`.
  const identities = occurrences.flatMap(({ id, series }) =>
    series
      ? ([
          { resource: 'event', id },
          { resource: 'skippedOccurrence', id },
        ] as const)
      : [],
  );
  if (identities.length === 0) return occurrences;
  const exceptions = new RecordIndex(await selectRecordRows(database, householdId, identities));
  return occurrences.filter(
    ({ id, event }) =>
      !exceptions.has('skippedOccurrence', id) && !(event.repeat && exceptions.has('event', id)),
  );
}

/** Reads the unchecked items of one list, or of all lists. */
export async function readOpenItems({ database, householdId }: HouseholdScope, listId?: string) {
  const { rows } = await database.$client.query<RecordSnapshot>({
    name: 'select_open_items',
    text: `select resource, id, data from records
      where household_id = $1 and resource = 'listItem' and data @> $2`,
    values: [householdId, { listId, done: false }],
  });
  return new RecordIndex(rows).list('listItem');
}

/** Reads the chore chart of the week that contains `date`, without the checks of other weeks. */
export async function readChoreChart(
  { database, householdId, records }: ReplyContext,
  date: LocalDate,
) {
  const chores = (await readRecords(database, householdId, ['chore'])).list('chore');
  const identities = listDates(getWeekRange(date)).flatMap((weekDate) =>
    chores.map(
      ({ id }) => ({ resource: 'choreCheck', id: getChoreCheckId(id, weekDate) }) as const,
    ),
  );
  const checks = new RecordIndex(await selectRecordRows(database, householdId, identities)).list(
    'choreCheck',
  );
  return buildChoreChart({ members: records.list('member'), chores, checks }, date);
}
