import { useLocalNow } from '@alcove/shared/react/calendarHooks';
import { CenteredPage } from '../components/CenteredPage';
import { formatTime } from '../locales/formatting';

export function FrameScreen() {
  return <CenteredPage title={formatTime(useLocalNow().minutes)} />;
}
