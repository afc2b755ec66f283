import { DELETE_VERB } from '../../vocabulary/phrases';
import { compilePattern } from '../../vocabulary/terms';
import { mentionsCalendar, mentionsEvent, parseEventSearch } from '../eventSearch';
import type { IntentParser } from '../sentence';
import { extractMatch } from '../text';

const DELETION = compilePattern`^(?:${DELETE_VERB}(?! out)|take(?=[^]* off (?:of )?(?:my|the|our) calendar))\b|\b(?:(?:is|are|was|got|has been) )?(?:cancell?ed|called off)\b`;

export const parseDeleteEvent: IntentParser = ({ text, remainder, schedule }, context) => {
  const deletion = extractMatch(remainder, DELETION);
  if (!deletion.value) return undefined;
  const isTentative = !mentionsCalendar(text) && !mentionsEvent(text);
  return {
    intent: 'deleteEvent',
    schedule,
    isTentative,
    ...parseEventSearch(deletion.remainder, context),
  };
};
