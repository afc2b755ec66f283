import '../src/services/native/intlPolyfills';
import { createDateFormatter } from '@alcove/shared/calendar/formatting';
import { toLocalDateTime, toTimeOfDay } from '@alcove/shared/calendar/timeZones';
import { timeZoneSchema } from '@alcove/shared/contract/primitives';
import { i18n } from '../src/locales/i18n';
import { listTimeZoneOptions } from '../src/screens/household/regions';

test("the polyfill replaces the engine's DateTimeFormat", () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

test.each([
  ['UTC', '2027-01-08T12:00Z', '12:00'],
  ['Europe/London', '2027-01-08T12:00Z', '12:00'],
  ['Europe/London', '2027-07-08T12:00Z', '13:00'],
  ['Asia/Kolkata', '2027-01-08T12:00Z', '17:30'],
  ['Asia/Calcutta', '2027-01-08T12:00Z', '17:30'],
  ['Asia/Kathmandu', '2027-01-08T12:00Z', '17:45'],
  ['America/St_Johns', '2027-01-08T12:00Z', '08:30'],
  ['America/New_York', '2027-03-14T06:59Z', '01:59'],
  ['America/New_York', '2027-03-14T07:00Z', '03:00'],
  ['America/New_York', '2060-07-01T12:00Z', '08:00'],
  ['Australia/Lord_Howe', '2027-07-08T12:00Z', '22:30'],
])('in %s, %s is %s', (timeZone, instant, expected) => {
  expect(toTimeOfDay(toLocalDateTime(Date.parse(instant), timeZone).minutes)).toBe(expected);
});

test('every time zone in the picker is known', () => {
  const timeZones = listTimeZoneOptions().map(({ value }) => value);
  expect(timeZones).toContain('Europe/Oslo');
  expect(timeZones.filter((timeZone) => !timeZoneSchema.safeParse(timeZone).success)).toEqual([]);
});

test.each([
  ['en-US', false, /^3:05\sPM$/],
  ['en-US', true, /^15:05$/],
  ['de-DE', true, /^15:05$/],
])('formats a time for %s with uses24HourClock %s', (locale, uses24HourClock, expected) => {
  expect(createDateFormatter({ locale, uses24HourClock }).formatTime(905)).toMatch(expected);
});

test('plural forms resolve', () => {
  expect(i18n.t('sync.offline', { count: 1 })).toBe('Offline, 1 change waiting');
  expect(i18n.t('sync.offline', { count: 2 })).toBe('Offline, 2 changes waiting');
});
