import { formatTemperature } from '@alcove/shared/calendar/weather';
import type { Forecast } from '@alcove/shared/contract/weather';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing, typography } from '../../theme';
import { getWeatherIconName } from '../events/weatherIcons';
import { useWeekContext } from './weekContext';

interface ForecastBadgeProps {
  forecast: Forecast;
  hasTemperature: boolean;
}

export function ForecastBadge({ forecast, hasTemperature }: ForecastBadgeProps) {
  const { tempUnit } = useWeekContext();
  return (
    <View testID="forecast" style={styles.badge}>
      <Icon name={getWeatherIconName(forecast)} size={typography.footnote.fontSize} />
      {hasTemperature && (
        <Text variant="footnote" scaling="fixed">
          {formatTemperature(forecast.tempC, tempUnit)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
