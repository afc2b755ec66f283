import type { SentenceContext } from '../../context';
import { mentionsCalendar, mentionsEvent } from '../eventSearch';
import { mentionsProduct } from '../items';
import { extractList, findListOfKind, findListOfVerb } from '../mentions';
import type { IntentParser, Sentence } from '../sentence';
import { listKeywords } from '../text';

const ITEM_QUESTION =
  /^(?:is|are|(?:do|did|have) \w+ (?:already |still )?(?:have|need|add|added|put|got)|.*\b(?:if|whether))(?: there| to (?:buy|get))? (.+)/is;
const NEED_QUESTION =
  /\b(?:(?:need|have|left|got|else|there)(?: left)? to|should (?:i|we)) (\w+)|\b(?:need(?:ed)?|out of|low on)\b/i;

/** "What do we need to pack" means the list whose name begins with "pack". */
function findImpliedList({ text, isDated }: Sentence, context: SentenceContext) {
  const match = NEED_QUESTION.exec(text);
  // "Will I need sunscreen" asks about the weather.
  if (!match || /^will\b/i.test(text)) return undefined;
  const verb = match[1]?.toLowerCase();
  if (verb === 'do') return isDated ? undefined : findListOfKind('todo', context);
  if (verb && !/^(?:buy|get|pick|grab)$/.test(verb)) {
    return findListOfVerb(verb, context);
  }
  const isAboutShopping =
    /\b(?:buy|store|shops?|supermarket|grocer\w+)\b|(?:need|get|of|on)$/i.test(text) ||
    mentionsProduct(text);
  return isAboutShopping ? findListOfKind('shopping', context) : undefined;
}

export const parseAskList: IntentParser = (sentence, context) => {
  const { text, isLookup, isQuestion, hasForeignTopic } = sentence;
  const { value: mention, remainder } = extractList(sentence.remainder, context);
  const isNameAlone =
    mention !== undefined &&
    listKeywords(remainder).every((word) => /^(?:contents?|items|details)$/.test(word));
  if (/^(?:all )?(?:my |our )?lists$/i.test(text)) return { intent: 'askListNames' };
  if (!(isLookup || isNameAlone) || /\boff\b|\band add\b/i.test(text)) return undefined;
  if (/^list /i.test(text) && mentionsProduct(remainder)) return undefined;
  if (hasForeignTopic && !mention?.list) return undefined;
  if (!mention?.list && /\blists\b|\blist names\b/i.test(text)) return { intent: 'askListNames' };
  const isOtherSubject =
    mentionsCalendar(text) || mentionsEvent(text) || /\ba list of\b/i.test(text);
  if (mention && !mention.list && isOtherSubject) return undefined;

  const list = mention?.list ?? (isQuestion ? findImpliedList(sentence, context) : undefined);
  if (!mention && !list) return undefined;
  const keywords = listKeywords(ITEM_QUESTION.exec(remainder)?.[1] ?? '');
  const query = keywords
    .filter((word) => !/^(?:items?|left|empty|need|store)$/.test(word))
    .join(' ');
  return { intent: 'askList', listId: list?.id, query };
};
