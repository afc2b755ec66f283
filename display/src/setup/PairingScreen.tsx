import { createApiClient } from '@alcove/shared/api/client';
import { PAIRING_CODE_LENGTH, pollPairingEndpoint } from '@alcove/shared/contract/devices';
import { classifyFailure } from '@alcove/shared/sync/failures';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { CenteredPage } from '../components/CenteredPage';
import { useServices } from '../services';
import type { Registration } from './registration';
import styles from './setup.module.css';

const POLL_INTERVAL_MS = 1000;
const GROUP_LENGTH = PAIRING_CODE_LENGTH / 2;

interface PairingScreenProps {
  registration: Registration;
  onPaired: (householdId: string) => Promise<void>;
  onSecretRevoked: () => Promise<void>;
  onChangeType: () => void;
}

export function PairingScreen({
  registration,
  onPaired,
  onSecretRevoked,
  onChangeType,
}: PairingScreenProps) {
  const { t } = useTranslation();
  const { apiUrl } = useServices();

  async function pollPairingCode(): Promise<string | null> {
    try {
      const pairing = await createApiClient({ baseUrl: apiUrl, token: registration.secret }).call(
        pollPairingEndpoint,
      );
      if (pairing.status === 'unpaired') return pairing.code;
      await onPaired(pairing.householdId);
    } catch (error) {
      if (classifyFailure(error) !== 'accessLost') throw error;
      await onSecretRevoked();
    }
    return null;
  }

  const { data: code, isError } = useQuery({
    queryKey: ['pairingCode', registration.deviceId],
    queryFn: pollPairingCode,
    refetchInterval: POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });

  return (
    <CenteredPage title={t(`setup.${registration.type}.pairTitle`)}>
      <output aria-label={t('setup.code')} className={styles.code}>
        {code && !isError
          ? `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`
          : '···· ····'}
      </output>
      <p>{t(isError ? 'reconnecting' : 'setup.instructions')}</p>
      <button className={styles.link} onClick={onChangeType}>
        {t('setup.changeType')}
      </button>
    </CenteredPage>
  );
}
