import type { Change } from '@alcove/shared/contract/changes';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../device/noticeStore';
import styles from './panels.module.css';

interface CheckRowProps {
  label: string;
  isChecked: boolean;
  /** The change that a touch submits. */
  toggleChange: Change;
  onToggle?: () => void;
}

export function CheckRow({ label, isChecked, toggleChange, onToggle }: CheckRowProps) {
  const { t } = useTranslation();
  const client = useSyncClient();

  function toggleCheck() {
    onToggle?.();
    client.submit([toggleChange]).catch(() => showNotice(t('changeNotSaved')));
  }

  return (
    <button role="checkbox" aria-checked={isChecked} className={styles.row} onClick={toggleCheck}>
      <span className={styles.checkbox}>{isChecked && <Check size="0.8em" strokeWidth={4} />}</span>
      <span className={styles.label}>{label}</span>
    </button>
  );
}
