import { buildCalendar } from '@alcove/dev/standIns/calendars/icsText';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expandEvents, expandFeed } from '../support/feeds';

const FETE = ['UID:fete', 'DTSTART:20270301', 'SUMMARY:Fête\\, with cake'];
const FEED = buildCalendar([FETE]);

function defineZone(name: string, ...observances: string[][]): string[] {
  const lines = observances.flatMap((lines) => ['BEGIN:STANDARD', ...lines, 'END:STANDARD']);
  return ['BEGIN:VTIMEZONE', `TZID:${name}`, ...lines, 'END:VTIMEZONE'];
}

function defineFixedZone(name: string, offset: string, ...lines: string[]): string[] {
  return defineZone(name, [
    'DTSTART:19700101T000000',
    `TZOFFSETFROM:${offset}`,
    `TZOFFSETTO:${offset}`,
    ...lines,
  ]);
}

/** Returns the instant of noon on 1 July in the zone that `parameter` names. */
async function getNoon(parameter: string, headerLines: string[] = []) {
  const feed = buildCalendar([[`DTSTART${parameter}:20270701T120000`]], headerLines);
  return (await expandFeed(feed)).starts[0]?.slice(-5);
}

for (const [name, content] of Object.entries({
  'CRLF line ends': FEED,
  'LF line ends': FEED.replaceAll('\r', ''),
  'CR line ends': FEED.replaceAll('\n', ''),
  'a byte-order mark': `\uFEFF${FEED}`,
  'blank lines': `\n${FEED.replaceAll('\n', '\n\n')}`,
  'lower-case names': FEED.replace(/^(BEGIN.*|END.*|\w+)/gm, (name) => name.toLowerCase()),
  'a fold inside a UTF-8 sequence': Buffer.from(
    Buffer.from(FEED).toString('latin1').replace('\xC3', '\xC3\r\n '),
    'latin1',
  ),
  'an unescaped line break': buildCalendar([['DESCRIPTION:Bring', 'a plate', ...FETE]]),
  'a description whose lines resemble components': buildCalendar([
    ['DESCRIPTION:Times', 'Begin: 9am', ...FETE],
  ]),
  'an alarm and a to-do': buildCalendar(
    [['BEGIN:VALARM', 'UID:alarm', 'SUMMARY:Alarm', 'END:VALARM', ...FETE]],
    ['BEGIN:VTODO', 'DTSTART:20270301', 'END:VTODO'],
  ),
})) {
  test(`a feed is read with ${name}`, async () => {
    assert.deepEqual((await expandFeed(content)).titles, ['Fête, with cake']);
  });
}

for (const [name, expected] of Object.entries({
  'Asia/Kolkata': '06:30',
  'US/Pacific': '19:00',
  'W. Europe Standard Time': '10:00',
  '"GMT Standard Time"': '11:00',
  'Eastern Daylight Time': '16:00',
  '/mozilla.org/20050126_1/America/Argentina/Buenos_Aires': '15:00',
  '"(UTC+01:00) Amsterdam, Berlin, Bern"': '10:00',
  '(GMT-08:00) Pacific Time (US & Canada)': '19:00',
  'UTC+05:45': '06:15',
  'Undefined Zone': '16:00',
})) {
  test(`TZID=${name} needs no VTIMEZONE`, async () => {
    assert.equal(await getNoon(`;TZID=${name}`), expected);
  });
}

test("a floating time is in the household's zone", async () => {
  assert.equal(await getNoon(''), '16:00');
});

test("a floating time is in the feed's X-WR-TIMEZONE if it has one", async () => {
  assert.equal(await getNoon('', ['X-WR-TIMEZONE:Asia/Tokyo']), '03:00');
});

test('an IANA name outranks its stale definition', async () => {
  const definition = defineFixedZone('Europe/Paris', '+0100');
  assert.equal(await getNoon(';TZID=Europe/Paris', definition), '10:00');
});

test("one feed's zone definition does not affect another feed", async () => {
  assert.equal(await getNoon(';TZID=Local', defineFixedZone('Local', '+0200')), '10:00');
  assert.equal(await getNoon(';TZID=Local', defineFixedZone('Local', '-0330')), '15:30');
  assert.equal(await getNoon(';TZID=Local'), '16:00');
});

test('a defined zone resolves skipped and repeated times as its IANA equivalent does', async () => {
  const definition = defineZone(
    'Custom',
    [
      'DTSTART:16010101T030000',
      'TZOFFSETFROM:+0200',
      'TZOFFSETTO:+0100',
      'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10',
    ],
    [
      'DTSTART:16010101T020000',
      'TZOFFSETFROM:+0100',
      'TZOFFSETTO:+0200',
      'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3',
    ],
  );
  const [defined, named] = await Promise.all(
    ['Custom', 'Europe/Paris'].map((name) => {
      const event = [
        `DTSTART;TZID=${name}:20270101T013000`,
        'RRULE:FREQ=DAILY;BYHOUR=1,2,3;COUNT=1000',
      ];
      return expandFeed(buildCalendar([event], definition));
    }),
  );
  assert.equal(defined.starts.length, 999);
  assert.deepEqual(defined.starts, named.starts);
});

test('identical events without a UID each count', async () => {
  const { events } = await expandFeed(buildCalendar([FETE.slice(1), FETE.slice(1)]));
  assert.equal(new Set(events.map(({ id }) => id)).size, 2);
});

for (const [name, lines] of Object.entries({
  'no start': ['SUMMARY:Sometime'],
  'an impossible date': ['DTSTART:20270230'],
  'an unknown rule part': ['DTSTART:20270301', 'RRULE:FREQ=DAILY;UNTL=20270305'],
  'a per-second rule': ['DTSTART:20270301T000000Z', 'RRULE:FREQ=SECONDLY'],
  'a per-second rule that never matches': [
    'DTSTART:19000101T000000Z',
    'RRULE:FREQ=SECONDLY;COUNT=2;BYMONTH=2;BYMONTHDAY=30',
  ],
  'a zone that changes every second': ['DTSTART;TZID=Endless:20270301T000000'],
})) {
  test(`an event with ${name} is skipped and counted`, async () => {
    const definition = defineFixedZone('Endless', '+0100', 'RRULE:FREQ=SECONDLY');
    const { events, skippedCount } = await expandFeed(buildCalendar([lines, FETE], definition));
    assert.deepEqual([events.length, skippedCount], [1, 1]);
  });
}

test('a rule for 30 February leaves only the start', async () => {
  const rule = 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30';
  assert.deepEqual((await expandEvents(['DTSTART:20270301', rule])).starts, ['03-01']);
});

test('a feed of many costly rules yields to timers and stops at its timeout', async () => {
  const feed = buildCalendar(
    Array(50_000).fill(['DTSTART:20270301T000000Z', 'RRULE:FREQ=SECONDLY']),
  );
  await assert.rejects(expandFeed(feed, AbortSignal.timeout(50)), { code: 'calendar_too_large' });
});

test('a feed that expands past the event limit is refused', async () => {
  const feed = buildCalendar(Array(10).fill(['DTSTART:20260101T000000Z', 'RRULE:FREQ=HOURLY']));
  await assert.rejects(expandFeed(feed), { code: 'calendar_too_large' });
});

test('a web page is not a calendar, even if it quotes one', async () => {
  const page = `<!doctype html><pre>\n${FEED}</pre>`;
  await assert.rejects(expandFeed(page), { code: 'calendar_not_icalendar' });
});

test('a truncated feed is refused', async () => {
  await assert.rejects(expandFeed(FEED.replace('END:VCALENDAR', '')), {
    code: 'calendar_incomplete',
  });
});
