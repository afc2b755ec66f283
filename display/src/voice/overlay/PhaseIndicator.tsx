import { ARCH_PATH } from '@alcove/shared/brand';
import { Mic } from 'lucide-react';
import { useStore } from 'zustand';
import type { SpeechInput } from '../browser/SpeechInput';
import type { Phase } from '../Conversation';
import styles from './PhaseIndicator.module.css';

/** The root mean square of loud speech. */
const FULL_LEVEL = 0.1;

function LevelRing({ input }: { input: SpeechInput }) {
  const level = useStore(input.state, (state) => Math.min(1, state.level / FULL_LEVEL));
  return <span className={styles.levelRing} style={{ scale: 1.15 + 0.35 * level }} />;
}

/** A microphone that follows the speaker's voice while listening, and otherwise the Alcove mark. */
export function PhaseIndicator({ phase, input }: { phase: Phase; input: SpeechInput }) {
  return (
    <div className={styles.indicator} data-phase={phase} aria-hidden>
      {phase === 'listening' ? (
        <>
          <LevelRing input={input} />
          <Mic />
        </>
      ) : (
        <svg viewBox="0 0 100 100">
          <path d={ARCH_PATH} fill="currentColor" />
        </svg>
      )}
    </div>
  );
}
