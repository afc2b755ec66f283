import {
  fromWeekIndex,
  toWeekIndex,
  type DateRange,
  type LocalDate,
} from '@alcove/shared/calendar/dates';
import { dateSchema } from '@alcove/shared/contract/primitives';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../locales/formatting';
import { useServices } from '../../services/services';
import { sizes, spacing } from '../../theme';
import { useTimeZoneNote } from '../household/useTimeZoneNote';
import type { WeekPager } from './useWeekPager';

function describeMonths({ firstDate, lastDate }: DateRange): string {
  const firstMonth = formatDate(firstDate, 'monthShort');
  return firstMonth === formatDate(lastDate, 'monthShort')
    ? formatDate(firstDate, 'monthYear')
    : `${firstMonth} – ${formatDate(lastDate, 'monthShortYear')}`;
}

interface WeekToolbarProps {
  pager: WeekPager;
  /** Where the date picker opens. */
  defaultDate: LocalDate;
  /** Further buttons, before the paging buttons. */
  children: ReactNode;
}

export function WeekToolbar({
  pager: { weekIndex, showWeek },
  defaultDate,
  children,
}: WeekToolbarProps) {
  const { t } = useTranslation('week');
  const { DateTimePicker } = useServices();
  const [pickerDate, setPickerDate] = useState(defaultDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeZoneNote = useTimeZoneNote();
  const months = describeMonths(fromWeekIndex(weekIndex));

  function openPicker() {
    setPickerDate(defaultDate);
    setIsPickerOpen(true);
  }

  function showDate(date: LocalDate) {
    if (!dateSchema.safeParse(date).success) return;
    setPickerDate(date);
    showWeek(toWeekIndex(date));
  }

  return (
    <View style={styles.toolbar}>
      <Touchable
        aria-label={[t('goToDate'), months, timeZoneNote].filter(Boolean).join(', ')}
        onPress={openPicker}
        style={styles.months}
      >
        <View style={styles.monthsText}>
          <Text variant="heading" scaling="fixed" numberOfLines={1}>
            {months}
          </Text>
          {timeZoneNote ? (
            <Text variant="footnote" color="secondary" scaling="fixed" numberOfLines={1}>
              {timeZoneNote}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-down" color="accent" size={sizes.smallIcon} />
      </Touchable>
      {children}
      <IconButton
        icon="chevron-back"
        label={t('previousWeek')}
        onPress={() => showWeek(weekIndex - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('nextWeek')}
        onPress={() => showWeek(weekIndex + 1)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          label={t('goToDate')}
          value={pickerDate}
          onChange={showDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  months: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
  monthsText: { flexShrink: 1 },
});
