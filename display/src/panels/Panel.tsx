import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './panels.module.css';

interface PanelProps {
  title: string;
  remainingCount: number;
  children: ReactNode;
}

export function Panel({ title, remainingCount, children }: PanelProps) {
  const { t } = useTranslation('panels');
  return (
    <section aria-label={title} className={styles.panel}>
      <header className={styles.header}>
        <h2>{title}</h2>
        <span>{t('remaining', { count: remainingCount })}</span>
      </header>
      {children}
    </section>
  );
}
