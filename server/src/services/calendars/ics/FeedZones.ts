import { resolveLocalMs } from '@alcove/shared/calendar/timeZones';
import { findIana } from 'windows-iana';
import type { SyncWindow } from '../externalSeries';
import type { Zone } from './expandRule';
import { findValue, unescapeText } from './properties';
import { StepBudget } from './StepBudget';
import { parseOffsetMs, parseZoneDefinition } from './zoneDefinition';

const MAX_STEP_COUNT = 500_000;
const STEPS_PER_LOOKUP = 1000;
const IANA_NAME_PATTERN =
  /\b(?:Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)(?:\/[\w-]+){1,2}$/;
const IANA_NAMES_BY_CITY = new Map(
  Intl.supportedValuesOf('timeZone').map((name) => [
    name.split('/').at(-1)?.replaceAll('_', ' '),
    name,
  ]),
);

export const UTC_ZONE: Zone = (wallMs) => wallMs;

function findIanaZone(name: string | undefined): Zone | undefined {
  if (!name) return undefined;
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    return (wallMs) => resolveLocalMs(wallMs, timeZone);
  } catch {
    return undefined;
  }
}

/** Reads a Windows name or an IANA name, which may be prefixed: `/mozilla.org/1/Europe/Paris`. */
function findStandardZone(name: string): Zone | undefined {
  const ianaName = IANA_NAME_PATTERN.exec(name)?.[0] ?? name;
  return findIanaZone(name.includes('/') ? ianaName : findIana(name, '001')[0]);
}

/** Reads a label such as `(UTC+01:00) Amsterdam, Berlin` or `Pacific Time (US & Canada)`. */
function findLabelledZone(label: string): Zone | undefined {
  const cityZoneNames = label.split(/[(),/]/).map((city) => IANA_NAMES_BY_CITY.get(city.trim()));
  const region = /\b(\w+) (?:Daylight )?Time\b/.exec(label)?.[1];
  const zone =
    findIanaZone(cityZoneNames.find(Boolean)) ?? findStandardZone(`${region} Standard Time`);
  const offset = /(?:^|UTC|GMT) ?([+-]\d[\d:]*)/.exec(label)?.[1];
  if (zone || !offset) return zone;
  const offsetMs = parseOffsetMs(offset);
  return (wallMs) => wallMs - offsetMs;
}

/** The zones of one feed. Nothing is registered globally, so no feed can affect another. */
export class FeedZones {
  private readonly zonesByName = new Map<string, Zone | undefined>();
  private readonly definitionsByName: Map<string, string>;
  private readonly lookupBudget = new StepBudget(MAX_STEP_COUNT);
  private readonly definitionBudget = new StepBudget(MAX_STEP_COUNT);

  constructor(
    definitions: readonly string[],
    private readonly defaultZoneName: string | undefined,
    private readonly window: SyncWindow,
  ) {
    this.definitionsByName = new Map(
      definitions.map((text) => [unescapeText(findValue(text, /\nTZID:([^\n]*)/i) ?? ''), text]),
    );
  }

  /** The zone of floating times: the feed's X-WR-TIMEZONE, or else the household's. */
  getDefaultZone(): Zone {
    return this.findZone(this.defaultZoneName) ?? this.householdZone;
  }

  findZone(name: string | undefined): Zone | undefined {
    if (!name) return undefined;
    if (!this.zonesByName.has(name)) this.zonesByName.set(name, this.resolveZone(name));
    return this.zonesByName.get(name);
  }

  private readonly householdZone: Zone = (wallMs) => resolveLocalMs(wallMs, this.window.timeZone);

  /** A standard name outranks its definition, which exporters truncate and let go stale. */
  private resolveZone(name: string): Zone | undefined {
    this.lookupBudget.spendSteps(STEPS_PER_LOOKUP + name.length);
    return (
      findStandardZone(name) ??
      this.findDefinedZone(name) ??
      findIanaZone(name) ??
      findLabelledZone(name)
    );
  }

  private findDefinedZone(name: string): Zone | undefined {
    const definition = this.definitionsByName.get(name) ?? '';
    try {
      return parseZoneDefinition(definition, this.window.endMs, this.definitionBudget);
    } catch (error) {
      // A broken definition is parsed once, and then fails each event that uses it.
      return () => {
        throw error;
      };
    }
  }
}
