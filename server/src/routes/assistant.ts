import {
  clearMessagesEndpoint,
  listMessagesEndpoint,
  PROPOSAL_ENDPOINTS,
  sendMessageEndpoint,
} from '@alcove/shared/contract/assistant';
import { createNotFoundError } from '@alcove/shared/contract/errors';
import { sendMessage } from '../services/assistant/conversation';
import { clearHistory, readHistoryPage } from '../services/assistant/history';
import { createLanguageModel } from '../services/assistant/model/languageModel';
import { decideProposal } from '../services/assistant/proposals/decideProposal';
import { readRecord } from '../services/records/readRecords';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

export function createAssistantRoutes(services: Services): Route[] {
  const { database } = services;
  const model = createLanguageModel(services);

  async function checkDevice(householdId: string, deviceId: string): Promise<void> {
    const device = await readRecord(database, householdId, 'device', deviceId);
    if (!device) throw createNotFoundError('device', deviceId);
  }

  return [
    defineRoute(sendMessageEndpoint, ({ caller, body, response }) => {
      const disconnection = new AbortController();
      response.once('close', () => response.writableFinished || disconnection.abort());
      return sendMessage(services, model, { caller, body, signal: disconnection.signal });
    }),
    defineRoute(listMessagesEndpoint, async ({ caller, query }) => {
      await checkDevice(caller.householdId, query.deviceId);
      return readHistoryPage(database, query.deviceId, query.cursor);
    }),
    defineRoute(clearMessagesEndpoint, async ({ caller, query }) => {
      await checkDevice(caller.householdId, query.deviceId);
      await clearHistory(database, caller.householdId, query.deviceId);
    }),
    ...(['confirm', 'cancel', 'undo'] as const).map((decision) =>
      defineRoute(PROPOSAL_ENDPOINTS[decision], ({ caller, params }) =>
        decideProposal(services, caller, params.id, decision),
      ),
    ),
  ];
}
