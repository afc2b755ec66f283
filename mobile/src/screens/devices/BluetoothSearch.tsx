import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showError } from '../../api/showError';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useServices } from '../../services/services';

export function BluetoothSearch({ onCodeFound }: { onCodeFound: (code: string) => void }) {
  const { t } = useTranslation(['devices', 'common']);
  const { bluetooth, openSystemSettings } = useServices();
  const search = useMutation({
    mutationFn: () => bluetooth.readPairingCode(),
    onSuccess: (result) => {
      if (result.status === 'found') onCodeFound(result.code);
    },
    onError: showError,
  });
  const status = search.data?.status;
  const settingsAction = { label: t('common:openSettings'), onPress: openSystemSettings };

  return (
    <>
      {status && (
        <Banner
          tone={status === 'found' ? 'neutral' : 'warning'}
          message={t(`bluetooth.${status}`)}
          action={status === 'denied' ? settingsAction : undefined}
        />
      )}
      <Button
        variant="link"
        icon="bluetooth"
        label={t(search.isPending ? 'bluetooth.searching' : 'bluetooth.search')}
        isLoading={search.isPending}
        onPress={() => search.mutate()}
      />
    </>
  );
}
