import { useHasFeature, useRecords } from '@alcove/shared/react/syncHooks';
import { sortByText } from '@alcove/shared/text/names';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FeatureGate } from '../../components/FeatureGate';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { openPaywall } from '../../navigation/navigationRef';
import type { StackScreenProps } from '../../navigation/types';
import { ConnectionRow } from './ConnectionRow';
import { ProviderList } from './ProviderList';
import { useCalendarRefresh } from './useCalendarRefresh';

export function CalendarSyncScreen({ navigation }: StackScreenProps<'CalendarSync'>) {
  const { t } = useTranslation(['calendarSync', 'common']);
  const connections = sortByText(useRecords('calendarConnection'), (item) => item.accountName);
  const hasConnections = connections.length > 0;
  const isIncluded = useHasFeature('calendarSync');
  const { isRefreshing, refreshCalendars } = useCalendarRefresh();

  return (
    <FeatureGate feature="calendarSync" hasContent={hasConnections}>
      <Screen>
        {!isIncluded && (
          <Banner
            icon="pause-circle-outline"
            message={t('paused')}
            action={{ label: t('common:seePlans'), onPress: () => openPaywall('calendarSync') }}
          />
        )}
        {hasConnections && (
          <FormGroup label={t('connected')}>
            {connections.map((connection) => (
              <ConnectionRow
                key={connection.id}
                connection={connection}
                onPress={() =>
                  navigation.navigate('CalendarConnection', { connectionId: connection.id })
                }
              />
            ))}
          </FormGroup>
        )}
        {isIncluded && hasConnections && (
          <Button
            variant="secondary"
            icon="sync"
            label={t('syncNow')}
            isLoading={isRefreshing}
            onPress={refreshCalendars}
          />
        )}
        {isIncluded && <ProviderList />}
      </Screen>
    </FeatureGate>
  );
}
