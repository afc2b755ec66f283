import type { PlaceSuggestion } from '@alcove/shared/contract/places';
import { normalizeText } from '@alcove/shared/contract/primitives';
import { useHasFeature, useHousehold } from '@alcove/shared/react/syncHooks';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormGroup } from '../../components/FormGroup';
import { Icon } from '../../components/Icon';
import { LabelledInput } from '../../components/LabelledInput';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import type { EventFieldProps } from './eventFormSchema';
import { ForecastRow } from './ForecastRow';
import { PlaceSuggestions } from './PlaceSuggestions';
import { TownSearch } from './TownSearch';
import { usePlaceSearch } from './usePlaceSearch';

export function LocationSection({ control }: EventFieldProps) {
  const { t } = useTranslation(['events', 'weather']);
  const { homePlace } = useHousehold();
  const time = useWatch({ control, name: 'time' });
  const {
    field: { value: location, onChange },
    formState: { errors },
  } = useController({ control, name: 'location' });
  const [text, setText] = useState(location?.text ?? '');
  const [mode, setMode] = useState<'idle' | 'typing' | 'searchingTown'>('idle');
  const [savesHomeTown, setSavesHomeTown] = useState(false);
  const search = usePlaceSearch(location?.place ? '' : text);
  const hasForecast = useHasFeature('weather') && location !== null;
  const place = location?.place ?? (search.data && (search.data.match ?? homePlace));
  const suggestions = mode === 'typing' ? (search.data?.suggestions ?? []) : [];
  const offersOtherTown = suggestions.some(
    (suggestion) => suggestion.place.name !== search.data?.match?.name,
  );

  function changeText(newText: string) {
    setText(newText);
    setMode('typing');
    const normalizedText = normalizeText(newText);
    if (normalizedText === location?.text) return;
    // The server finds the town in the new text, so that offline saves get one too.
    onChange(normalizedText ? { text: normalizedText, place: null } : null);
  }

  function selectLocation(selection: PlaceSuggestion) {
    setText(selection.text);
    setMode('idle');
    onChange(selection);
  }

  function searchTown() {
    setSavesHomeTown(!place);
    setMode('searchingTown');
  }

  function renderTown() {
    if (mode === 'searchingTown') {
      return (
        <>
          <SwitchRow
            label={t('weather:useAsHomeTown')}
            value={savesHomeTown}
            onChange={setSavesHomeTown}
          />
          <TownSearch
            savesHomeTown={savesHomeTown}
            onSelect={(town) => selectLocation({ text, place: town })}
            onCancel={() => setMode('idle')}
          />
        </>
      );
    }
    if (place) return <ForecastRow place={place} time={time} onPress={searchTown} />;
    if (search.isError) return <Row label={t('weather:pendingTown')} labelColor="secondary" />;
    if (!search.data) return null;
    return (
      <Row
        label={t('weather:askHomeTown')}
        detail={t('weather:askHomeTownDetail')}
        leading={<Icon name="home-outline" color="accent" />}
        onPress={searchTown}
      />
    );
  }

  return (
    <FormGroup hint={hasForecast ? t('weather:attribution') : undefined}>
      <LabelledInput
        label={t('location')}
        placeholder={t('locationPlaceholder')}
        errorMessage={errors.location?.text?.message}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => setMode('idle')}
        autoCorrect={false}
        returnKeyType="done"
      />
      {offersOtherTown && <PlaceSuggestions suggestions={suggestions} onSelect={selectLocation} />}
      {hasForecast && renderTown()}
    </FormGroup>
  );
}
