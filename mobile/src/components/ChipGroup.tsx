import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { FormGroup } from './FormGroup';

interface ChipGroupProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

export function ChipGroup({ label, hint, children }: ChipGroupProps) {
  return (
    <FormGroup label={label} hint={hint}>
      <View role="group" aria-label={label} style={styles.chips}>
        {children}
      </View>
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.sm },
});
