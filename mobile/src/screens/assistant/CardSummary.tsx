import { getCardContent, type CardDetail } from '@alcove/shared/assistant/cardContent';
import type { ProposedAction } from '@alcove/shared/contract/assistant';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatDate, formatTime } from '../../locales/formatting';
import { colors, radii, sizes, spacing } from '../../theme';

const ACTION_ICONS: Record<ProposedAction['kind'], IconName> = {
  event: 'calendar',
  listItems: 'list',
  chore: 'star',
  moveEvent: 'swap-horizontal',
  deleteEvent: 'trash',
  checkItems: 'checkbox',
  checkChore: 'checkbox',
};

const DETAIL_ICONS: Record<Exclude<CardDetail['kind'], 'category'>, IconName> = {
  date: 'calendar-clear-outline',
  time: 'time-outline',
  previous: 'arrow-undo-outline',
  repeat: 'repeat',
  location: 'location-outline',
  people: 'person-outline',
  points: 'star-outline',
};

interface CardSummaryProps {
  action: ProposedAction;
  isOpen: boolean;
  /** Nothing of the action is in effect, so only its title is shown. */
  isDiscarded: boolean;
}

export function CardSummary({ action, isOpen, isDiscarded }: CardSummaryProps) {
  const { t } = useTranslation('proposals');
  const { timeZone } = useHousehold();
  const today = useToday();
  const { heading, titles, details, color, warning } = getCardContent(action, {
    t,
    timeZone,
    today,
    formatDate,
    formatTime,
  });
  const openColor = action.kind === 'deleteEvent' ? 'danger' : 'accent';
  const headingColor = isOpen ? openColor : 'secondary';

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Icon name={ACTION_ICONS[action.kind]} color={headingColor} size={sizes.smallIcon} />
        <Text variant="hintStrong" color={headingColor} style={styles.text}>
          {heading}
        </Text>
      </View>
      {titles.map((title, index) => (
        <Text
          key={index}
          variant="heading"
          color={isDiscarded ? 'secondary' : 'text'}
          style={isDiscarded && styles.discarded}
        >
          {title}
        </Text>
      ))}
      {!isDiscarded &&
        details.map(({ kind, text }) => (
          <View key={kind} style={styles.row}>
            {kind === 'category' ? (
              <View style={[styles.swatch, { backgroundColor: color }]} />
            ) : (
              <Icon name={DETAIL_ICONS[kind]} color="secondary" size={sizes.smallIcon} />
            )}
            <Text
              variant="callout"
              color={kind === 'previous' ? 'secondary' : 'text'}
              style={styles.text}
            >
              {text}
            </Text>
          </View>
        ))}
      {isOpen && warning ? (
        <View style={[styles.row, styles.warning]}>
          <Icon name="warning" color="accent" size={sizes.smallIcon} />
          <Text variant="hintStrong" style={styles.text}>
            {warning}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  discarded: { textDecorationLine: 'line-through' },
  swatch: { width: sizes.smallIcon, height: sizes.smallIcon, borderRadius: radii.round },
  warning: { padding: spacing.sm, borderRadius: radii.sm, backgroundColor: colors.accentWash },
});
