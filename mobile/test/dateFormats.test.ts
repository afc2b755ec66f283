/** Loads the polyfills for a phone that is set to `locale`. */
function loadCalendarModules(locale: string) {
  const regionCode = /-([A-Z]{2})$/.exec(locale)?.[1] ?? null;
  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ regionCode }] }));
  jest.requireActual('../src/services/native/intlPolyfills');
  return {
    ...jest.requireActual('@alcove/shared/calendar/formatting').createDateFormatter({ locale }),
    ...jest.requireActual('@alcove/shared/calendar/timeZones'),
  };
}

describe.each([
  ['en-US', 'Friday, January 8'],
  ['es-US', 'Friday, January 8'],
  ['fr-CA', 'Friday, January 8'],
  ['en-AU', 'Friday 8 January'],
  ['hi-IN', 'Friday, 8 January'],
  ['de-DE', 'Friday 8 January'],
  ['ar-EG', 'Friday 8 January'],
])('on a phone set to %s', (locale, expectedDate) => {
  let calendar;
  beforeAll(() => {
    calendar = loadCalendarModules(locale);
  });

  test(`a date reads "${expectedDate}"`, () => {
    expect(calendar.formatDate('2027-01-08', 'long')).toBe(expectedDate);
  });

  test('a zone offset resolves', () => {
    const instantMs = Date.parse('2027-01-08T12:00Z');
    expect(calendar.toLocalDateTime(instantMs, 'America/St_Johns').minutes).toBe(8 * 60 + 30);
  });
});
