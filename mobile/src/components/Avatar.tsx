import { getInitials } from '@alcove/shared/text/names';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';

export function Avatar({ name }: { name: string }) {
  return (
    <View aria-hidden style={styles.disc}>
      <Text variant="hintStrong" color="accent" scaling="fixed">
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentWash,
  },
});
