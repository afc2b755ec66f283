import type { AssistantReply, Proposal } from '../contract/assistant';

export function listProposals(reply: AssistantReply): Proposal[] {
  return reply.proposedAction?.cards ?? [];
}

export function attachProposals(reply: AssistantReply, cards: Proposal[]): AssistantReply {
  return cards.length > 0 ? { ...reply, proposedAction: { cards } } : reply;
}
