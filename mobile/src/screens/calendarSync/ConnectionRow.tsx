import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { formatDate, formatTime } from '../../locales/formatting';
import { PROVIDER_ICONS } from './providerIcons';
import { useConnectionsQuery } from './useConnectionsQuery';

interface ConnectionRowProps {
  connection: RecordOf<'calendarConnection'>;
  onPress?: () => void;
}

export function ConnectionRow({ connection, onPress }: ConnectionRowProps) {
  const { t } = useTranslation('calendarSync');
  const { timeZone } = useHousehold();
  const today = useToday();
  const details = useConnectionsQuery().data?.connections.find(({ id }) => id === connection.id);
  const { provider, accountName, status, skippedEventCount } = connection;

  function describeLastSync(lastSyncAt: string | null): string {
    if (!lastSyncAt) return t('status.never');
    const { date, minutes } = toLocalDateTime(Date.parse(lastSyncAt), timeZone);
    const values = { date: formatDate(date, 'monthDay'), time: formatTime(minutes) };
    return t(date === today ? 'status.today' : 'status.earlier', values);
  }

  const lines = [
    status !== 'ok' && t(`status.${status}`),
    details && describeLastSync(details.lastSyncAt),
    details?.calendars.every(({ isShown }) => !isShown) && t('status.noneShown'),
    skippedEventCount > 0 && t('status.skipped', { count: skippedEventCount }),
  ];
  return (
    <Row
      label={accountName}
      detail={lines.filter(Boolean).join('\n')}
      leading={<IconTile name={PROVIDER_ICONS[provider]} />}
      trailing={status !== 'ok' && onPress ? <Icon name="warning" color="accent" /> : undefined}
      onPress={onPress}
    />
  );
}
