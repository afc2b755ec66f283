import type { LocalDate } from '@alcove/shared/calendar/dates';
import type { ChoreRow } from '@alcove/shared/chores/choreChart';
import { buildChoreCheckChange } from '@alcove/shared/chores/choreChecks';
import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckCircle } from '../../components/CheckCircle';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import { formatDate } from '../../locales/formatting';
import { colors, radii, sizes, spacing } from '../../theme';

export function ChoreWeekRow({ chore, cells, today }: ChoreRow & { today: LocalDate }) {
  const { t } = useTranslation('chores');
  const navigation = useNavigation();
  const submitChanges = useSubmitChanges();
  const { id: choreId, title, points } = chore;

  function setChecked(date: LocalDate, isDone: boolean) {
    void Haptics.selectionAsync();
    void submitChanges([buildChoreCheckChange(chore, date, isDone)]);
  }

  return (
    <View>
      <Row
        label={title}
        value={t('pointCount', { count: points })}
        onPress={() => navigation.navigate('ChoreEditor', { choreId })}
      />
      <View style={styles.cells}>
        {cells.map(({ date, status }) =>
          status === 'unscheduled' ? (
            <View key={date} style={styles.cell}>
              <View style={styles.dot} />
            </View>
          ) : (
            <Touchable
              key={date}
              role="checkbox"
              aria-checked={status === 'done'}
              aria-label={t('cell', { title, weekday: formatDate(date, 'weekdayLong') })}
              onPress={() => setChecked(date, status === 'due')}
              style={[styles.cell, date === today && styles.today]}
            >
              <CheckCircle isChecked={status === 'done'} />
            </Touchable>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', paddingHorizontal: spacing.xxs, paddingBottom: spacing.sm },
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  today: { borderRadius: radii.md, backgroundColor: colors.accentWash },
  dot: {
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.rim,
  },
});
