import { getSortedItems, type ListItem } from '@alcove/shared/lists/positions';
import { useRecord, useRecords } from '@alcove/shared/react/syncHooks';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import ReorderableList from 'react-native-reorderable-list';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCloseScreenWhen } from '../../hooks/useCloseScreenWhen';
import type { StackScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { ItemComposer } from './ItemComposer';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { useItemActions } from './useItemActions';

/** FlatList cannot scroll to rows that it has not measured, so longer lists announce an addition. */
const MAX_SCROLLED_ITEM_COUNT = 60;
const RENDERED_SCREEN_COUNT = 11;
const INITIAL_ROW_COUNT = 16;

export function ListDetailScreen({ navigation, route }: StackScreenProps<'ListDetail'>) {
  const { t } = useTranslation('lists');
  const { listId } = route.params;
  const list = useRecord('list', listId);
  const allItems = useRecords('listItem');
  const items = useMemo(() => getSortedItems(allItems, listId), [allItems, listId]);
  const actions = useItemActions(listId);
  const [editedItem, setEditedItem] = useState<ListItem>();
  const listRef = useRef<FlatList<ListItem>>(null);
  // Only vertical movement drags, which leaves horizontal swipes to the back gesture.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-spacing.sm, spacing.sm]));
  const bottomInset = useBottomInset();
  const remainingCount = items.filter(({ done }) => !done).length;
  useCloseScreenWhen(!list);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: list?.name ?? '',
      headerRight: () => (
        <IconButton
          icon="create-outline"
          label={t('edit')}
          onPress={() => navigation.navigate('ListEditor', { listId })}
        />
      ),
    });
  }, [navigation, list?.name, listId, t]);

  async function addItems(texts: string[]) {
    const canScrollToEnd = items.length + texts.length <= MAX_SCROLLED_ITEM_COUNT;
    const isAnnounced = texts.length > 1 || !canScrollToEnd;
    const message = t('items.added', { count: texts.length, text: texts[0] });
    const isAdded = await actions.addItems(texts, isAnnounced ? message : undefined);
    if (canScrollToEnd) requestAnimationFrame(() => listRef.current?.scrollToEnd());
    return isAdded;
  }

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      {items.length === 0 ? (
        <EmptyState
          icon="list-outline"
          title={t('items.emptyTitle')}
          message={t('items.emptyMessage')}
        />
      ) : (
        <>
          <View style={styles.summary}>
            <Text variant="callout" color="secondary" style={styles.fill}>
              {t('remaining', { count: remainingCount })}
            </Text>
            {remainingCount < items.length && (
              <Button
                variant="link"
                label={t('items.clearChecked')}
                onPress={actions.clearCheckedItems}
              />
            )}
          </View>
          <ReorderableList
            ref={listRef}
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ItemRow item={item} actions={actions} onEdit={setEditedItem} />
            )}
            onReorder={({ from, to }) => items[from] && actions.moveItem(items[from], to - from)}
            panGesture={panGesture}
            initialNumToRender={INITIAL_ROW_COUNT}
            windowSize={RENDERED_SCREEN_COUNT}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
          />
        </>
      )}
      <ItemComposer onAdd={addItems} />
      {editedItem && (
        <ItemSheet item={editedItem} actions={actions} onClose={() => setEditedItem(undefined)} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
});
