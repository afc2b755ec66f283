import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { colors, sizes } from '../../theme';
import { useCalendarRefresh } from '../calendarSync/useCalendarRefresh';

function WeekHeaderButtons({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation('week');
  const navigation = useNavigation();
  const { isRefreshing, refreshCalendars } = useCalendarRefresh();
  return (
    <View style={styles.buttons}>
      {isRefreshing ? (
        <ActivityIndicator aria-label={t('refresh')} color={colors.text} style={styles.spinner} />
      ) : (
        <IconButton icon="sync-outline" label={t('refresh')} onPress={refreshCalendars} />
      )}
      <IconButton
        icon="search-outline"
        label={t('search.title')}
        onPress={() => navigation.navigate('EventSearch', { deviceId })}
      />
    </View>
  );
}

export function useWeekHeaderButtons(deviceId: string): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <WeekHeaderButtons deviceId={deviceId} /> });
  }, [navigation, deviceId]);
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  spinner: { width: sizes.touchTarget },
});
