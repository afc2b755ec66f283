import type { DateRange } from '../../calendar/dates';
import { createTimedEventTime } from '../../calendar/eventTimes';
import { listOccurrences, type Occurrence } from '../../calendar/occurrences';
import { buildScopedDeletion, buildScopedUpdate, type EditScope } from '../../calendar/seriesEdits';
import {
  parseTimeOfDay,
  toInstantMs,
  toLocalDateTime,
  toTimeOfDay,
} from '../../calendar/timeZones';
import { parseChangeFields, type Change } from '../../contract/changes';
import {
  repeatSchema,
  type EventDetails,
  type EventTime,
  type Repeat,
} from '../../contract/events';
import type { Operation } from '../../contract/sync';
import { HouseholdCopy } from '../../sync/HouseholdCopy';
import type { RecordIndex } from '../../sync/RecordIndex';

export const NEW_YORK = 'America/New_York';

/** `start` is a wall-clock reading such as `2027-01-05 16:00`. */
export function createTime(start: string, durationMinutes = 60, timeZone = NEW_YORK): EventTime {
  const [date, timeOfDay] = start.split(' ');
  const startMs = toInstantMs({ date, minutes: parseTimeOfDay(timeOfDay) }, timeZone);
  return createTimedEventTime(startMs, startMs + durationMinutes * 60_000);
}

export function createRepeat(frequency: Repeat['frequency'], options?: Partial<Repeat>): Repeat {
  return repeatSchema.parse({ frequency, ...options });
}

export function buildEventCreation(time: EventTime, repeat: Repeat | null): Change {
  return {
    resource: 'event',
    id: 'swim',
    action: 'create',
    fields: { title: 'Swim', time, repeat },
  };
}

/** Reads `records` and builds edits of them, as a phone does. */
export function createCalendarView(records: RecordIndex, timeZone = NEW_YORK) {
  const listRange = (range: DateRange) => listOccurrences(records, range, timeZone);

  function describeOccurrence({ firstDate, time, event }: Occurrence): string {
    const { minutes } = toLocalDateTime(Date.parse(time.start), timeZone);
    return `${firstDate} ${time.allDay ? 'all-day' : toTimeOfDay(minutes)} ${event.title}`;
  }

  function getOccurrence(date: string): Occurrence {
    const [occurrence] = listRange({ firstDate: date, lastDate: date });
    if (!occurrence) throw new Error(`no occurrence on ${date}`);
    return occurrence;
  }

  function createTarget(date: string, scope: EditScope) {
    return { source: records, occurrence: getOccurrence(date), scope, timeZone };
  }

  return {
    getOccurrence,
    listRange,
    listDates: (firstDate: string, lastDate: string) =>
      listRange({ firstDate, lastDate }).map((occurrence) => occurrence.firstDate),
    describeRange: (firstDate: string, lastDate: string) =>
      listRange({ firstDate, lastDate }).map(describeOccurrence),
    buildUpdate: (date: string, scope: EditScope, fields: Partial<EventDetails>) =>
      buildScopedUpdate(createTarget(date, scope), fields),
    buildDeletion: (date: string, scope: EditScope) =>
      buildScopedDeletion(createTarget(date, scope)),
  };
}

/** An offline phone's calendar that holds one event, titled Swim. */
export function createCalendar(time: EventTime, repeat: Repeat | null, timeZone = NEW_YORK) {
  const copy = new HouseholdCopy('phone');
  const view = createCalendarView(copy, timeZone);
  const operations: Operation[] = [];

  function applyChanges(changes: Change[]) {
    operations.push({ key: '', editedAtMs: 0, changes: changes.map(parseChangeFields) });
    copy.setPendingOperations(operations);
  }

  applyChanges([buildEventCreation(time, repeat)]);
  return {
    ...view,
    copy,
    applyChanges,
    updateEvent: (...args: Parameters<typeof view.buildUpdate>) =>
      applyChanges(view.buildUpdate(...args)),
    deleteEvent: (date: string, scope: EditScope) => applyChanges(view.buildDeletion(date, scope)),
  };
}
