import { getSortedItems } from '@alcove/shared/lists/positions';
import { sortLists } from '@alcove/shared/lists/sortLists';
import { useRecords } from '@alcove/shared/react/syncHooks';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoresPanel, useTodaysChores } from './ChoresPanel';
import { ListPanel } from './ListPanel';
import { PagedArea } from './PagedArea';

/** How long an item checked on the wall stays in view, so that a wrong touch can be undone. */
const CHECKED_ITEM_TIMEOUT_MS = 10_000;

function useTouchedItemIds() {
  const [itemIds, setItemIds] = useState<readonly string[]>([]);
  useEffect(() => {
    if (itemIds.length === 0) return;
    const timer = setTimeout(() => setItemIds([]), CHECKED_ITEM_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [itemIds]);
  return [itemIds, (itemId: string) => setItemIds([...itemIds, itemId])] as const;
}

/** Today's chores and the open lists: a column in landscape, a band in portrait, or nothing. */
export function HouseholdPanels() {
  const { t } = useTranslation('panels');
  const [touchedItemIds, addTouchedItemId] = useTouchedItemIds();
  const todaysChores = useTodaysChores();
  const items = useRecords('listItem').filter(
    ({ id, done }) => !done || touchedItemIds.includes(id),
  );
  const lists = sortLists(useRecords('list'))
    .map((list) => ({ ...list, items: getSortedItems(items, list.id) }))
    .filter((list) => list.items.length > 0);

  if (todaysChores.length === 0 && lists.length === 0) return null;
  return (
    <PagedArea label={t('title')}>
      {todaysChores.length > 0 && <ChoresPanel entries={todaysChores} />}
      {lists.map((list) => (
        <ListPanel key={list.id} {...list} onToggleItem={addTouchedItemId} />
      ))}
    </PagedArea>
  );
}
