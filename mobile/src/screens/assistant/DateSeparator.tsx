import { formatFullDate } from '@alcove/shared/assistant/cardContent';
import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { formatDate } from '../../locales/formatting';
import { spacing } from '../../theme';

interface DateSeparatorProps {
  createdAt: string;
  previousCreatedAt: string | undefined;
}

/** Dates the first message of each day, which shows what "tomorrow" meant in an old reply. */
export function DateSeparator({ createdAt, previousCreatedAt }: DateSeparatorProps) {
  const { t } = useTranslation('assistant');
  const { timeZone } = useHousehold();
  const today = useToday();
  const getDate = (instant: string) => toLocalDateTime(Date.parse(instant), timeZone).date;
  const date = getDate(createdAt);
  if (previousCreatedAt && getDate(previousCreatedAt) === date) return null;
  return (
    <Text variant="hintStrong" color="secondary" style={styles.separator}>
      {date === today ? t('today') : formatFullDate(date, { formatDate, today })}
    </Text>
  );
}

const styles = StyleSheet.create({ separator: { marginTop: spacing.lg, textAlign: 'center' } });
