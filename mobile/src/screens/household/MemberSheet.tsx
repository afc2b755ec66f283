import { transferOwnershipEndpoint } from '@alcove/shared/contract/households';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { ActionRow } from './ActionRow';
import { useConfirmedAction } from './useConfirmedAction';
import { useMemberRemoval } from './useMemberRemoval';

interface MemberSheetProps {
  member: RecordOf<'member'>;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation('household', { keyPrefix: 'members' });
  const { api, householdId } = useSyncClient();
  const removeMember = useMemberRemoval();
  const request = { params: { id: householdId }, body: { memberId: member.id } };
  const transfer = useConfirmedAction(
    // The sheet also closes on failure, because it would cover the error.
    () => api.call(transferOwnershipEndpoint, request).finally(onClose),
    {
      title: t('makeOwnerTitle', { name: member.displayName }),
      message: t('makeOwnerMessage'),
      confirmLabel: t('makeOwner'),
    },
  );

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <ActionRow icon="key-outline" label={t('makeOwner')} {...transfer} />
      <ActionRow
        icon="person-remove-outline"
        label={t('remove')}
        isDestructive
        onPress={() => removeMember(member)}
      />
    </Sheet>
  );
}
