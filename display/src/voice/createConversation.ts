import { PROPOSAL_ENDPOINTS, sendMessageEndpoint } from '@alcove/shared/contract/assistant';
import type { SyncClient } from '@alcove/shared/sync/SyncClient';
import { v4 as createId } from 'uuid';
import { getVolume } from '../device/overrideStore';
import { localeSettings } from '../locales/formatting';
import { transcribeLocally } from './browser/localDictation';
import { speakText } from './browser/speakText';
import type { SpeechInput } from './browser/SpeechInput';
import { Conversation } from './Conversation';
import { runCommand } from './runCommand';

/** Connects a conversation to this wall's microphone, speaker, slideshow and server. */
export function createConversation(
  { api, copy, actorId }: SyncClient,
  input: SpeechInput,
): Conversation {
  const getVolumeSetting = () => copy.get('deviceSettings', actorId)?.volume ?? 0;
  return new Conversation({
    setMode: (mode) => input.setMode(mode),
    transcribeSpeech: transcribeLocally,
    speakText: (text, signal) => speakText(text, getVolume(getVolumeSetting()), signal),
    runCommand: (command) => runCommand(command, getVolumeSetting()),
    async sendMessage(text) {
      const body = { id: createId(), deviceId: actorId, text, ...localeSettings };
      return (await api.call(sendMessageEndpoint, { body })).reply;
    },
    decideProposal: (id, decision) => api.call(PROPOSAL_ENDPOINTS[decision], { params: { id } }),
  });
}
