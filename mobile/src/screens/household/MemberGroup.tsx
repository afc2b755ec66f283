import type { RecordOf } from '@alcove/shared/contract/resources';
import { useRecords, useSyncClient } from '@alcove/shared/react/syncHooks';
import { sortByText } from '@alcove/shared/text/names';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { FormGroup } from '../../components/FormGroup';
import { Row } from '../../components/Row';
import { useIsOwner } from '../../hooks/useIsOwner';
import { ActionRow } from './ActionRow';
import { MemberSheet } from './MemberSheet';

const ROLE_ORDER = ['owner', 'member', 'child'];

export function MemberGroup() {
  const { t } = useTranslation('household', { keyPrefix: 'members' });
  const navigation = useNavigation();
  const { actorId } = useSyncClient();
  const isOwner = useIsOwner();
  const [selectedId, setSelectedId] = useState<string>();
  const membersByName = sortByText(useRecords('member'), ({ displayName }) => displayName);
  const members = ROLE_ORDER.flatMap((role) =>
    membersByName.filter((member) => member.role === role),
  );
  const selectedMember = members.find(({ id }) => id === selectedId);

  function openMember({ id, role }: RecordOf<'member'>) {
    if (id === actorId || role === 'child') navigation.navigate('MemberEditor', { memberId: id });
    else setSelectedId(id);
  }

  function renderMember(member: RecordOf<'member'>) {
    const { id, displayName: name, role } = member;
    return (
      <Row
        key={id}
        leading={<Avatar name={name} />}
        label={id === actorId ? t('self', { name }) : name}
        detail={t(`roles.${role}`)}
        onPress={isOwner || id === actorId ? () => openMember(member) : undefined}
      />
    );
  }

  return (
    <>
      <FormGroup label={t('title')}>
        {members.map(renderMember)}
        {isOwner && (
          <ActionRow
            icon="add"
            label={t('addChild')}
            onPress={() => navigation.navigate('MemberEditor', {})}
          />
        )}
      </FormGroup>
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedId(undefined)} />
      )}
    </>
  );
}
