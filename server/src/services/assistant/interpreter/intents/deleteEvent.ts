import { CANCELLATION } from '../../vocabulary/changes';
import { CALENDAR_NOUN } from '../../vocabulary/events';
import { DELETE_VERB } from '../../vocabulary/phrases';
import { compilePattern } from '../../vocabulary/terms';
import { parseEventDetails } from '../eventDetails';
import { mentionsCalendar, mentionsEvent, parseEventSearch } from '../eventSearch';
import type { IntentParser } from '../sentence';
import { extractSeriesScope } from '../seriesScope';
import { extractMatch } from '../text';

const DELETION = compilePattern`^(?:${DELETE_VERB}(?! out)|(?:skip|stop)(?= (?!by |at |in |for ))|(?:take|get)(?=[^]* (?:off|out|from) (?:of )?(?:my|the|our) ${CALENDAR_NOUN}))\b|\b${CANCELLATION}\b`;
const TARGET_SEPARATOR = /(?<=\w) and (?=(?:the|my|our) \w)/i;
const MAX_TARGET_COUNT = 5;
const ABSENCE = /^\s*(?:there(?:'?s| is) )?no (?!more)|\b(?:is|are) off\b/i;

export const parseDeleteEvent: IntentParser = ({ text, remainder, schedule }, context) => {
  const deletion = extractMatch(remainder, DELETION);
  if (!deletion.value) return undefined;
  const scope = extractSeriesScope(deletion.remainder);
  const search = parseEventSearch(scope.remainder, context);
  const isTentative = !mentionsCalendar(text) && !mentionsEvent(text);
  if (isTentative && !search.query && !schedule.date && !schedule.startTime) return undefined;
  const namesAll = search.query !== '' && !schedule.date && /\b(?:all|every)\b/i.test(text);
  const includesFollowing = scope.value ?? (namesAll || schedule.repeat !== undefined);
  return scope.remainder.split(TARGET_SEPARATOR, MAX_TARGET_COUNT).map((target) => ({
    intent: 'deleteEvent',
    schedule,
    isTentative,
    includesFollowing,
    ...parseEventSearch(target, context),
  }));
};

/** "No soccer tomorrow" deletes that event, or goes on the calendar if there is no such event. */
export const parseAbsence: IntentParser = ({ text, remainder, schedule }, context) => {
  const absence = extractMatch(remainder, ABSENCE);
  if (!absence.value || !schedule.date || !mentionsEvent(text)) return undefined;
  return {
    intent: 'deleteEvent',
    schedule,
    fallbackTitle: parseEventDetails(remainder, context).title,
    ...parseEventSearch(absence.remainder, context),
  };
};
