import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme';
import { Icon, type IconName } from './Icon';

/** The leading picture of a row that stands for a thing, such as a device or a list. */
export function IconTile({ name }: { name: IconName }) {
  return (
    <View style={styles.tile}>
      <Icon name={name} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.accentWash,
  },
});
