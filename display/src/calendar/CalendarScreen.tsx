import { useToday } from '@alcove/shared/react/calendarHooks';
import { CenteredPage } from '../components/CenteredPage';
import { formatDate } from '../locales/formatting';

export function CalendarScreen() {
  return <CenteredPage title={formatDate(useToday(), 'long')} />;
}
