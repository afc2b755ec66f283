import { buildItemUpdate } from '@alcove/shared/lists/itemChanges';
import type { ListItem } from '@alcove/shared/lists/positions';
import { useTranslation } from 'react-i18next';
import { CheckRow } from './CheckRow';
import { Panel } from './Panel';
import styles from './panels.module.css';

const MAX_ROW_COUNT = 50;

interface ListPanelProps {
  name: string;
  items: readonly ListItem[];
  onToggleItem: (itemId: string) => void;
}

export function ListPanel({ name, items, onToggleItem }: ListPanelProps) {
  const { t } = useTranslation('panels');
  return (
    <Panel title={name} remainingCount={items.filter(({ done }) => !done).length}>
      {items.slice(0, MAX_ROW_COUNT).map(({ id, text, done }) => (
        <CheckRow
          key={id}
          label={text}
          isChecked={done}
          toggleChange={buildItemUpdate(id, { done: !done })}
          onToggle={() => onToggleItem(id)}
        />
      ))}
      {items.length > MAX_ROW_COUNT && (
        <p className={styles.more}>{t('more', { count: items.length - MAX_ROW_COUNT })}</p>
      )}
    </Panel>
  );
}
