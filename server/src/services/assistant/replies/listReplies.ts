import { DEFAULT_LISTS, findListById } from '@alcove/shared/assistant/defaultLists';
import { getSortedItems } from '@alcove/shared/lists/positions';
import { sortLists } from '@alcove/shared/lists/sortLists';
import type { CommandOf } from '../commands';
import type { ReplyContext } from '../context';
import { readOpenItems } from '../householdQueries';
import { listKeywords } from '../interpreter/text';
import { countMatchingKeywords, getComparisonKey } from '../matching';
import { askForPart, giveAnswer, offerOptions, proposeAction, type Outcome } from './outcome';
import { formatCount, formatLines, joinTexts } from './wording';

const NO_LISTS = 'You have no lists yet. Try “Add milk to shopping”.';

function findList(listId: string | undefined, { records }: ReplyContext) {
  const lists = records.list('list');
  return findListById(listId, records) ?? (lists.length === 1 ? lists[0] : undefined);
}

function askForList(command: CommandOf<'addItems'>, { records }: ReplyContext): Outcome {
  const lists = records.list('list');

  const options = sortLists(lists.length > 0 ? lists : DEFAULT_LISTS).map(({ id, name }) => ({
    label: name,
    command: { ...command, listId: id },
  }));
  return offerOptions(command, 'list', 'Which list should that go on?', options);
}

export async function proposeItems(
  command: CommandOf<'addItems'>,
  context: ReplyContext,
): Promise<Outcome> {
  const { items } = command;
  const list = findList(command.listId, context);
  if (items.length === 0)
    return askForPart(command, 'items', `What should I add${list ? ` to ${list.name}` : ''}?`);
  if (!list) return askForList(command, context);

  const listedKeys = new Set(
    (await readOpenItems(context, list.id)).map(({ text }) => getComparisonKey(text)),
  );
  const duplicateItems = items.filter((item) => listedKeys.has(getComparisonKey(item)));
  const warning = duplicateItems.length > 0 ? ` It already has ${joinTexts(duplicateItems)}.` : '';
  return proposeAction(
    command,
    {
      kind: 'listItems',
      listId: list.id,
      listName: list.name,
      isNewList: !context.records.has('list', list.id),
      items,
      duplicateItems,
    },
    `Add ${joinTexts(items)} to ${list.name}?${warning}`,
  );
}

async function answerAllLists(
  command: CommandOf<'askList'>,
  context: ReplyContext,
): Promise<Outcome> {
  const openItems = await readOpenItems(context);
  const lines = sortLists(context.records.list('list')).map(({ id, name }) => {
    const texts = getSortedItems(openItems, id).map(({ text }) => text);
    return `${name}: ${joinTexts(texts) || 'nothing left'}`;
  });
  return giveAnswer(command, lines.length > 0 ? formatLines('Your lists have', lines) : NO_LISTS);
}

export async function answerList(
  command: CommandOf<'askList'>,
  context: ReplyContext,
): Promise<Outcome> {
  const list = findList(command.listId, context);
  if (!list) return answerAllLists(command, context);
  const texts = getSortedItems(await readOpenItems(context, list.id), list.id).map(
    ({ text }) => text,
  );
  if (texts.length === 0) return giveAnswer(command, `There’s nothing left on ${list.name}.`);

  const keywords = listKeywords(command.query);
  const matches = texts.filter((text) => countMatchingKeywords(keywords, text) > 0);
  if (matches.length > 0) return giveAnswer(command, `${list.name} has ${joinTexts(matches)}.`);
  const absence = command.query ? `I can’t find “${command.query}”. ` : '';
  return giveAnswer(
    command,
    formatLines(`${absence}${list.name} has ${formatCount(texts.length, 'item')}`, texts),
  );
}

export function answerListNames(
  command: CommandOf<'askListNames'>,
  { records }: ReplyContext,
): Outcome {
  const names = sortLists(records.list('list')).map(({ name }) => name);
  return giveAnswer(
    command,
    names.length > 0
      ? `You have ${formatCount(names.length, 'list')}: ${joinTexts(names)}.`
      : NO_LISTS,
  );
}
