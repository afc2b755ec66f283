import type { AssistantReply, ProposedAction } from '@alcove/shared/contract/assistant';
import type { Command, MissingPart, Topic } from '../commands';

const MAX_CHOICE_COUNT = 8;

/** The reply to one command. */
export interface Outcome {
  kind: AssistantReply['kind'];
  text: string;
  choices?: string[];
  action?: ProposedAction;
  topic?: Topic;
}

export function proposeAction(
  command: Command,
  action: ProposedAction,
  text: string,
  referent?: Topic['referent'],
): Outcome {
  return { kind: 'proposal', text, action, topic: { command, referent } };
}

export function giveAnswer(command: Command, text: string, referent?: Topic['referent']): Outcome {
  return { kind: 'answer', text, topic: { command, referent } };
}

export function declineCommand(text: string): Outcome {
  return { kind: 'none', text };
}

export function askForPart(
  command: Command,
  missingPart: MissingPart,
  text: string,
  choices: string[] = [],
): Outcome {
  return {
    kind: 'clarify',
    text,
    choices: choices.slice(0, MAX_CHOICE_COUNT),
    topic: { command, missingPart },
  };
}

export function offerOptions(
  command: Command,
  missingPart: MissingPart,
  text: string,
  allOptions: NonNullable<Topic['options']>,
): Outcome {
  const options = allOptions.slice(0, MAX_CHOICE_COUNT);
  return {
    kind: 'clarify',
    text,
    choices: options.map(({ label }) => label),
    topic: { command, missingPart, options },
  };
}
