import { useRecords } from '@alcove/shared/react/syncHooks';
import { sortByText } from '@alcove/shared/text/names';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../theme';
import { CalendarSyncRow } from '../calendarSync/CalendarSyncRow';
import { useWeekContext } from './weekContext';

/** As wide as an `Avatar`, so that the labels align. */
function LeadingIcon({ name }: { name: IconName }) {
  return (
    <View style={styles.leadingIcon}>
      <Icon name={name} color="accent" />
    </View>
  );
}

/** A toolbar button that opens the choice of whose events to show, and the way to Calendar sync. */
export function MemberFilter({ onChange }: { onChange: (memberId: string | undefined) => void }) {
  const { t } = useTranslation('week', { keyPrefix: 'filter' });
  const { filteredMember } = useWeekContext();
  const members = sortByText(useRecords('member'), ({ displayName }) => displayName);
  const [isOpen, setIsOpen] = useState(false);

  function renderOption(memberId: string | undefined, label: string, leading: ReactNode) {
    const isSelected = memberId === filteredMember?.id;
    return (
      <Row
        key={memberId}
        role="radio"
        aria-checked={isSelected}
        label={label}
        leading={leading}
        trailing={isSelected ? <Icon name="checkmark" color="accent" /> : null}
        onPress={() => {
          setIsOpen(false);
          onChange(memberId);
        }}
      />
    );
  }

  return (
    <>
      <Touchable
        aria-label={
          filteredMember ? t('showing', { name: filteredMember.displayName }) : t('title')
        }
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <View style={filteredMember && styles.capsule}>
          {filteredMember ? (
            <Text variant="hintStrong" color="onAccent" scaling="fixed" numberOfLines={1}>
              {filteredMember.displayName}
            </Text>
          ) : (
            <Icon name="people-outline" />
          )}
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title={t('title')} onClose={() => setIsOpen(false)}>
          {renderOption(undefined, t('everyone'), <LeadingIcon name="people-outline" />)}
          {members.map(({ id, displayName }) =>
            renderOption(id, displayName, <Avatar name={displayName} />),
          )}
          <View style={styles.separator} />
          <CalendarSyncRow
            leading={<LeadingIcon name="sync-outline" />}
            onPress={() => setIsOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    maxWidth: '25%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  capsule: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  leadingIcon: { width: spacing.xl, alignItems: 'center' },
  separator: { height: 1, marginVertical: spacing.sm, backgroundColor: colors.border },
});
