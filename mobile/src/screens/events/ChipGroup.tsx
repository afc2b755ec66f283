import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormGroup } from '../../components/FormGroup';
import { spacing } from '../../theme';

export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <FormGroup label={label}>
      <View role="group" aria-label={label} style={styles.chips}>
        {children}
      </View>
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.sm },
});
