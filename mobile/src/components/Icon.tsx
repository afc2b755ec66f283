import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, sizes, type ColorName } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it supplies the accessible name. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
