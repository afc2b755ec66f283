import { useHasFeature, useRecords, useSyncClient } from '@alcove/shared/react/syncHooks';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useDeviceSettings } from '../device/deviceHooks';
import { useServices } from '../services';
import { SpeechInput } from './browser/SpeechInput';
import { createConversation } from './createConversation';
import { updateItemHistory } from './itemHistory';
import { ConversationPanel } from './overlay/ConversationPanel';
import { StatusBadge } from './overlay/StatusBadge';
import { useMicrophoneReport } from './useMicrophoneReport';

function useHouseholdVocabulary(input: SpeechInput): void {
  const { keyValueStorage } = useServices();
  const lists = useRecords('list');
  const listItems = useRecords('listItem');
  useEffect(() => {
    const currentItems = listItems.map(({ text }) => text);
    updateItemHistory(keyValueStorage, currentItems)
      .then((items) => input.setVocabulary({ listNames: lists.map(({ name }) => name), items }))
      .catch(reportError);
  }, [input, keyValueStorage, lists, listItems]);
}

function ActiveVoiceControl() {
  const client = useSyncClient();
  const [input] = useState(() => new SpeechInput());
  const [conversation] = useState(() => createConversation(client, input));
  const status = useStore(input.state, (state) => state.status);
  const isIdle = useStore(conversation.state, ({ phase }) => phase === 'idle');
  useMicrophoneReport({ isBlocked: status === 'blocked' });
  useHouseholdVocabulary(input);

  useEffect(() => {
    const stopInput = input.start((event) => void conversation.handleEvent(event));
    // The browser loads its voices in the background after the first request for them.
    speechSynthesis.getVoices();
    return () => {
      conversation.close();
      stopInput();
    };
  }, [input, conversation]);

  return isIdle ? (
    <StatusBadge status={status} />
  ) : (
    <ConversationPanel conversation={conversation} input={input} />
  );
}

function InactiveVoiceControl({ reason }: { reason?: 'planRequired' | 'insecure' }) {
  useMicrophoneReport({ isBlocked: false });
  return reason && <StatusBadge status={reason} />;
}

/** Opens the microphone and loads the engine only while the wake-word setting is on. */
export function VoiceControl() {
  const { wakeWord } = useDeviceSettings();
  const hasAssistant = useHasFeature('assistant');
  if (!wakeWord) return <InactiveVoiceControl />;
  if (!hasAssistant) return <InactiveVoiceControl reason="planRequired" />;
  return isSecureContext ? <ActiveVoiceControl /> : <InactiveVoiceControl reason="insecure" />;
}
