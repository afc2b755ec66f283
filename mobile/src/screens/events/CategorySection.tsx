import { useRecord, useRecords, useSyncClient } from '@alcove/shared/react/syncHooks';
import { sortByText } from '@alcove/shared/text/names';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Icon } from '../../components/Icon';
import { sizes } from '../../theme';
import { Swatch } from '../categories/Swatch';
import type { EventFieldProps } from './eventFormSchema';

export function CategorySection({ control }: EventFieldProps) {
  const { t } = useTranslation(['events', 'categories', 'common']);
  const navigation = useNavigation();
  const { createId } = useSyncClient();
  const categories = sortByText(useRecords('category'), ({ name }) => name);
  const { value, onChange } = useController({ control, name: 'categoryId' }).field;
  const selectedId = useRecord('category', value)?.id;
  const [draftId, setDraftId] = useState<string>();
  const createdId = useRecord('category', draftId)?.id;

  useEffect(() => {
    if (createdId) onChange(createdId);
  }, [createdId, onChange]);

  function createCategory() {
    const id = createId();
    setDraftId(id);
    navigation.navigate('CategoryEditor', { draftId: id });
  }

  return (
    <ChipGroup label={t('category')}>
      <Chip
        role="radio"
        label={t('common:none')}
        isSelected={selectedId === undefined}
        onPress={() => onChange(null)}
      />
      {categories.map(({ id, name, color }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          leading={<Swatch color={color} size={sizes.smallIcon} />}
          isSelected={id === selectedId}
          onPress={() => onChange(id)}
        />
      ))}
      <Chip
        label={t('categories:new')}
        leading={<Icon name="add" size={sizes.smallIcon} />}
        onPress={createCategory}
      />
    </ChipGroup>
  );
}
