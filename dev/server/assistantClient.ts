import {
  PROPOSAL_ENDPOINTS,
  sendMessageEndpoint,
  type ProposalDecision,
} from '@alcove/shared/contract/assistant';
import { randomUUID } from 'node:crypto';
import type { Actor } from './actor';

/** Talks to the assistant of `deviceId` as `actor`, through the HTTP API. */
export function createAssistantClient({ api }: Actor, deviceId: string, locale = 'en-US') {
  return {
    sendMessage: (text: string, id: string = randomUUID()) =>
      api.call(sendMessageEndpoint, { body: { id, deviceId, text, locale } }),
    decideProposal: (id: string, decision: ProposalDecision) =>
      api.call(PROPOSAL_ENDPOINTS[decision], { params: { id } }),
  };
}
