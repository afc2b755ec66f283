import { createAssistantClient } from '@alcove/dev/server/assistantClient';
import {
  clearMessagesEndpoint,
  listMessagesEndpoint,
  PROPOSAL_ENDPOINTS,
  sendMessageEndpoint,
} from '@alcove/shared/contract/assistant';
import type { AccessCase } from '../support/accessCase';

export const ACCESS_CASES: AccessCase[] = [
  {
    endpoint: sendMessageEndpoint,
    buildRequest: ({ wall }) => ({ body: { id: 'message', deviceId: wall.id, text: 'help' } }),
    expectedStatuses: [401, 200, 200, 404],
  },
  {
    endpoint: listMessagesEndpoint,
    buildRequest: ({ wall }) => ({ query: { deviceId: wall.id } }),
    expectedStatuses: [401, 200, 403, 404],
  },
  {
    endpoint: clearMessagesEndpoint,
    buildRequest: ({ wall }) => ({ query: { deviceId: wall.id } }),
    expectedStatuses: [401, 204, 403, 404],
  },
  ...Object.values(PROPOSAL_ENDPOINTS).map((endpoint): AccessCase => ({
    endpoint,
    async buildRequest({ owner, wall }) {
      const { reply } = await createAssistantClient(owner, wall.id).sendMessage('buy milk');
      return { params: { id: reply.proposedAction.cards[0].id } };
    },
    expectedStatuses: [401, 200, 403, 404],
  })),
];
