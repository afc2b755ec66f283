import { DEVICE_TYPES, type DeviceType } from '@alcove/shared/contract/roles';
import { useMutation } from '@tanstack/react-query';
import { CalendarDays, Image } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { CenteredPage } from '../components/CenteredPage';
import styles from './setup.module.css';

const TYPE_ICONS = { frame: <Image />, calendar: <CalendarDays /> };

export function TypeChooser({ onChoose }: { onChoose: (type: DeviceType) => Promise<void> }) {
  const { t } = useTranslation();
  const registration = useMutation({ mutationFn: onChoose, networkMode: 'always' });
  return (
    <CenteredPage title={t('setup.chooseTitle')}>
      <div className={styles.choices}>
        {DEVICE_TYPES.map((type) => (
          <button
            key={type}
            className={styles.choice}
            disabled={registration.isPending}
            onClick={() => registration.mutate(type)}
          >
            {TYPE_ICONS[type]}
            <strong>{t(`setup.${type}.name`)}</strong>
            {t(`setup.${type}.description`)}
          </button>
        ))}
      </div>
      {registration.isError && <p role="alert">{t('setup.registrationFailed')}</p>}
    </CenteredPage>
  );
}
