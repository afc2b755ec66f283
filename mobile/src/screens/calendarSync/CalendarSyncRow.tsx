import { useRecords } from '@alcove/shared/react/syncHooks';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, type RowProps } from '../../components/Row';

/** Opens Calendar sync, after calling `onPress`. */
export function CalendarSyncRow({ leading, onPress }: Pick<RowProps, 'leading' | 'onPress'>) {
  const { t } = useTranslation('calendarSync');
  const navigation = useNavigation();
  const connectionCount = useRecords('calendarConnection').length;
  return (
    <Row
      label={t('title')}
      detail={t('summary', { count: connectionCount })}
      leading={leading}
      onPress={() => {
        onPress?.();
        navigation.navigate('CalendarSync');
      }}
    />
  );
}
