import { Mic, MicOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { InputStatus } from '../browser/SpeechInput';
import styles from './StatusBadge.module.css';

/** Shows for as long as the microphone is open, or says why it is not. */
export function StatusBadge({ status }: { status: InputStatus | 'planRequired' | 'insecure' }) {
  const { t } = useTranslation('voice');
  const Icon = status === 'ready' || status === 'starting' ? Mic : MicOff;
  return (
    <p role="status" className={styles.badge} data-status={status}>
      <Icon size="1.15em" />
      {t(`status.${status}`)}
    </p>
  );
}
