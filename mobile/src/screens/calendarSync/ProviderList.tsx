import { CALENDAR_PROVIDERS, isOAuthProvider } from '@alcove/shared/contract/calendarConnections';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { FormGroup } from '../../components/FormGroup';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { colors } from '../../theme';
import { PROVIDER_ICONS } from './providerIcons';
import { useConnectionsQuery } from './useConnectionsQuery';
import { useConnectProvider } from './useConnectProvider';

export function ProviderList() {
  const { t } = useTranslation('calendarSync');
  const oauthRequests = useConnectionsQuery().data?.oauthRequests;
  const { connectProvider, pendingProvider } = useConnectProvider();
  const spinner = <ActivityIndicator aria-label={t('form.connecting')} color={colors.accent} />;

  return (
    <FormGroup label={t('addCalendar')} hint={t('intro')}>
      {CALENDAR_PROVIDERS.map((provider) => {
        const isAvailable = !isOAuthProvider(provider) || oauthRequests?.[provider] !== null;
        const color = isAvailable ? 'text' : 'secondary';
        return (
          <Row
            key={provider}
            label={t(`providers.${provider}`)}
            labelColor={color}
            detail={t(isAvailable ? `providerHints.${provider}` : 'notConfigured')}
            leading={<Icon name={PROVIDER_ICONS[provider]} color={color} />}
            trailing={provider === pendingProvider ? spinner : undefined}
            onPress={isAvailable ? () => connectProvider(provider) : undefined}
          />
        );
      })}
    </FormGroup>
  );
}
