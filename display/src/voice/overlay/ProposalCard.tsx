import { getCardContent, type CardDetail } from '@alcove/shared/assistant/cardContent';
import type { ProposedAction } from '@alcove/shared/contract/assistant';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import {
  Calendar,
  Clock,
  History,
  MapPin,
  Repeat,
  Star,
  Tag,
  TriangleAlert,
  Users,
  type LucideIcon,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatTime } from '../../locales/formatting';
import type { Decision, Phase } from '../Conversation';
import styles from './ProposalCard.module.css';

const DETAIL_ICONS: Record<CardDetail['kind'], LucideIcon> = {
  date: Calendar,
  time: Clock,
  previous: History,
  repeat: Repeat,
  location: MapPin,
  category: Tag,
  people: Users,
  points: Star,
};

interface ProposalCardProps {
  action: ProposedAction;
  /** The number of cards that follow this one. */
  remainingCount: number;
  phase: Phase;
  onDecide: (decision: Decision) => void;
}

export function ProposalCard({ action, remainingCount, phase, onDecide }: ProposalCardProps) {
  const { t } = useTranslation(['proposals', 'voice']);
  const { timeZone } = useHousehold();
  const today = useToday();
  const { heading, titles, details, color, warning } = getCardContent(action, {
    t,
    timeZone,
    today,
    formatDate,
    formatTime,
  });

  return (
    <article aria-label={heading} className={styles.card} style={{ borderLeftColor: color }}>
      <div className={styles.content} tabIndex={0}>
        <h2>{heading}</h2>
        <p className={styles.title}>{titles.join(', ')}</p>
        <ul className={styles.details}>
          {details.map(({ kind, text }) => {
            const Icon = DETAIL_ICONS[kind];
            return (
              <li key={kind}>
                <Icon size="1em" color={kind === 'category' ? color : undefined} />
                {text}
              </li>
            );
          })}
          {warning && (
            <li className={styles.warning}>
              <TriangleAlert size="1em" />
              {warning}
            </li>
          )}
        </ul>
      </div>
      <footer>
        <p>
          {phase === 'listening' && <span>{t('voice:decisionHint')}</span>}
          {remainingCount > 0 && (
            <span>{t('voice:remainingCards', { count: remainingCount })}</span>
          )}
        </p>
        <div className={styles.buttons}>
          {(['cancel', 'confirm'] as const).map((decision) => (
            <button
              key={decision}
              className={styles[decision]}
              disabled={phase === 'thinking'}
              onClick={() => onDecide(decision)}
            >
              {t(decision)}
            </button>
          ))}
        </div>
      </footer>
    </article>
  );
}
