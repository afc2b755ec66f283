import { useRecords } from '@alcove/shared/react/syncHooks';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useServices } from '../../services/services';
import { recordUtterance } from './recordUtterance';
import type { SpokenResponse } from './useMessageSender';
import { useMuteSetting } from './useMuteSetting';

type VoiceStatus = 'idle' | 'listening' | 'speaking' | 'denied' | 'unavailable';

interface VoiceCallbacks {
  setDraft: (text: string) => void;
  /** Resolves to undefined when `text` cannot be sent. */
  submitDraft: (text: string) => Promise<SpokenResponse | undefined>;
}

export type VoiceConversation = ReturnType<typeof useVoiceConversation>;

/** Takes turns: listen, send, speak the reply, and listen again if the reply asks something. */
export function useVoiceConversation({ setDraft, submitDraft }: VoiceCallbacks) {
  const { speech } = useServices();
  const { checkIsMuted } = useMuteSetting();
  const members = useRecords('member');
  const lists = useRecords('list');
  const level = useSharedValue(0);
  const [status, setStatus] = useState<VoiceStatus>('idle');
  const conversationRef = useRef<AbortController>(null);

  const stopVoice = useCallback(() => {
    conversationRef.current?.abort();
    setStatus('idle');
  }, []);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') stopVoice();
      });
      return () => {
        subscription.remove();
        stopVoice();
      };
    }, [stopVoice]),
  );

  async function takeTurns(
    typedText: string,
    signal: AbortSignal,
    isAnswer = false,
  ): Promise<void> {
    const appendToTypedText = (text: string) => `${typedText.trimEnd()} ${text}`.trim();
    setStatus('listening');
    const utterance = await recordUtterance(speech, {
      signal,
      isAnswer,
      expectedPhrases: [
        ...members.map(({ displayName }) => displayName),
        ...lists.map(({ name }) => name),
      ],
      onTranscript: (transcript) => setDraft(appendToTypedText(transcript)),
      onLevel: (value) => level.set(value),
    });
    if (!utterance || signal.aborted) return;

    setStatus('idle');
    const response = await submitDraft(appendToTypedText(utterance));
    if (!response || signal.aborted) return;
    // The microphone is closed while the phone speaks, so it cannot hear its own voice.
    if (!checkIsMuted()) {
      setStatus('speaking');
      await speech.speakText(response.text.replaceAll('• ', ''), signal);
    }
    if (response.expectsAnswer && !signal.aborted) await takeTurns('', signal, true);
  }

  async function startVoice(typedText: string): Promise<void> {
    // Android reports its permission dialog as `background`, so the conversation starts after it.
    if (!(await speech.requestPermission())) return setStatus('denied');
    conversationRef.current?.abort();
    conversationRef.current = new AbortController();
    const { signal } = conversationRef.current;
    const finalStatus = await takeTurns(typedText, signal).then(
      () => 'idle' as const,
      () => 'unavailable' as const,
    );
    if (!signal.aborted) setStatus(finalStatus);
  }

  return { status, level, startVoice, stopVoice };
}
