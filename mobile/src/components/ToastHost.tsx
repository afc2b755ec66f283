import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../hooks/useBottomInset';
import { useToastStore } from '../store/toastStore';
import { sizes, spacing } from '../theme';
import { Banner } from './Banner';

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const bottom = useBottomInset() + sizes.floatingButton + spacing.lg;
  if (!toast) return null;
  return (
    <KeyboardStickyView style={[styles.host, { bottom }]}>
      <Banner {...toast} />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.md, right: spacing.md },
});
