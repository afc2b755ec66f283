import type { EventColors } from '@alcove/shared/calendar/eventColors';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { getInitials } from '@alcove/shared/text/names';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { radii } from '../../theme';

const DISC_SIZE = 13;
const DISC_GAP = 1;
const DISC_PITCH = DISC_SIZE + DISC_GAP;

interface MemberInitialsProps {
  members: readonly RecordOf<'member'>[];
  eventColors: EventColors;
  maxWidth: number;
}

/** One disc a member. When they exceed `maxWidth`, the last disc counts the rest. */
export function MemberInitials({ members, eventColors, maxWidth }: MemberInitialsProps) {
  const discCount = Math.max(Math.floor(maxWidth / DISC_PITCH), 1);
  const labels = members.map(({ displayName }) => getInitials(displayName));
  if (labels.length > discCount) {
    const hiddenCount = labels.splice(discCount - 1).length;
    labels.push(`${labels.length > 0 ? '+' : ''}${hiddenCount}`);
  }
  return (
    <View style={styles.row}>
      {labels.map((label, index) => (
        <View key={index} style={[styles.disc, { backgroundColor: eventColors.text }]}>
          <Text variant="blockBadge" scaling="fixed" style={{ color: eventColors.fill }}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: DISC_GAP },
  disc: {
    minWidth: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1,
    borderRadius: radii.round,
  },
});
