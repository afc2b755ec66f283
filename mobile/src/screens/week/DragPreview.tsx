import { fitSpanToGrid, getMinuteSpan } from '@alcove/shared/calendar/blockLayout';
import { isDateInRange, listDates } from '@alcove/shared/calendar/dates';
import { SNAP_MINUTES, type DragHandle } from '@alcove/shared/calendar/dragTimes';
import { getCoveredDates } from '@alcove/shared/calendar/eventTimes';
import type { EventTime } from '@alcove/shared/contract/events';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { planBlockContent } from './blockContent';
import type { GridLayout } from './blockGrab';
import { ClippedText } from './ClippedText';
import { getBlockFrame, GRID_BOUNDS, GUTTER_WIDTH } from './gridGeometry';

const KNOB_SIZE = 12;
const PREVIEW_BOUNDS = { ...GRID_BOUNDS, minBlockMinutes: SNAP_MINUTES };

interface DragPreviewProps {
  layout: GridLayout;
  title: string;
  time: EventTime;
  handle: DragHandle;
}

/** Shows where the dragged event will land. */
export function DragPreview({
  layout: { week, columns, timeZone },
  title,
  time,
  handle,
}: DragPreviewProps) {
  const coveredDates = getCoveredDates(time, timeZone);
  const knobDate = handle === 'start' ? coveredDates.firstDate : coveredDates.lastDate;

  return listDates(week)
    .filter((date) => isDateInRange(date, coveredDates))
    .map((date) => {
      const span = fitSpanToGrid(getMinuteSpan(time, date, timeZone), PREVIEW_BOUNDS);
      const frame = getBlockFrame({ ...span, date, left: 0, width: 1 }, columns);
      const content = planBlockContent(frame, { title });
      return (
        <View key={date} aria-hidden style={[styles.preview, frame]}>
          <View style={styles.title}>
            <ClippedText variant={content.titleVariant} color={colors.onAccent}>
              {content.title}
            </ClippedText>
          </View>
          {handle !== 'body' && date === knobDate && <View style={[styles.knob, styles[handle]]} />}
        </View>
      );
    });
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    marginLeft: GUTTER_WIDTH,
    borderRadius: radii.xs,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  title: { flex: 1, paddingTop: 1, paddingLeft: spacing.xs, overflow: 'hidden' },
  knob: {
    position: 'absolute',
    alignSelf: 'center',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  start: { top: -KNOB_SIZE / 2 },
  end: { bottom: -KNOB_SIZE / 2 },
});
