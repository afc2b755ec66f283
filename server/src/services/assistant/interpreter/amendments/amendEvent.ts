import type { CommandOf } from '../../commands';
import type { SentenceContext } from '../../context';
import { countMatchingKeywords } from '../../matching';
import { parseEventDetails } from '../eventDetails';
import { extractMembers } from '../mentions';
import { isRemark } from '../remarks';
import { analyzeSentence, type FollowUp, type Sentence } from '../sentence';
import { capitalizeText, listKeywords } from '../text';
import { amendSchedule } from './amendSchedule';

type EventCommand = CommandOf<'addEvent'>;

const TITLED_CORRECTION = /^(?:make|change|move) (.+? to|(?:the )?\S+) (.+)/i;
const RENAME =
  /^(?:(?:call|name|title|rename) (?:it|that)(?: to)?|change the (?:title|name) to|called) (.+)/i;
const ATTENDANCE = /^(?:at|in) .*|\b(?:going|coming|attending|too|as well)$/i;

/** Reads "make the dentist 4pm" as "4pm" for the card titled "Dentist". */
function removeTitleReference(
  title: string,
  followUp: FollowUp,
  context: SentenceContext,
): Sentence {
  const [, subject = '', correction = ''] = TITLED_CORRECTION.exec(followUp.text) ?? [];
  return countMatchingKeywords(listKeywords(subject), title) > 0
    ? analyzeSentence(correction, context)
    : followUp;
}

/** A title answers "What should I call it?", or refines the previous one: "no, swim meet". */
function isNewTitle(title: string, command: EventCommand, followUp: FollowUp): boolean {
  if (followUp.missingPart === 'title')
    return title !== '' && !(followUp.isDated && isRemark(title));
  return followUp.isReplacement && countMatchingKeywords(listKeywords(title), command.title) > 0;
}

/** "Make it 4pm", "at the library", "for Leo", "call it check-up". */
export function amendEvent(command: EventCommand, followUp: FollowUp, context: SentenceContext) {
  const newTitle = RENAME.exec(followUp.text)?.[1];
  if (newTitle) return { ...command, title: capitalizeText(newTitle) };

  const correction = removeTitleReference(command.title, followUp, context);
  const { value: schedule, remainder } = amendSchedule(command.schedule, correction, context);
  const details = parseEventDetails(
    command.title ? remainder.replace(/^with /i, '') : remainder,
    context,
  );
  const otherWords = listKeywords(
    extractMembers(details.title.replace(ATTENDANCE, ''), context).remainder,
  );
  const isTitle = isNewTitle(
    otherWords.length > 0 || !command.title ? details.title : '',
    command,
    followUp,
  );
  if (otherWords.length > 0 && !isTitle) return undefined;
  const keptMemberIds =
    followUp.isReplacement && details.memberIds.length > 0 ? [] : command.memberIds;
  return {
    ...command,
    title: isTitle ? details.title : command.title,
    schedule,
    location: details.location ?? command.location,
    categoryId: details.title
      ? (command.categoryId ?? details.categoryId)
      : (details.categoryId ?? command.categoryId),
    memberIds: [...new Set([...keptMemberIds, ...details.memberIds])],
  };
}
