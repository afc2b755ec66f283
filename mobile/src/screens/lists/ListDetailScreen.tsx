import { getSortedItems } from '@alcove/shared/lists/positions';
import { useRecord, useRecords } from '@alcove/shared/react/syncHooks';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useCloseScreenWhen } from '../../hooks/useCloseScreenWhen';
import type { StackScreenProps } from '../../navigation/types';

export function ListDetailScreen({ navigation, route }: StackScreenProps<'ListDetail'>) {
  const { t } = useTranslation('lists');
  const { listId } = route.params;
  const list = useRecord('list', listId);
  const items = getSortedItems(useRecords('listItem'), listId);
  const submitChanges = useSubmitChanges();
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

  if (items.length === 0) return <EmptyState icon="list-outline" title={t('items.emptyTitle')} />;
  return (
    <Screen>
      <FormGroup>
        {items.map(({ id, text, done }) => (
          <SwitchRow
            key={id}
            label={text}
            value={done}
            onChange={() =>
              submitChanges([
                { resource: 'listItem', id, action: 'update', fields: { done: !done } },
              ])
            }
          />
        ))}
      </FormGroup>
    </Screen>
  );
}
