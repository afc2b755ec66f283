import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../theme';

interface SwatchProps {
  color: string;
  size?: number;
  children?: ReactNode;
}

export function Swatch({ color, size = sizes.icon, children }: SwatchProps) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
