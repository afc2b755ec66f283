import { formatTemperature } from '@alcove/shared/calendar/weather';
import type { EventTime } from '@alcove/shared/contract/events';
import type { Place } from '@alcove/shared/contract/places';
import { useForecast } from '@alcove/shared/react/weatherHooks';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { getWeatherIconName } from './weatherIcons';

interface ForecastRowProps {
  place: Place;
  time: EventTime;
  onPress?: () => void;
}

export function ForecastRow({ place, time, onPress }: ForecastRowProps) {
  const { t } = useTranslation('weather');
  const unit = useTemperatureUnit();
  const forecast = useForecast({ time, event: { location: { text: place.name, place } } });
  const summary =
    forecast &&
    t('summary', {
      condition: t(`conditions.${forecast.code}`),
      temperature: formatTemperature(forecast.tempC, unit),
    });
  const icon = forecast ? getWeatherIconName(forecast) : 'thermometer-outline';
  return (
    <Row
      label={t('forecastFor', { town: place.name })}
      detail={summary}
      leading={<Icon name={icon} color={forecast ? 'accent' : 'secondary'} />}
      onPress={onPress}
    />
  );
}
