import { ARCH_PATH } from '@alcove/shared/brand';
import type { ReactNode } from 'react';
import styles from './CenteredPage.module.css';

/** The layout of the set-up and waiting screens: the mark, a heading and their content. */
export function CenteredPage({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <div className={styles.page}>
      <svg aria-hidden viewBox="0 0 100 100" className={styles.mark}>
        <path d={ARCH_PATH} />
      </svg>
      <h1>{title}</h1>
      {children}
    </div>
  );
}
