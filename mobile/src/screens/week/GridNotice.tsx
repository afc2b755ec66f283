import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../theme';

/** A line of text that floats over the top of the grid and lets touches through. */
export function GridNotice({ message }: { message: string }) {
  return (
    <View style={styles.notice}>
      <Text variant="hint" centered aria-live="polite">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.rim,
    borderRadius: radii.lg,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
});
