import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme';
import { Icon } from './Icon';

const DIAMETER = 26;

/** Decorative: the control around it supplies the checkbox role and state. */
export function CheckCircle({ isChecked }: { isChecked: boolean }) {
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" color="onAccent" size={sizes.smallIcon} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.control,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
