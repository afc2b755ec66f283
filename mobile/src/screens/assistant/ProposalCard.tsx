import type { Proposal, ProposalDecision } from '@alcove/shared/contract/assistant';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, radii, sizes, spacing } from '../../theme';
import { CardSummary } from './CardSummary';
import { useLiveProposal } from './useLiveProposal';
import { useIsDeciding, useProposalDecision } from './useProposalDecision';
import { useProposalLinks } from './useProposalLinks';

interface ProposalCardProps {
  proposal: Proposal;
  deviceId: string;
  onDecide: () => void;
}

export function ProposalCard({ proposal: storedProposal, deviceId, onDecide }: ProposalCardProps) {
  const { t } = useTranslation(['proposals', 'assistant', 'common']);
  const proposal = useLiveProposal(storedProposal);
  const { openResult, openEditor } = useProposalLinks(proposal, deviceId);
  const { mutate, isPending, variables } = useProposalDecision(deviceId);
  const { id, status, action } = proposal;
  // The copy receives a card's own changes just before the card receives its status.
  const isDeciding = useIsDeciding(id);
  const isOpen = status === 'open' && (isDeciding || !proposal.hasTargetChanged);
  const isConfirmed = status === 'confirmed';

  const getDecisionProps = (decision: ProposalDecision) => ({
    isLoading: isPending && variables.decision === decision,
    disabled: isPending && variables.decision !== decision,
    onPress() {
      onDecide();
      mutate({ id, decision });
    },
  });

  return (
    <View testID="proposalCard" style={[styles.card, isOpen && styles.openCard]}>
      <CardSummary action={action} isOpen={isOpen} isDiscarded={!isOpen && !isConfirmed} />
      {isOpen ? (
        <View style={styles.footer}>
          <Button
            variant="secondary"
            label={t('cancel')}
            style={styles.button}
            {...getDecisionProps('cancel')}
          />
          {openEditor && (
            <Button
              variant="secondary"
              label={t('common:edit')}
              disabled={isPending}
              style={styles.button}
              onPress={openEditor}
            />
          )}
          <Button
            label={t('confirm')}
            style={[styles.button, styles.confirm]}
            {...getDecisionProps('confirm')}
          />
        </View>
      ) : (
        <View style={styles.footer}>
          {isConfirmed && <Icon name="checkmark-circle" color="success" />}
          <Text
            aria-live="polite"
            variant={isConfirmed ? 'calloutStrong' : 'hint'}
            color={isConfirmed ? 'text' : 'secondary'}
            style={styles.status}
          >
            {t(status === 'open' ? 'assistant:targetChanged' : status)}
          </Text>
          {/* View takes Confirm's position, so that a second tap on Confirm cannot undo it. */}
          {isConfirmed && (
            <Button
              variant="link"
              label={t('common:undo')}
              style={styles.button}
              {...getDecisionProps('undo')}
            />
          )}
          {(isConfirmed || (status === 'open' && action.kind === 'moveEvent')) && (
            <Button
              variant="secondary"
              label={t('assistant:view')}
              style={styles.button}
              onPress={openResult}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.inset,
    padding: spacing.inset,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  openCard: { borderColor: colors.control },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  button: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.inset },
  confirm: { flexGrow: 1 },
  status: { flex: 1 },
});
