import { useRecords } from '@alcove/shared/react/syncHooks';
import { sortByText } from '@alcove/shared/text/names';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { FormGroup } from '../../components/FormGroup';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { countCategoryEvents } from './eventCounts';
import { Swatch } from './Swatch';

export function CategoriesScreen() {
  const { t } = useTranslation('categories');
  const navigation = useNavigation();
  const categories = sortByText(useRecords('category'), ({ name }) => name);
  const events = useRecords('event');
  const createCategory = () => navigation.navigate('CategoryEditor', {});

  if (categories.length === 0) {
    return (
      <EmptyState icon="color-palette-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button label={t('new')} onPress={createCategory} />
      </EmptyState>
    );
  }
  return (
    <>
      <Screen hasFloatingButton>
        <FormGroup hint={t('hint')}>
          {categories.map(({ id, name, color }) => (
            <Row
              key={id}
              label={name}
              detail={t('eventCount', { count: countCategoryEvents(events, id) })}
              leading={<Swatch color={color} />}
              onPress={() => navigation.navigate('CategoryEditor', { categoryId: id })}
            />
          ))}
        </FormGroup>
      </Screen>
      <FloatingButton label={t('new')} onPress={createCategory} />
    </>
  );
}
