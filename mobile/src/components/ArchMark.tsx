import { ARCH_PATH } from '@alcove/shared/brand';
import { Path, Svg } from 'react-native-svg';
import { colors, type ColorName } from '../theme';

export function ArchMark({ size, color = 'accent' }: { size: number; color?: ColorName }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={ARCH_PATH} fill={colors[color]} />
    </Svg>
  );
}
