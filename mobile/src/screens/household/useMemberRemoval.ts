import type { RecordOf } from '@alcove/shared/contract/resources';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useConfirm';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';

/** Returns a function that asks, removes the member and resolves to whether it did. */
export function useMemberRemoval() {
  const { t } = useTranslation('household', { keyPrefix: 'members' });
  const confirm = useConfirm();
  const submitChanges = useSubmitChanges();
  return async ({ id, displayName, role }: RecordOf<'member'>) => {
    const isConfirmed = await confirm({
      title: t('removeTitle', { name: displayName }),
      message: t(role === 'child' ? 'removeChild' : 'removeMember'),
      confirmLabel: t('removeConfirm'),
    });
    return isConfirmed && submitChanges([{ resource: 'member', id, action: 'delete' }]);
  };
}
