import { formatTemperature, getWeatherCondition, type WeatherCondition } from '@alcove/shared/calendar/weather';
import type { Forecast } from '@alcove/shared/contract/weather';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing, typography } from '../../theme';
import { useWeekContext } from './weekContext';

const DAY_ICONS: Record<WeatherCondition, IconName> = {
  clear: 'sunny',
  partlyCloudy: 'partly-sunny',
  cloudy: 'cloudy',
  fog: 'reorder-three',
  drizzle: 'rainy-outline',
  rain: 'rainy',
  snow: 'snow',
  thunder: 'thunderstorm',
};
const NIGHT_ICONS: typeof DAY_ICONS = { ...DAY_ICONS, clear: 'moon', partlyCloudy: 'cloudy-night' };

interface ForecastBadgeProps {
  forecast: Forecast;
  hasTemperature: boolean;
}

export function ForecastBadge({ forecast: { code, isDay, tempC }, hasTemperature }: ForecastBadgeProps) {
  const { tempUnit } = useWeekContext();
  const icon = (isDay ? DAY_ICONS : NIGHT_ICONS)[getWeatherCondition(code)];
  return (
    <View testID="forecast" style={styles.badge}>
      <Icon name={icon} size={typography.blockDetail.fontSize} />
      {hasTemperature && (
        <Text variant="blockDetail" scaling="fixed">
          {formatTemperature(tempC, tempUnit)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
