import type { EventColors } from '@alcove/shared/calendar/eventColors';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { getInitials } from '@alcove/shared/text/names';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../theme';

const DISC_SIZE = 13;

interface MemberInitialsProps {
  members: readonly RecordOf<'member'>[];
  eventColors: EventColors;
}

export function MemberInitials({ members, eventColors }: MemberInitialsProps) {
  return (
    <View style={styles.row}>
      {members.map(({ id, displayName }) => (
        <View key={id} style={[styles.disc, { backgroundColor: eventColors.text }]}>
          <Text variant="blockBadge" scaling="fixed" style={{ color: eventColors.fill }}>
            {getInitials(displayName)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A disc that does not fit wraps out of view instead of being cut in half.
  row: {
    height: DISC_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: 1,
    overflow: 'hidden',
  },
  disc: {
    minWidth: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.round,
  },
});
