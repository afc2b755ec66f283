import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { formatTemperature } from '@alcove/shared/calendar/weather';
import type { Forecast } from '@alcove/shared/contract/weather';
import { useEventMembers } from '@alcove/shared/react/calendarHooks';
import { useForecast } from '@alcove/shared/react/weatherHooks';
import { getInitials } from '@alcove/shared/text/names';
import {
  Cloud,
  CloudDrizzle,
  CloudFog,
  CloudLightning,
  CloudMoon,
  CloudRain,
  CloudSun,
  Moon,
  Snowflake,
  Sun,
  type LucideIcon,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useDeviceSettings } from '../device/deviceHooks';
import styles from './event.module.css';

const DAY_ICONS: Record<Forecast['code'], LucideIcon> = {
  clear: Sun,
  partlyCloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  snow: Snowflake,
  thunder: CloudLightning,
};
const NIGHT_ICONS = { ...DAY_ICONS, clear: Moon, partlyCloudy: CloudMoon };

function ForecastBadge({ code, isDay, tempC }: Forecast) {
  const { t } = useTranslation('calendar');
  const { tempUnit } = useDeviceSettings();
  const ConditionIcon = (isDay ? DAY_ICONS : NIGHT_ICONS)[code];
  return (
    <span data-forecast className={styles.forecast}>
      <ConditionIcon role="img" aria-label={t(`conditions.${code}`)} size="1.1em" />
      {formatTemperature(tempC, tempUnit)}
    </span>
  );
}

/** The occurrence's forecast and the initials of the members that it is for. */
export function EventBadges({ occurrence }: { occurrence: Occurrence }) {
  const forecast = useForecast(occurrence);
  const members = useEventMembers(occurrence.event);
  return (
    <>
      {forecast && <ForecastBadge {...forecast} />}
      <span className={styles.members}>
        {members.map(({ id, displayName }) => (
          <span key={id} role="img" aria-label={displayName} className={styles.initials}>
            {getInitials(displayName)}
          </span>
        ))}
      </span>
    </>
  );
}
