import type { Forecast } from '@alcove/shared/contract/weather';
import type { IconName } from '../../components/Icon';

const WEATHER_ICONS: Record<Forecast['code'], { day: IconName; night?: IconName }> = {
  clear: { day: 'sunny', night: 'moon' },
  partlyCloudy: { day: 'partly-sunny', night: 'cloudy-night' },
  cloudy: { day: 'cloudy' },
  fog: { day: 'reorder-three' },
  drizzle: { day: 'rainy-outline' },
  rain: { day: 'rainy' },
  snow: { day: 'snow' },
  thunder: { day: 'thunderstorm' },
};

export function getWeatherIconName({ code, isDay }: Forecast): IconName {
  const { day, night = day } = WEATHER_ICONS[code];
  return isDay ? day : night;
}
