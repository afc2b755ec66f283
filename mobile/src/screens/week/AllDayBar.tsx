import type { Bar } from '@alcove/shared/calendar/barLayout';
import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../locales/formatting';
import { showToast } from '../../store/toastStore';
import { colors, radii, spacing } from '../../theme';
import { ClippedText } from './ClippedText';
import { ForecastBadge } from './ForecastBadge';
import { getBarFrame, type DayColumns } from './gridGeometry';
import { GridTouchable } from './GridTouchable';
import { MemberInitials } from './MemberInitials';
import { useOccurrenceAppearance } from './useOccurrenceAppearance';

const MIN_DETAILED_WIDTH = 90;
const INITIALS_WIDTH_SHARE = 0.25;

interface AllDayBarProps {
  bar: Bar;
  columns: DayColumns;
}

function EventBar({ bar, columns, occurrence }: AllDayBarProps & { occurrence: Occurrence }) {
  const { eventColors, members, forecast, buttonProps, surfaceStyle } =
    useOccurrenceAppearance(occurrence);
  const frame = getBarFrame(bar, columns);
  const isWide = frame.width >= MIN_DETAILED_WIDTH;
  return (
    <GridTouchable
      {...buttonProps}
      style={[surfaceStyle, frame, styles.bar, isWide && styles.wide]}
    >
      <View style={styles.title}>
        <ClippedText variant="blockTitleCompact" color={eventColors.text}>
          {bar.title}
        </ClippedText>
      </View>
      {forecast && <ForecastBadge forecast={forecast} hasTemperature={isWide} />}
      {isWide && members.length > 0 && (
        <MemberInitials
          members={members}
          eventColors={eventColors}
          maxWidth={frame.width * INITIALS_WIDTH_SHARE}
        />
      )}
    </GridTouchable>
  );
}

/** A holiday has no editor, so pressing it shows its whole name. */
function HolidayBar({ bar, columns }: AllDayBarProps) {
  const { t } = useTranslation('week');
  const frame = getBarFrame(bar, columns);
  const message = t('holiday', { name: bar.title, date: formatDate(bar.firstDate, 'long') });
  return (
    <GridTouchable
      aria-label={message}
      onPress={() => showToast({ icon: 'flag-outline', message })}
      style={[styles.holiday, frame, styles.bar]}
    >
      <View style={styles.title}>
        <ClippedText variant="blockTitleCompact" color={colors.text}>
          {bar.title}
        </ClippedText>
      </View>
    </GridTouchable>
  );
}

export function AllDayBar(props: AllDayBarProps) {
  const { occurrence } = props.bar;
  return occurrence ? <EventBar {...props} occurrence={occurrence} /> : <HolidayBar {...props} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, paddingLeft: spacing.xxs },
  wide: { paddingRight: spacing.xxs },
  title: { flex: 1, overflow: 'hidden' },
  holiday: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radii.xs,
  },
});
