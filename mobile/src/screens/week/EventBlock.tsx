import type { Block } from '@alcove/shared/calendar/blockLayout';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { formatInstant } from '../../locales/formatting';
import { opacities, spacing } from '../../theme';
import { planBlockContent } from './blockContent';
import { ClippedText } from './ClippedText';
import { ForecastBadge } from './ForecastBadge';
import { getBlockFrame, type DayColumns } from './gridGeometry';
import { GridTouchable } from './GridTouchable';
import { MemberInitials } from './MemberInitials';
import { useOccurrenceAppearance } from './useOccurrenceAppearance';

interface EventBlockProps {
  block: Block;
  columns: DayColumns;
  isDragged: boolean;
}

export function EventBlock({ block, columns, isDragged }: EventBlockProps) {
  const { occurrence } = block;
  const { title, location } = occurrence.event;
  const { timeZone } = useHousehold();
  const { eventColors, members, forecast, buttonProps, surfaceStyle } =
    useOccurrenceAppearance(occurrence);
  const frame = getBlockFrame(block, columns);
  const content = planBlockContent(frame, {
    title,
    hasForecast: forecast !== undefined,
    hasMembers: members.length > 0,
    hasLocation: location !== null,
  });

  const renderDetail = (text: string | undefined) => (
    <Text variant="footnote" scaling="fixed" numberOfLines={1} style={{ color: eventColors.text }}>
      {text}
    </Text>
  );

  return (
    <GridTouchable
      {...buttonProps}
      style={[surfaceStyle, frame, content.padding, isDragged && styles.dragged]}
    >
      <ClippedText variant={content.titleVariant} color={eventColors.text}>
        {content.title}
      </ClippedText>
      <View style={styles.details}>
        {content.hasTime && renderDetail(formatInstant(occurrence.time.start, timeZone))}
        {content.hasForecast && forecast && (
          <ForecastBadge forecast={forecast} hasTemperature={content.hasTemperature} />
        )}
        {content.hasMembers && (
          <MemberInitials members={members} eventColors={eventColors} maxWidth={content.width} />
        )}
      </View>
      {content.hasLocation && renderDetail(location?.text)}
    </GridTouchable>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: 1,
    marginTop: 1,
  },
  dragged: { opacity: opacities.disabled },
});
