import { Pause } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import styles from './frame.module.css';
import { resumeFrame } from './frameControls';

export function PausedBadge() {
  const { t } = useTranslation('frame');
  return (
    <button className={styles.badge} onClick={resumeFrame}>
      <Pause size="1em" />
      {t('paused')}
    </button>
  );
}
