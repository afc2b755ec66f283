/** Builds an iCalendar document. Each event is the lines between BEGIN:VEVENT and END:VEVENT. */
export function buildCalendar(events: readonly string[][], headerLines: string[] = []): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Alcove//Development//EN',
    ...headerLines,
    ...events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}

/** Converts an ISO 8601 date or date-time to iCalendar's form. */
export function toIcsTime(isoText: string): string {
  return isoText.replace(/[-:]|\.\d+/g, '');
}
