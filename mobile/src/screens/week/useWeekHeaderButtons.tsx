import { useRecords } from '@alcove/shared/react/syncHooks';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { colors, sizes } from '../../theme';
import { useCalendarRefresh } from '../calendarSync/useCalendarRefresh';

function RefreshButton() {
  const { t } = useTranslation('week');
  const { isRefreshing, refreshCalendars } = useCalendarRefresh();
  return isRefreshing ? (
    <ActivityIndicator aria-label={t('refresh')} color={colors.text} style={styles.spinner} />
  ) : (
    <IconButton icon="refresh-outline" label={t('refresh')} onPress={refreshCalendars} />
  );
}

function WeekHeaderButtons({ deviceId }: { deviceId?: string }) {
  const { t } = useTranslation(['week', 'calendarSync']);
  const navigation = useNavigation();
  const hasConnections = useRecords('calendarConnection').length > 0;
  return (
    <View style={styles.buttons}>
      {hasConnections ? (
        <RefreshButton />
      ) : (
        <IconButton
          icon="sync-outline"
          label={t('calendarSync:title')}
          onPress={() => navigation.navigate('CalendarSync')}
        />
      )}
      <IconButton
        icon="search-outline"
        label={t('search.title')}
        onPress={() => navigation.navigate('EventSearch', { deviceId })}
      />
    </View>
  );
}

export function useWeekHeaderButtons(deviceId?: string): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <WeekHeaderButtons deviceId={deviceId} /> });
  }, [navigation, deviceId]);
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  spinner: { width: sizes.touchTarget },
});
