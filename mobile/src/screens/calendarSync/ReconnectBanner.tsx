import { useRecord, useRecords, useSyncClient } from '@alcove/shared/react/syncHooks';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerProps } from '../../components/Banner';

/** Renders nothing unless a connection has expired. The user's own connections come first. */
export function ReconnectBanner({ style }: Pick<BannerProps, 'style'>) {
  const { t } = useTranslation('calendarSync');
  const navigation = useNavigation();
  const { actorId } = useSyncClient();
  const expired = useRecords('calendarConnection').filter(({ status }) => status === 'expired');
  const ownConnection = expired.find(({ userId }) => userId === actorId);
  const connection = ownConnection ?? expired[0];
  const member = useRecord('member', connection?.userId);
  if (!connection) return null;

  const values = { provider: t(`providers.${connection.provider}`), name: member?.displayName };
  const onPress = () => navigation.navigate('CalendarConnection', { connectionId: connection.id });
  return (
    <Banner
      tone="warning"
      icon="warning-outline"
      message={t(ownConnection ? 'banner.own' : 'banner.other', values)}
      action={ownConnection && { label: t('reconnect'), onPress }}
      style={style}
    />
  );
}
