import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface DateRowProps {
  label: string;
  errorMessage?: string;
  /** The `DateTimeButton`s. They wrap under the label when the row is too narrow. */
  children: ReactNode;
}

export function DateRow({ label, errorMessage, children }: DateRowProps) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text>{label}</Text>
        <View style={styles.buttons}>{children}</View>
      </View>
      <ErrorText message={errorMessage} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.xs + spacing.xxs, paddingLeft: spacing.inset },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.xs + spacing.xxs, marginLeft: 'auto' },
  error: { paddingVertical: spacing.xs },
});
