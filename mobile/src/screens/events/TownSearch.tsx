import type { Place } from '@alcove/shared/contract/places';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { buildUpdateChanges } from '@alcove/shared/sync/updates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { Button } from '../../components/Button';
import { LabelledInput } from '../../components/LabelledInput';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import { PlaceSuggestions } from './PlaceSuggestions';
import { usePlaceSearch } from './usePlaceSearch';

interface TownSearchProps {
  /** Whether the selected town is saved as the household's home town. */
  savesHomeTown: boolean;
  onSelect: (place: Place) => void;
  onCancel: () => void;
}

export function TownSearch({ savesHomeTown, onSelect, onCancel }: TownSearchProps) {
  const { t } = useTranslation(['weather', 'common']);
  const household = useHousehold();
  const submitChanges = useSubmitChanges();
  const [text, setText] = useState('');
  const { data, error, isPlaceholderData } = usePlaceSearch(text);
  const hasNoResults = data?.suggestions.length === 0 && !isPlaceholderData;

  function selectTown(place: Place) {
    if (savesHomeTown) {
      void submitChanges(buildUpdateChanges('household', household, { homePlace: place }));
    }
    onSelect(place);
  }

  function getErrorMessage() {
    if (error) return describeError(error);
    return hasNoResults ? t('noTowns') : undefined;
  }

  return (
    <>
      <LabelledInput
        label={t('town')}
        placeholder={t('townPlaceholder')}
        errorMessage={getErrorMessage()}
        value={text}
        onChangeText={setText}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
      />
      <PlaceSuggestions
        suggestions={data?.suggestions ?? []}
        onSelect={({ place }) => selectTown(place)}
      />
      <Button variant="link" label={t('common:cancel')} onPress={onCancel} />
    </>
  );
}
