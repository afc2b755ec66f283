// Connects each case's file as a calendar link and prints what a phone would show.
import { UNTITLED_EVENT_TITLE } from '@alcove/server/services/calendars/externalEvents';
import { addDays } from '@alcove/shared/calendar/dates';
import { listOccurrences } from '@alcove/shared/calendar/occurrences';
import { toInstantMs } from '@alcove/shared/calendar/timeZones';
import {
  CALENDAR_REQUEST_TIMEOUT_MS,
  connectCalendarEndpoint,
} from '@alcove/shared/contract/calendarConnections';
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { z } from 'zod';
import { createOwner } from '../server/accounts';
import { startTemporaryServer } from '../server/temporaryServer';
import { startCalendarProviders } from '../standIns/calendars/calendarProviders';

const caseSchema = z.object({
  id: z.string(),
  file: z.string(),
  zone: z.string(),
  from: z.iso.date(),
  to: z.iso.date(),
});

const [casesPath] = z.tuple([z.string()], 'usage: CASES_FILE').parse(process.argv.slice(2));
const lines = (await readFile(casesPath, 'utf8')).split('\n').filter((line) => line.trim());
const providers = await startCalendarProviders();
const server = await startTemporaryServer(providers.serverOptions);

async function listShownOccurrences({ file, zone, from, to }: z.infer<typeof caseSchema>) {
  server.clock.setTime(toInstantMs({ date: from, minutes: 0 }, zone));
  const owner = await createOwner(server, { timeZone: zone });
  const url = providers.publishFeed('case.ics', await readFile(resolve(dirname(casesPath), file)));
  await owner.api.call(connectCalendarEndpoint, {
    body: { account: { provider: 'link', url } },
    timeoutMs: CALENDAR_REQUEST_TIMEOUT_MS,
  });

  const events = [...(await owner.pullRecords()).list('event')];
  const source = { listCandidateEvents: () => events, has: () => false };
  const range = { firstDate: from, lastDate: addDays(to, -1) };
  // The output has the file's own title, and an exclusive end.
  return listOccurrences(source, range, zone).map(({ event: { title }, time }) => ({
    title: title === UNTITLED_EVENT_TITLE ? '' : title,
    start: time.start,
    end: time.allDay ? addDays(time.end, 1) : time.end,
    allDay: time.allDay,
  }));
}

try {
  for (const line of lines) {
    const probeCase = caseSchema.parse(JSON.parse(line));
    const result = await listShownOccurrences(probeCase).then(
      (occurrences) => ({ occurrences }),
      ({ message }: Error) => ({ message }),
    );
    console.log(JSON.stringify({ id: probeCase.id, ...result }));
  }
} finally {
  await server.close();
  await providers.close();
}
