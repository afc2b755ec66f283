import { summarizeReply } from '@alcove/dev/probes/summarizeReply';
import { createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { createAssistantClient } from '@alcove/dev/server/assistantClient';
import type { DevServer } from '@alcove/dev/server/devServer';

const TIME_ZONE = 'America/New_York';
/** A Tuesday, 10:00. Clocks go back on 4 November. */
const NOW = '2029-10-23T10:00:00-04:00';

const RECORDS = [
  ['member', 'maya', { displayName: 'Maya' }],
  ['member', 'jose', { displayName: 'José' }],
  ['list', 'groceries', { name: 'Groceries', kind: 'shopping' }],
  ['list', 'jobs', { name: 'Odd jobs', kind: 'todo' }],
  ['list', 'packing', { name: 'Packing 🧳', kind: 'other' }],
  ['category', 'health', { name: 'Health', color: '#33aa66' }],
];

/** Creates a small household with a frame, and sets the clock to Tuesday 23 October 2029, 10:00. */
export async function createAssistantHousehold(server: DevServer, locale?: string) {
  server.clock.setTime(Date.parse(NOW));
  const owner = await createOwner(server, { timeZone: TIME_ZONE });
  const wall = await createPairedDevice(server, owner, 'frame');
  await owner.submitChanges(
    RECORDS.map(([resource, id, fields]) => ({ resource, id, action: 'create', fields })),
  );
  const client = createAssistantClient(owner, wall.id, locale);

  /** Sends `texts` in turn and returns the last reply. */
  async function getReply(...texts: string[]) {
    let message;
    for (const text of texts) message = await client.sendMessage(text);
    return message.reply;
  }
  const getSummary = async (...texts: string[]) =>
    summarizeReply(await getReply(...texts), TIME_ZONE);
  const getProposal = async (...texts: string[]) =>
    (await getReply(...texts)).proposedAction.cards[0];
  const confirmRequest = async (text: string) =>
    client.decideProposal((await getProposal(text)).id, 'confirm');

  return { ...client, owner, wall, getReply, getSummary, getProposal, confirmRequest };
}
