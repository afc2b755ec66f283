import type { EditScope } from '@alcove/shared/calendar/seriesEdits';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';

const SCOPE_ICONS = {
  this: 'today-outline',
  following: 'arrow-forward-outline',
  all: 'repeat-outline',
} as const;

export interface ScopeSheetProps {
  action: 'update' | 'delete';
  scopes: readonly EditScope[];
  /** Receives undefined when the sheet is dismissed. */
  onSelect: (scope: EditScope | undefined) => void;
}

export function ScopeSheet({ action, scopes, onSelect }: ScopeSheetProps) {
  const { t } = useTranslation('events');
  const color = action === 'delete' ? 'danger' : 'text';
  return (
    <Sheet title={t(`scope.${action}`)} onClose={() => onSelect(undefined)}>
      {scopes.map((scope) => (
        <Row
          key={scope}
          label={t(`scope.${scope}`)}
          labelColor={color}
          leading={<Icon name={SCOPE_ICONS[scope]} color={color} />}
          trailing={null}
          onPress={() => onSelect(scope)}
        />
      ))}
    </Sheet>
  );
}
