import { sortLists } from '@alcove/shared/lists/sortLists';
import { useRecords } from '@alcove/shared/react/syncHooks';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { FormGroup } from '../../components/FormGroup';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';

const KIND_ICONS = {
  shopping: 'cart-outline',
  todo: 'checkbox-outline',
  other: 'list-outline',
} as const;

export function ListsScreen() {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const lists = sortLists(useRecords('list'));
  const openItems = useRecords('listItem').filter(({ done }) => !done);
  const createList = () => navigation.navigate('ListEditor', {});

  if (lists.length === 0) {
    return (
      <EmptyState icon="list-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button label={t('new')} onPress={createList} />
      </EmptyState>
    );
  }
  return (
    <>
      <Screen hasFloatingButton>
        <FormGroup>
          {lists.map(({ id, name, kind }) => (
            <Row
              key={id}
              label={name}
              detail={t('remaining', {
                count: openItems.filter(({ listId }) => listId === id).length,
              })}
              leading={<IconTile name={KIND_ICONS[kind]} />}
              onPress={() => navigation.navigate('ListDetail', { listId: id })}
            />
          ))}
        </FormGroup>
      </Screen>
      <FloatingButton label={t('new')} onPress={createList} />
    </>
  );
}
