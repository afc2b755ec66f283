import { parseSpokenDecision } from '@alcove/shared/assistant/spokenDecision';
import type { AssistantReply, Proposal } from '@alcove/shared/contract/assistant';
import { getMissingFeature } from '@alcove/shared/contract/errors';
import { createStore } from 'zustand';
import { i18n } from '../locales/i18n';
import { COMMAND_MODE, type RecognizerEvent, type RecognizerMode } from './engine/messages';
import { findCommand, type Command } from './phrases';

const REPLY_MODE: RecognizerMode = { name: 'command', timeoutSeconds: 30 };
/** Without a limit, a television would hold the conversation open. */
const MAX_ATTEMPT_COUNT = 3;
const MIN_DISPLAY_MS = 2500;
const DISPLAY_MS_PER_CHARACTER = 80;
const CARD_DISPLAY_MS = 30_000;

export type Decision = 'confirm' | 'cancel';
export type Phase = 'idle' | 'listening' | 'thinking' | 'answering';

export interface ConversationServices {
  setMode(mode: RecognizerMode): void;
  transcribeSpeech(samples: Float32Array): Promise<string>;
  speakText(text: string, signal: AbortSignal): Promise<void>;
  /** Returns the text that acknowledges the command. */
  runCommand(command: Command): string;
  sendMessage(text: string): Promise<AssistantReply>;
  decideProposal(id: string, decision: Decision): Promise<Proposal>;
}

interface ConversationState extends Pick<AssistantReply, 'text' | 'choices'> {
  proposals: Proposal[];
  phase: Phase;
  transcript: string;
}

const IDLE_STATE: ConversationState = {
  phase: 'idle',
  transcript: '',
  text: '',
  choices: [],
  proposals: [],
};

function describeError(error: unknown): string {
  return i18n.t(getMissingFeature(error) ? 'voice:status.planRequired' : 'voice:unavailable');
}

/** One exchange at a time, from the wake phrase to the answer or the last decided card. */
export class Conversation {
  readonly state = createStore(() => IDLE_STATE);

  /** Aborted when a later step starts, so that a late reply or timer changes nothing. */
  private step = new AbortController();
  private attemptCount = 0;

  constructor(private readonly services: ConversationServices) {}

  async handleEvent(event: RecognizerEvent): Promise<void> {
    if (event.type === 'wake') {
      this.attemptCount = 0;
      this.startStep({ ...IDLE_STATE, phase: 'listening', proposals: this.getProposals() });
      return this.services.setMode(COMMAND_MODE);
    }
    if (this.state.getState().phase !== 'listening') return;
    if (event.type === 'transcript') return this.submitText(event.text);
    if (event.type === 'unknownSpeech') return this.handleUnknownSpeech(event.samples);
    this.close();
  }

  async submitText(transcript: string): Promise<void> {
    const decision = parseSpokenDecision(transcript);
    const command = findCommand(transcript);
    if (decision && this.getProposals().length > 0)
      return this.decideProposal(decision, transcript);
    if (decision === 'cancel' && !command) return this.close();

    const signal = this.startStep({ ...IDLE_STATE, phase: 'thinking', transcript });
    if (command) return this.closeAfterReading(this.services.runCommand(command));
    try {
      const { kind, text, choices, proposedAction } = await this.services.sendMessage(transcript);
      const proposals = proposedAction?.cards ?? [];
      if (!signal.aborted) await this.answer(text, { choices, proposals }, kind === 'clarify');
    } catch (error) {
      if (!signal.aborted) await this.answer(describeError(error));
    }
  }

  /** Decides the card on screen. After a failure it stays open for another try. */
  async decideProposal(decision: Decision, transcript = ''): Promise<void> {
    const [proposal, ...proposals] = this.getProposals();
    if (!proposal) return;
    const signal = this.startStep({ phase: 'thinking', transcript });
    try {
      const { status } = await this.services.decideProposal(proposal.id, decision);
      if (status === 'open') throw new Error(`proposal ${proposal.id} is open after ${decision}`);
      if (!signal.aborted) await this.answer(i18n.t(`proposals:${status}`), { proposals });
    } catch (error) {
      if (!signal.aborted) await this.answer(describeError(error));
    }
  }

  close(): void {
    this.startStep(IDLE_STATE);
    this.services.setMode({ name: 'wake' });
  }

  private async handleUnknownSpeech(samples: Float32Array): Promise<void> {
    const signal = this.startStep({ phase: 'thinking', transcript: '' });
    const transcript = await this.services.transcribeSpeech(samples).catch(() => '');
    if (signal.aborted) return;
    if (transcript) return this.submitText(transcript);

    this.attemptCount += 1;
    const text = i18n.t('voice:notUnderstood');
    if (this.attemptCount >= MAX_ATTEMPT_COUNT) return this.closeAfterReading(text);
    this.startStep({ phase: 'listening', text });
    this.services.setMode(this.getProposals().length > 0 ? REPLY_MODE : COMMAND_MODE);
  }

  private async answer(
    text: string,
    changes: Partial<ConversationState> = {},
    isQuestion = false,
  ): Promise<void> {
    const signal = this.startStep({ ...changes, phase: 'answering', text });
    // The frame must not hear its own voice.
    this.services.setMode({ name: 'paused' });
    await this.services.speakText(text, signal);
    if (signal.aborted) return;
    if (!isQuestion && this.getProposals().length === 0) return this.closeAfterReading(text);
    this.attemptCount = 0;
    this.startStep({ phase: 'listening' });
    this.services.setMode(REPLY_MODE);
  }

  private closeAfterReading(text: string): void {
    const signal = this.startStep({ phase: 'answering', text });
    this.services.setMode({ name: 'wake' });
    const readingMs = MIN_DISPLAY_MS + text.length * DISPLAY_MS_PER_CHARACTER;
    const timer = setTimeout(
      () => this.close(),
      this.getProposals().length > 0 ? CARD_DISPLAY_MS : readingMs,
    );
    signal.addEventListener('abort', () => clearTimeout(timer));
  }

  private startStep(changes: Partial<ConversationState>): AbortSignal {
    this.step.abort();
    this.step = new AbortController();
    this.state.setState(changes);
    return this.step.signal;
  }

  private getProposals(): Proposal[] {
    return this.state.getState().proposals;
  }
}
