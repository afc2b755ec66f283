import { X } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { acquireWakeHold, duckVolume } from '../../device/overrideStore';
import type { SpeechInput } from '../browser/SpeechInput';
import type { Conversation } from '../Conversation';
import styles from './ConversationPanel.module.css';
import { PhaseIndicator } from './PhaseIndicator';
import { ProposalCard } from './ProposalCard';

const LONG_ANSWER_LENGTH = 60;
const ITEM_SEPARATOR = '\n• ';

interface ConversationPanelProps {
  conversation: Conversation;
  input: SpeechInput;
}

export function ConversationPanel({ conversation, input }: ConversationPanelProps) {
  const { t } = useTranslation('voice');
  const { phase, transcript, text, choices, proposals } = useStore(conversation.state);
  useEffect(() => acquireWakeHold(), []);
  useEffect(() => (phase === 'listening' ? duckVolume() : undefined), [phase]);

  const [proposal] = proposals;
  const [summary = '', ...items] = text.split(ITEM_SEPARATOR);
  const needsExamples = phase === 'listening' && !transcript && !proposal && choices.length === 0;
  const suggestions = needsExamples ? t('examples', { returnObjects: true }) : choices;
  return (
    <section aria-label={t('title')} className={styles.panel}>
      <header>
        <PhaseIndicator phase={phase} input={input} />
        <div className={styles.texts} aria-live="polite">
          {transcript && <p className={styles.transcript}>{t('transcript', { transcript })}</p>}
          <p className={styles.answer} data-long={summary.length > LONG_ANSWER_LENGTH}>
            {summary || t(phase === 'listening' ? 'listening' : 'thinking')}
          </p>
        </div>
        <button
          aria-label={t('close')}
          className={styles.close}
          onClick={() => conversation.close()}
        >
          <X size="2rem" />
        </button>
      </header>
      {items.length > 0 && (
        <ul className={styles.items} tabIndex={0}>
          {items.map((item, index) => (
            <li key={index}>{item}</li>
          ))}
        </ul>
      )}
      {proposal && (
        <ProposalCard
          action={proposal.action}
          remainingCount={proposals.length - 1}
          phase={phase}
          onDecide={(decision) => conversation.decideProposal(decision)}
        />
      )}
      {suggestions.length > 0 && (
        <div className={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <button key={suggestion} onClick={() => conversation.submitText(suggestion)}>
              {suggestion}
            </button>
          ))}
        </div>
      )}
    </section>
  );
}
