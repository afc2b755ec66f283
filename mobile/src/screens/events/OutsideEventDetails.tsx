import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { getBoundary, type TimeBoundary } from '@alcove/shared/calendar/timeEdits';
import { useHasFeature, useHousehold } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { z } from 'zod';
import { showError } from '../../api/showError';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatDate, formatTime } from '../../locales/formatting';
import { ForecastRow } from './ForecastRow';

/** A feed's author chooses the address, so other schemes, such as `tel:`, must not open. */
const webUrlSchema = z.url({ protocol: /^https?$/ });

export function OutsideEventDetails({ occurrence: { event, time } }: { occurrence: Occurrence }) {
  const { t } = useTranslation(['events', 'weather']);
  const { timeZone, homePlace } = useHousehold();
  const { title, location, external } = event;
  const place = useHasFeature('weather') ? (location?.place ?? homePlace) : null;
  const sourceUrl = webUrlSchema.safeParse(external?.url).data;

  function formatBoundary(boundary: TimeBoundary): string {
    const { date, minutes } = getBoundary(time, boundary, timeZone);
    if (time.allDay) return formatDate(date, 'short');
    return t('dateAndTime', { date: formatDate(date, 'short'), time: formatTime(minutes) });
  }

  return (
    <Screen>
      <Text role="heading" variant="title" selectable>
        {title}
      </Text>
      <FormGroup>
        <Row label={t('start.label')} value={formatBoundary('start')} />
        <Row label={t('end.label')} value={formatBoundary('end')} />
      </FormGroup>
      {location && (
        <FormGroup hint={place ? t('weather:attribution') : undefined}>
          <Row label={location.text} leading={<Icon name="location-outline" color="secondary" />} />
          {place && <ForecastRow place={place} time={time} />}
        </FormGroup>
      )}
      <Banner icon="lock-closed-outline" message={t('outside.hint')} />
      {sourceUrl ? (
        <Button
          icon="open-outline"
          label={t('outside.open')}
          onPress={() => Linking.openURL(sourceUrl).catch(showError)}
        />
      ) : (
        <Text variant="hint" color="secondary" centered>
          {t('outside.noLink')}
        </Text>
      )}
    </Screen>
  );
}
