import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { colors } from '../../theme';

interface ActionRowProps {
  label: string;
  detail?: string;
  icon: IconName;
  isDestructive?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** A row that performs an action instead of opening a screen. */
export function ActionRow({ icon, isDestructive, isLoading, onPress, ...props }: ActionRowProps) {
  const color = isDestructive ? 'danger' : 'accent';
  return (
    <Row
      {...props}
      aria-busy={isLoading}
      labelColor={color}
      leading={<Icon name={icon} color={color} />}
      trailing={isLoading ? <ActivityIndicator aria-hidden color={colors.secondary} /> : null}
      onPress={isLoading ? undefined : onPress}
    />
  );
}
