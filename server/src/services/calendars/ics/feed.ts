import { MAX_EVENTS_PER_HOUSEHOLD } from '@alcove/shared/contract/limits';
import { CalendarError } from '../CalendarError';
import {
  assertEventCount,
  createDigest,
  type ExternalSeries,
  type SyncWindow,
} from '../externalSeries';
import { expandSeries } from './expandSeries';
import { FeedZones } from './FeedZones';
import { findValue, splitComponents, unescapeText } from './properties';

const [TAB, LF, CR, SPACE] = [0x09, 0x0a, 0x0d, 0x20];
const MAX_ZONE_COUNT = 1000;
const UID_PATTERN = /\nUID[:;]([^\n]*)/i;
const START_PATTERN = /\nDTSTART([^\n]*)/i;
const SUMMARY_PATTERN = /\nSUMMARY([^\n]*)/i;
/** Generators fill these with the current time or a random value on every download. */
const VOLATILE_LINES_PATTERN = /\n(?:DTSTAMP|UID)[:;][^\n]*/gi;

export interface Feed {
  name: string | undefined;
  /** Only splits the text. A series is parsed when it is expanded. */
  listSeries(window: SyncWindow): ExternalSeries[];
}

/**
 * Joins folded lines and reduces each run of line ends to one LF. It works on bytes because a fold
 * may split a UTF-8 sequence (RFC 5545, 3.1), and `replace` takes seconds on millions of lines.
 */
function unfoldLines(bytes: Buffer): string {
  const unfolded = new Uint8Array(bytes.length);
  let length = 0;
  let isLineStart = false;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index] ?? LF;
    if (byte === CR || byte === LF) {
      isLineStart = true;
      continue;
    }
    const isFold = isLineStart && (byte === SPACE || byte === TAB);
    if (isLineStart && !isFold) unfolded[length++] = LF;
    if (!isFold) unfolded[length++] = byte;
    isLineStart = false;
  }
  return new TextDecoder().decode(unfolded.subarray(0, length)).trim();
}

function assertCompleteCalendar(text: string): void {
  if (text.startsWith('<') || !/^BEGIN:VCALENDAR/im.test(text)) {
    throw new CalendarError('calendar_not_icalendar', 'response is not UTF-8 iCalendar text');
  }
  if (!/\nEND:VCALENDAR/i.test(text.slice(Math.max(0, text.lastIndexOf('\nBEGIN:'))))) {
    throw new CalendarError('calendar_incomplete', 'response ends before END:VCALENDAR');
  }
}

/** An event without a UID is a group of its own. */
function groupByUid(components: readonly string[]): string[][] {
  const groups = new Map<string | number, string[]>();
  components.forEach((component, index) => {
    const uid = findValue(component, UID_PATTERN) || index;
    const group = groups.get(uid) ?? [];
    group.push(component.replace(VOLATILE_LINES_PATTERN, ''));
    groups.set(uid, group);
  });
  return [...groups.values()];
}

/** Names a series by its start and title, which stay the same even in feeds whose UIDs do not. */
function getSeriesName(components: readonly string[]): string {
  const master = components.find((text) => !/\nRECURRENCE-ID/i.test(text)) ?? components[0] ?? '';
  return `${findValue(master, START_PATTERN)}${findValue(master, SUMMARY_PATTERN)}`;
}

/** Throws a `CalendarError` unless `bytes` hold a whole iCalendar document. */
export function readFeed(bytes: Buffer): Feed {
  const text = unfoldLines(bytes);
  assertCompleteCalendar(text);
  const components = splitComponents(text, 'VEVENT', MAX_EVENTS_PER_HOUSEHOLD + 1);
  assertEventCount(components.length);
  const definitions = splitComponents(text, 'VTIMEZONE', MAX_ZONE_COUNT);
  const defaultZoneName = findValue(text, /\nX-WR-TIMEZONE[^:\n]*:([^\n]*)/i);
  const zonesDigest = createDigest([defaultZoneName, ...definitions].join());
  const name = findValue(text, /\nX-WR-CALNAME[^:\n]*:([^\n]*)/i);

  return {
    name: name && unescapeText(name),
    listSeries(window) {
      const zones = new FeedZones(definitions, defaultZoneName, window);
      return groupByUid(components).map((group) => ({
        name: getSeriesName(group),
        content: zonesDigest + group.join('\n'),
        expand: () => expandSeries(group, zones, window),
      }));
    },
  };
}
