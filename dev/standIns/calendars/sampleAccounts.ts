import { addDays, getWeekRange, HOUR_MS } from '@alcove/shared/calendar/dates';
import { parseTimeOfDay, toInstantMs, toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import { buildCalendar, toIcsTime } from './icsText';
import { ProviderState, type ProviderEvent } from './ProviderState';

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

/** Day 0 is the Monday of the current week. */
function getDate(dayIndex: number): string {
  return addDays(getWeekRange(toLocalDateTime(Date.now(), timeZone).date).firstDate, dayIndex);
}

function createEvent(title: string, dayIndex: number, timeOfDay?: string): ProviderEvent {
  const id = title.replace(/\W/g, '').toLowerCase();
  const date = getDate(dayIndex);
  if (!timeOfDay) return { id, title, start: date, end: addDays(date, 1) };
  const startMs = toInstantMs({ date, minutes: parseTimeOfDay(timeOfDay) }, timeZone);
  const end = new Date(startMs + HOUR_MS).toISOString();
  return { id, title, start: new Date(startMs).toISOString(), end };
}

export function createSampleProviders() {
  return {
    google: new ProviderState('alex@gmail.example', [
      {
        id: 'alex@gmail.example',
        name: 'Personal',
        events: [createEvent('Haircut', 2, '12:00'), createEvent('Book club', 10, '19:30')],
      },
      { id: 'running#club', name: 'Running club', events: [createEvent('Park run', 5, '08:00')] },
      { id: 'birthdays', name: 'Birthdays', events: [createEvent('Nana’s birthday', 8)] },
    ]),
    outlook: new ProviderState('alex@outlook.example', [
      { id: 'AAMk=', name: 'Calendar', events: [createEvent('Team lunch', 3, '12:30')] },
      { id: 'AAMl=', name: 'Travel', events: [createEvent('Conference', 9)] },
    ]),
    apple: new ProviderState('alex@icloud.example', [
      { id: 'home', name: 'Home', events: [createEvent('Boiler service', 4, '09:00')] },
      { id: 'garden', name: 'Garden', events: [createEvent('Plant swap', 6, '14:00')] },
    ]),
    link: new ProviderState('office@school.example', []),
  };
}

export function buildSchoolFeed(): string {
  const [friday, monday] = [4, 14].map((dayIndex) => toIcsTime(getDate(dayIndex)));
  const events = [
    [
      'UID:assembly',
      'SUMMARY:School assembly',
      `DTSTART:${friday}T083000`,
      'DURATION:PT45M',
      'RRULE:FREQ=WEEKLY;INTERVAL=2',
    ],
    ['UID:training', 'SUMMARY:No school', `DTSTART;VALUE=DATE:${monday}`],
  ];
  return buildCalendar(events, ['X-WR-CALNAME:Maple Street School']);
}
