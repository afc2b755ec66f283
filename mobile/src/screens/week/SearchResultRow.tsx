import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { useEventColors, useToday } from '@alcove/shared/react/calendarHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { formatDate } from '../../locales/formatting';
import { radii, sizes, spacing } from '../../theme';
import { describeHours } from './describeOccurrence';

export function SearchResultRow({
  occurrence,
  onPress,
}: {
  occurrence: Occurrence;
  onPress: () => void;
}) {
  const { event, time, firstDate } = occurrence;
  const { timeZone } = useHousehold();
  const { edge } = useEventColors(event);
  const isThisYear = firstDate.startsWith(useToday().slice(0, 4));
  const details = [
    formatDate(firstDate, isThisYear ? 'short' : 'withYear'),
    describeHours(time, timeZone),
    event.location?.text,
  ];
  return (
    <Row
      label={event.title}
      detail={details.filter(Boolean).join(' · ')}
      leading={<View style={[styles.edge, { backgroundColor: edge }]} />}
      trailing={event.repeat && <Icon name="repeat" color="secondary" size={sizes.smallIcon} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  edge: {
    width: spacing.xs,
    alignSelf: 'stretch',
    marginLeft: spacing.xxs,
    borderRadius: radii.round,
  },
});
