import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { formatTemperature } from '@alcove/shared/calendar/weather';
import { useEventColors, useEventMembers } from '@alcove/shared/react/calendarHooks';
import { useHousehold, useRecord } from '@alcove/shared/react/syncHooks';
import { useForecast } from '@alcove/shared/react/weatherHooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';
import { describeDates, describeHours } from './describeOccurrence';
import { EDGE_WIDTH } from './gridGeometry';
import { useWeekContext } from './weekContext';

/** Returns what blocks and bars both show of an occurrence, and the props of its button. */
export function useOccurrenceAppearance(occurrence: Occurrence) {
  const { t } = useTranslation('weather');
  const { event, time } = occurrence;
  const { timeZone } = useHousehold();
  const { tempUnit, highlightedOccurrenceId, openOccurrence } = useWeekContext();
  const category = useRecord('category', event.categoryId);
  const eventColors = useEventColors(event);
  const members = useEventMembers(event);
  const forecast = useForecast(occurrence);

  const labelParts = [
    event.title,
    describeDates(occurrence),
    describeHours(time, timeZone),
    event.location?.text,
    category?.name,
    ...members.map(({ displayName }) => displayName),
    forecast && t(`conditions.${forecast.code}`),
    forecast && formatTemperature(forecast.tempC, tempUnit),
  ];
  return {
    eventColors,
    members,
    forecast,
    buttonProps: {
      'aria-label': labelParts.filter(Boolean).join(', '),
      onPress: () => openOccurrence(occurrence),
    },
    surfaceStyle: [
      styles.surface,
      { backgroundColor: eventColors.fill, borderLeftColor: eventColors.edge },
      occurrence.id === highlightedOccurrenceId && styles.highlighted,
    ],
  };
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    overflow: 'hidden',
    borderLeftWidth: EDGE_WIDTH,
    borderRadius: radii.xs,
  },
  highlighted: { zIndex: 1, outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.accent },
});
