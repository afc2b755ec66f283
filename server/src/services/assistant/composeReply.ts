import { attachProposals } from '@alcove/shared/assistant/replies';
import {
  PROPOSAL_ID_PREFIX,
  type AssistantReply,
  type Proposal,
} from '@alcove/shared/contract/assistant';
import { randomUUID } from 'node:crypto';
import type { Command, Topic } from './commands';
import type { ReplyContext } from './context';
import { interpretMessage, suggestEventRequest } from './interpreter/interpretMessage';
import type { LanguageModel } from './model/languageModel';
import type { Outcome } from './replies/outcome';
import { resolveCommand, resolveNote } from './replies/resolveCommand';

const KINDS_BY_PRIORITY = ['proposal', 'clarify', 'answer'] as const;

export interface Turn {
  reply: AssistantReply;
  /** What the next message may continue. */
  topics: Topic[];
  /** The open cards that this turn closes. */
  closure: { proposalIds: string[]; status: Proposal['status'] };
}

interface TurnInput {
  text: string;
  topics: Topic[];
  model: LanguageModel | undefined;
  signal: AbortSignal;
}

async function resolveCommands(commands: Command[], context: ReplyContext): Promise<Outcome[]> {
  const outcomes = await Promise.all(commands.map((command) => resolveCommand(command, context)));
  return outcomes.filter((outcome) => outcome !== undefined);
}

function explainMisunderstanding(message: string, context: ReplyContext): Outcome {
  const request = suggestEventRequest(message, context);
  return request
    ? { ...resolveNote('unclearEvent'), choices: [request] }
    : resolveNote('unsupported');
}

async function consultModel(
  { text, topics, model, signal }: TurnInput,
  context: ReplyContext,
): Promise<Outcome[]> {
  const { commands = [], answer } =
    (await model?.interpretMessage(text, topics, context, signal)) ?? {};
  const outcomes = await resolveCommands(commands, context);
  if (outcomes.length > 0) return outcomes;
  return [answer ? { kind: 'answer', text: answer } : explainMisunderstanding(text, context)];
}

function combineOutcomes(outcomes: Outcome[]): Omit<Turn, 'closure'> {
  const proposals: Proposal[] = [];
  const topics: Topic[] = [];
  for (const { action, topic } of outcomes) {
    const proposalId = action && `${PROPOSAL_ID_PREFIX}${randomUUID()}`;
    if (proposalId) proposals.push({ id: proposalId, status: 'open', action });
    if (topic) topics.push({ ...topic, proposalId });
  }
  const kind =
    KINDS_BY_PRIORITY.find((candidate) => outcomes.some((outcome) => outcome.kind === candidate)) ??
    'none';
  const text = outcomes
    .toSorted((first, second) => Number(!first.action) - Number(!second.action))
    .map((outcome) => outcome.text)
    .join('\n');
  const choices = outcomes.findLast((outcome) => outcome.choices)?.choices ?? [];
  return { reply: attachProposals({ kind, text, choices }, proposals), topics };
}

function awaitsSchedule({ missingPart }: Topic): boolean {
  return missingPart === 'date' || missingPart === 'time';
}

/** Replies to one message: the interpreter first, then the language model. It writes nothing. */
export async function composeReply(input: TurnInput, context: ReplyContext): Promise<Turn> {
  const { commands, continuedTopic } = interpretMessage(input.text, input.topics, context);
  const outcomes = await resolveCommands(commands, context);
  const { reply, topics } = combineOutcomes(
    outcomes.length > 0 ? outcomes : await consultModel(input, context),
  );

  const isDismissal = commands.some(
    (command) => command.intent === 'note' && command.name === 'dismiss',
  );
  const closedTopics = input.topics.filter((topic) => isDismissal || topic === continuedTopic);
  // Cards stay correctable across a question, so "am I free at 4?" may precede "make it 4".
  const isNewRequest = !continuedTopic && (reply.kind === 'proposal' || reply.kind === 'clarify');
  const keptTopics = input.topics.filter(
    (topic) =>
      !isNewRequest &&
      !closedTopics.includes(topic) &&
      (topic.proposalId ?? (continuedTopic ? topic.missingPart : awaitsSchedule(topic))),
  );
  return {
    reply,
    topics: [...keptTopics, ...topics],
    closure: {
      proposalIds: closedTopics.flatMap(({ proposalId }) => proposalId ?? []),
      status: isDismissal ? 'cancelled' : 'replaced',
    },
  };
}
