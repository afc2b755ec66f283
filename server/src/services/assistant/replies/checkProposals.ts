import { createChoreAction } from '@alcove/shared/assistant/actions';
import { listChoresOnDate } from '@alcove/shared/chores/choreChart';
import { sortByText } from '@alcove/shared/text/names';
import type { CommandOf } from '../commands';
import type { ReplyContext } from '../context';
import { readChoreChart, readOpenItems } from '../householdQueries';
import { splitItems } from '../interpreter/items';
import { listKeywords } from '../interpreter/text';
import { countMatchingKeywords, getComparisonKey, selectBestMatches } from '../matching';
import { declineCommand, offerOptions, proposeAction, type Outcome } from './outcome';
import { describeDate, joinTexts } from './wording';

type CheckCommand = CommandOf<'checkOff'>;

function askWhichRecord(
  command: CheckCommand,
  candidates: { id: string; label: string }[],
): Outcome {
  const options = candidates.map(({ id, label }) => ({
    label,
    command: { ...command, recordIds: [...command.recordIds, id] },
  }));
  return offerOptions(command, 'target', 'Which one do you mean?', options);
}

function scoreItem(query: string, text: string): number {
  if (getComparisonKey(query) === getComparisonKey(text)) return 2;
  const keywords = listKeywords(query);
  return Number(countMatchingKeywords(keywords, text) === keywords.length);
}

async function proposeItemChecks(command: CheckCommand, context: ReplyContext) {
  const getListName = (listId: string) => context.records.get('list', listId)?.name ?? '';
  const openItems = sortByText(await readOpenItems(context, command.listId), ({ text }) => text);
  const isOneItem = openItems.some(
    ({ text }) => getComparisonKey(text) === getComparisonKey(command.query),
  );
  const searches = (isOneItem ? [command.query] : splitItems(command.query, false)).map((query) => {
    const matches = selectBestMatches(openItems, ({ text }) => scoreItem(query, text));
    const chosen = matches.filter(({ id }) => command.recordIds.includes(id));
    return { query, matches: chosen.length > 0 ? chosen : matches };
  });
  const ambiguous = searches.find(({ matches }) => matches.length > 1);
  if (ambiguous) {
    return askWhichRecord(
      command,
      ambiguous.matches.map(({ id, text, listId }) => ({
        id,
        label: `${text} (${getListName(listId)})`,
      })),
    );
  }

  const matches = searches.flatMap((search) => search.matches);
  const listId = matches[0]?.listId;
  if (!listId) return undefined;
  const listName = getListName(listId);
  const items = [...new Set(matches)]
    .filter((item) => item.listId === listId)
    .map(({ id, text }) => ({ id, text }));
  const missing = searches
    .filter((search) => search.matches[0]?.listId !== listId)
    .map(({ query }) => query);
  const warning = missing.length > 0 ? ` I can’t find ${joinTexts(missing)} there.` : '';
  const text = `Tick off ${joinTexts(items.map((item) => item.text))} in ${listName}?${warning}`;
  return proposeAction(command, { kind: 'checkItems', listId, listName, items }, text);
}

async function proposeChoreCheck(command: CheckCommand, context: ReplyContext) {
  const date = command.schedule.date ?? context.today;
  const keywords = listKeywords(command.query);
  const candidates = (await readChoreChart(context, date))
    .flatMap(({ member, rows }) =>
      listChoresOnDate(rows, date).map((entry) => ({ ...entry, member })),
    )
    .filter(({ member }) => !command.memberId || member.id === command.memberId);
  const matches = selectBestMatches(
    candidates,
    ({ chore }) =>
      (keywords.length > 0 ? countMatchingKeywords(keywords, chore.title) : 1) +
      Number(command.recordIds.includes(chore.id)),
  );
  if (matches.length > 1) {
    return askWhichRecord(
      command,
      matches.map(({ chore, member }) => ({
        id: chore.id,
        label: `${chore.title} (${member.displayName})`,
      })),
    );
  }
  if (!matches[0]) return undefined;

  const { chore, member, isDone } = matches[0];
  const subject = `${member.displayName}’s chore “${chore.title}”`;
  if (isDone)
    return declineCommand(`${subject} is already ticked off ${describeDate(date, context)}.`);
  const action = {
    ...createChoreAction(chore, context.records),
    kind: 'checkChore',
    choreId: chore.id,
    date,
  } as const;
  return proposeAction(command, action, `Tick off ${subject} ${describeDate(date, context)}?`);
}

/** Looks among the chores first when a member is named, and among the list items otherwise. */
export async function proposeCheck(
  command: CheckCommand,
  context: ReplyContext,
): Promise<Outcome | undefined> {
  const { listId, memberId, isTentative, query } = command;
  const searches = listId ? [proposeItemChecks] : [proposeItemChecks, proposeChoreCheck];
  for (const search of memberId ? searches.reverse() : searches) {
    const outcome = await search(command, context);
    if (outcome) return outcome;
  }
  return isTentative
    ? undefined
    : declineCommand(`I can’t find ${query ? `“${query}”` : 'anything'} to tick off.`);
}
