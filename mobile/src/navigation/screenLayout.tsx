import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncIndicator } from '../components/SyncIndicator';
import { ToastHost } from '../components/ToastHost';

// Toasts are drawn inside the focused screen, because a native modal covers the app's root view.
function ScreenLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <View style={styles.fill}>
      {isFocused && <SyncIndicator />}
      <View style={styles.fill}>{children}</View>
      {isFocused && <ToastHost />}
    </View>
  );
}

export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenLayout>{children}</ScreenLayout>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
