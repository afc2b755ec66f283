import { EXAMPLE_MESSAGES } from '@alcove/shared/assistant/examples';
import { proposedActionSchema } from '@alcove/shared/contract/assistant';
import { SUPPORTED_YEARS } from '@alcove/shared/contract/limits';
import { z } from 'zod';
import { commandSchema, type Command } from '../commands';
import type { ReplyContext } from '../context';
import { NOTES, type NoteName } from '../vocabulary/notes';
import { answerAgenda, answerAvailability } from './agendaAnswers';
import { proposeCheck } from './checkProposals';
import { answerChores, answerPoints, proposeChore } from './choreReplies';
import { proposeEvent } from './eventProposals';
import { answerList, answerListNames, proposeItems } from './listReplies';
import { proposeOccurrenceChange } from './occurrenceProposals';
import { declineCommand, type Outcome } from './outcome';

export function resolveNote(name: NoteName): Outcome {
  const hasExamples = name === 'help' || name === 'unsupported';
  const text = NOTES[name];
  return {
    kind: name === 'describeRepeat' ? 'clarify' : 'none',
    text,
    choices: hasExamples ? EXAMPLE_MESSAGES : [],
  };
}

function dispatchCommand(
  command: Command,
  context: ReplyContext,
): Outcome | Promise<Outcome | undefined> {
  switch (command.intent) {
    case 'addEvent':
      return proposeEvent(command, context);
    case 'addItems':
      return proposeItems(command, context);
    case 'addChore':
      return proposeChore(command, context);
    case 'moveEvent':
    case 'deleteEvent':
      return proposeOccurrenceChange(command, context);
    case 'checkOff':
      return proposeCheck(command, context);
    case 'askAgenda':
      return answerAgenda(command, context);
    case 'askAvailability':
      return answerAvailability(command, context);
    case 'askList':
      return answerList(command, context);
    case 'askListNames':
      return answerListNames(command, context);
    case 'askChores':
      return answerChores(command, context);
    case 'askPoints':
      return answerPoints(command, context);
    case 'note':
      return resolveNote(command.name);
  }
}

function describeLimit({ issues: [issue] }: z.ZodError): string {
  if (issue?.code === 'too_big' && issue.origin !== 'number') {
    return `That’s too long. Please keep it to ${issue.maximum} ${issue.origin === 'array' ? 'items' : 'characters'}.`;
  }
  if (issue?.code !== 'custom') return 'I can’t save that as you said it. Please try other words.';
  return issue.params?.rule === 'supportedYear'
    ? `I can only use dates from ${SUPPORTED_YEARS.min} to ${SUPPORTED_YEARS.max}.`
    : 'That would end before it starts.';
}

/**
 * Answers `command` from the household's records, or proposes an action. It only reads. Returns
 * undefined for a tentative command that matches no record.
 */
export async function resolveCommand(
  command: Command,
  context: ReplyContext,
): Promise<Outcome | undefined> {
  try {
    const outcome = await dispatchCommand(commandSchema.parse(command), context);
    return outcome?.action
      ? { ...outcome, action: proposedActionSchema.parse(outcome.action) }
      : outcome;
  } catch (error) {
    if (error instanceof z.ZodError) return declineCommand(describeLimit(error));
    throw error;
  }
}
