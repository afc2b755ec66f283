import { parseTimeOfDay, toInstantMs } from '@alcove/shared/calendar/timeZones';
import { clearMessagesEndpoint } from '@alcove/shared/contract/assistant';
import { listResource } from '@alcove/shared/contract/lists';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { createOwner, createPairedDevice } from '../server/accounts';
import { createAssistantClient } from '../server/assistantClient';
import { startTemporaryServer } from '../server/temporaryServer';
import { summarizeReply } from './summarizeReply';

const contextSchema = z.object({
  /** `YYYY-MM-DDTHH:mm` in `timeZone`. */
  now: z.string(),
  timeZone: z.string(),
  locale: z.string(),
  speaker: z.string(),
  members: z.array(z.string()),
  lists: z.array(listResource.fields),
  categories: z.array(z.string()),
});
const caseSchema = z.object({ id: z.unknown(), text: z.string() });

const [contextPath, casesPath] = process.argv.slice(2);
if (!contextPath || !casesPath) throw new Error('usage: probe:assistant CONTEXT_JSON CASES_JSONL');
const context = contextSchema.parse(JSON.parse(await readFile(contextPath, 'utf8')));
const caseLines = (await readFile(casesPath, 'utf8')).split('\n').filter((line) => line.trim());

const { now, timeZone, speaker } = context;
const nowMs = toInstantMs(
  { date: now.slice(0, 10), minutes: parseTimeOfDay(now.slice(11)) },
  timeZone,
);
const server = await startTemporaryServer();
try {
  server.clock.setTime(nowMs);
  const owner = await createOwner(server, { displayName: speaker, timeZone });
  const { id: deviceId } = await createPairedDevice(server, owner, 'frame');
  await Promise.all([
    ...context.members
      .filter((name) => name !== speaker)
      .map((displayName) => owner.createRecord('member', { displayName })),
    ...context.lists.map((list) => owner.createRecord('list', list)),
    ...context.categories.map((name) => owner.createRecord('category', { name, color: '#808080' })),
  ]);

  const assistant = createAssistantClient(owner, deviceId, context.locale);
  for (const { id, text } of caseLines.map((line) => caseSchema.parse(JSON.parse(line)))) {
    await owner.api.call(clearMessagesEndpoint, { query: { deviceId } });
    server.clock.setTime(nowMs);
    const result = await assistant.sendMessage(text).then(
      ({ reply }) => summarizeReply(reply, timeZone),
      (error: Error) => ({ kind: 'error', message: error.message }),
    );
    console.log(JSON.stringify({ id, ...result }));
  }
} finally {
  await server.close();
}
