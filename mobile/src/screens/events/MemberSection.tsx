import { useRecords } from '@alcove/shared/react/syncHooks';
import { sortByText } from '@alcove/shared/text/names';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Icon } from '../../components/Icon';
import { sizes } from '../../theme';
import type { EventFieldProps } from './eventFormSchema';

export function MemberSection({ control }: EventFieldProps) {
  const { t } = useTranslation('events');
  const members = sortByText(useRecords('member'), ({ displayName }) => displayName);
  const { value: memberIds, onChange } = useController({ control, name: 'memberIds' }).field;
  return (
    <ChipGroup label={t('members')}>
      {members.map(({ id, displayName }) => {
        const isSelected = memberIds.includes(id);
        const otherIds = memberIds.filter((memberId) => memberId !== id);
        return (
          <Chip
            key={id}
            label={displayName}
            leading={
              <Icon
                name={isSelected ? 'checkmark' : 'person-outline'}
                color={isSelected ? 'accent' : 'secondary'}
                size={sizes.smallIcon}
              />
            }
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherIds : [...otherIds, id])}
          />
        );
      })}
    </ChipGroup>
  );
}
