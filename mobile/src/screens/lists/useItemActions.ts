import {
  buildAppendChanges,
  buildItemDeletion,
  buildItemUpdate,
} from '@alcove/shared/lists/itemChanges';
import { buildMoveChanges, getSortedItems, type ListItem } from '@alcove/shared/lists/positions';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';

/** Keeps an operation of full-length items well below `MAX_JSON_BODY_BYTES`. */
const BATCH_SIZE = 100;

export type ItemActions = ReturnType<typeof useItemActions>;

/** The actions read the copy when they run, so they stay stable and no row renders needlessly. */
export function useItemActions(listId: string) {
  const { t } = useTranslation(['lists', 'common']);
  const { copy, createId } = useSyncClient();
  const submitChanges = useSubmitChanges();

  return useMemo(() => {
    const readItems = () => getSortedItems(copy.list('listItem'), listId);
    return {
      addItems: (texts: string[], undoMessage?: string) =>
        submitChanges(buildAppendChanges({ listId, sortedItems: readItems() }, texts, createId), {
          batchSize: BATCH_SIZE,
          undoMessage,
        }),
      toggleItem: ({ id, done }: ListItem) => submitChanges([buildItemUpdate(id, { done: !done })]),
      renameItem: ({ id }: ListItem, text: string) =>
        submitChanges([buildItemUpdate(id, { text })]),
      /** Moves the item `offset` rows down, or up when negative. */
      moveItem: ({ id }: ListItem, offset: number) => {
        const items = readItems();
        const fromIndex = items.findIndex((item) => item.id === id);
        if (!items[fromIndex] || !items[fromIndex + offset]) return;
        void submitChanges(buildMoveChanges(items, fromIndex, fromIndex + offset));
      },
      deleteItem: (item: ListItem) =>
        submitChanges([buildItemDeletion(item)], {
          undoMessage: t('common:deleted', { name: item.text }),
        }),
      clearCheckedItems: () => {
        const checkedItems = readItems().filter(({ done }) => done);
        return submitChanges(checkedItems.map(buildItemDeletion), {
          batchSize: BATCH_SIZE,
          undoMessage: t('items.cleared', { count: checkedItems.length }),
        });
      },
    };
  }, [copy, createId, listId, submitChanges, t]);
}
