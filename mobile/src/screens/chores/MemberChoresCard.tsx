import type { LocalDate } from '@alcove/shared/calendar/dates';
import type { MemberChores } from '@alcove/shared/chores/choreChart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { FormGroup } from '../../components/FormGroup';
import { Text } from '../../components/Text';
import { formatDate } from '../../locales/formatting';
import { spacing } from '../../theme';
import { ChoreWeekRow } from './ChoreWeekRow';

export function MemberChoresCard({
  member,
  rows,
  earnedPoints,
  possiblePoints,
  today,
}: MemberChores & { today: LocalDate }) {
  const { t } = useTranslation('chores');
  return (
    <View role="group" aria-label={member.displayName}>
      <FormGroup>
        <View>
          <View style={styles.header}>
            <Avatar name={member.displayName} />
            <View style={styles.summary}>
              <Text role="heading" variant="heading" numberOfLines={1} style={styles.name}>
                {member.displayName}
              </Text>
              <Text aria-live="polite" variant="calloutStrong" color="accent">
                {t('total', { earned: earnedPoints, count: possiblePoints })}
              </Text>
            </View>
          </View>
          <View aria-hidden style={styles.weekdays}>
            {rows[0]?.cells.map(({ date }) => (
              <Text
                key={date}
                variant={date === today ? 'hintStrong' : 'hint'}
                color={date === today ? 'accent' : 'secondary'}
                scaling="fixed"
                centered
                style={styles.fill}
              >
                {formatDate(date, 'weekdayShort')}
              </Text>
            ))}
          </View>
        </View>
        {rows.map((row) => (
          <ChoreWeekRow key={row.chore.id} today={today} {...row} />
        ))}
      </FormGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.inset },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, maxWidth: '100%' },
  weekdays: { flexDirection: 'row', paddingHorizontal: spacing.xxs, paddingBottom: spacing.sm },
});
