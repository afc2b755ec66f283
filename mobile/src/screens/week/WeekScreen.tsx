import type { DeviceTabProps } from '../../navigation/types';
import { WeekView } from './WeekView';

export function WeekScreen({ route }: DeviceTabProps) {
  return <WeekView deviceId={route.params.deviceId} />;
}
