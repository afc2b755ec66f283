import ICAL from 'ical.js';
import type { StepBudget } from './StepBudget';

const DATE_TIME_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:T([01]\d|2[0-4])([0-5]\d)([0-5]\d|60)?)?(Z)?$/i;
// Exchange leaves colons in TZID unquoted, so a date's value starts after the last colon.
const DATE_LINE_PATTERN = /^(DTSTART|DTEND|EXDATE|RDATE|RECURRENCE-ID)(;.{0,300})?:([^:]*)$/i;
const LINE_PATTERN = /^([\w-]+)(;(?:"[^"]*"|[^:"]){0,1000})?:(.*)$/s;
const COMPONENT_PATTERN = /^(V\w+|X-[\w-]+|PARTICIPANT)$/i;
const STEPS_PER_VALUE = 5;
/** More than is stored of any title or location. */
const MAX_TEXT_LENGTH = 1000;

export interface Property {
  value: string;
  /** Unparsed, as in `;TZID=Europe/Paris;RANGE=THISANDFUTURE`. */
  parameters: string;
}

/** A wall-clock reading, as the instant at which a UTC clock would show it. */
export interface WallTime {
  wallMs: number;
  isDate: boolean;
  isUtc: boolean;
}

/**
 * The properties of one unfolded component, without those of its subcomponents. Unlike
 * `ICAL.parse`, it ignores malformed lines, such as those of a description that was not escaped.
 */
export class Properties {
  private readonly propertiesByName = new Map<string, Property[]>();

  constructor(
    component: string,
    private readonly budget: StepBudget,
  ) {
    let depth = 0;
    for (const line of budget.splitText(component, '\n', 1)) {
      const [, rawName = '', parameters = '', rawValue = ''] =
        DATE_LINE_PATTERN.exec(line) ?? LINE_PATTERN.exec(line) ?? [];
      const [name, value] = [rawName.toUpperCase(), rawValue.trim()];
      const isBoundary = (name === 'BEGIN' || name === 'END') && COMPONENT_PATTERN.test(value);
      if (isBoundary) depth += name === 'BEGIN' ? 1 : -1;
      else if (depth === 0 && value) this.add(name, { value, parameters });
    }
  }

  list(name: string): Property[] {
    const properties = this.propertiesByName.get(name) ?? [];
    this.budget.spendSteps(properties.length * STEPS_PER_VALUE);
    return properties;
  }

  /** Lists each item of the comma-separated values as a property of its own. */
  listItems(name: string): Property[] {
    return this.list(name).flatMap(({ value, parameters }) => {
      const items = this.budget.splitText(value, ',', STEPS_PER_VALUE);
      return items.filter(Boolean).map((item) => ({ value: item, parameters }));
    });
  }

  get(name: string): Property | undefined {
    return this.list(name)[0];
  }

  getText(name: string): string | undefined {
    const property = this.get(name);
    return property && unescapeText(property.value);
  }

  private add(name: string, property: Property): void {
    const properties = this.propertiesByName.get(name) ?? [];
    properties.push(property);
    this.propertiesByName.set(name, properties);
  }
}

export function unescapeText(value: string): string {
  return String(
    ICAL.Property.fromString(`SUMMARY:${value.slice(0, MAX_TEXT_LENGTH)}`).getFirstValue(),
  );
}

/** Returns the unparsed value of the first line that `linePattern` matches. */
export function findValue(text: string, linePattern: RegExp): string | undefined {
  return linePattern.exec(text)?.[1]?.trim();
}

/** Returns the text between `BEGIN:name` and `END:name` of the first `maxCount` components. */
export function splitComponents(text: string, name: string, maxCount: number): string[] {
  const endPattern = new RegExp(`\nEND:${name}`, 'i');
  return text
    .split(new RegExp(`(?:^|\n)BEGIN:${name}`, 'i'), maxCount + 1)
    .slice(1)
    .map((component) => component.slice(0, endPattern.exec(component)?.index));
}

/** The form of `text` decides whether it is a date: feeds omit and misstate `VALUE=DATE`. */
export function parseWallTime(text: string): WallTime {
  const [, year, month, day, hour, minute, second, utcMark] =
    DATE_TIME_PATTERN.exec(text.trim()) ?? [];
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  if (date.getUTCMonth() !== Number(month) - 1) throw new RangeError(`${text} is not a date`);
  return {
    wallMs: date.setUTCHours(Number(hour ?? 0), Number(minute ?? 0), Number(second ?? 0)),
    isDate: hour === undefined,
    isUtc: utcMark !== undefined,
  };
}
