import { sendMessageEndpoint } from '@alcove/shared/contract/assistant';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FeatureGate } from '../../components/FeatureGate';
import type { DeviceTabProps } from '../../navigation/types';
import { ChatActions } from './ChatActions';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useMessageSender, type SpokenResponse } from './useMessageSender';
import { useVoiceConversation } from './useVoiceConversation';

function validateDraft(text: string): string | undefined {
  return sendMessageEndpoint.body.shape.text.safeParse(text).error?.issues[0]?.message;
}

function announceResponse(response: SpokenResponse | undefined): void {
  if (response) AccessibilityInfo.announceForAccessibility(response.text);
}

function Chat({ navigation, route }: DeviceTabProps) {
  const { t } = useTranslation('assistant');
  const { deviceId } = route.params;
  const [draft, setDraft] = useState('');
  const sender = useMessageSender(deviceId);

  async function submitDraft(text: string) {
    if (validateDraft(text)) return undefined;
    setDraft('');
    return sender.submitText(text.trim());
  }

  const voice = useVoiceConversation({ setDraft, submitDraft });
  const { stopVoice } = voice;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: t('title'),
      headerRight: () => <ChatActions deviceId={deviceId} onMute={stopVoice} />,
    });
  }, [navigation, deviceId, stopVoice, t]);

  // Any touch that takes over the conversation ends the spoken one.
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <MessageList
          deviceId={deviceId}
          sender={sender}
          onDecide={stopVoice}
          onChoose={(text) => {
            stopVoice();
            void sender.submitText(text).then(announceResponse);
          }}
        />
      </View>
      <Composer
        draft={draft}
        errorMessage={draft.trim() ? validateDraft(draft) : undefined}
        voice={voice}
        isWaiting={sender.isWaiting}
        onChangeDraft={(text) => {
          stopVoice();
          setDraft(text);
        }}
        onSend={() => {
          stopVoice();
          void submitDraft(draft).then(announceResponse);
        }}
        onStop={() => {
          stopVoice();
          sender.stopWaiting();
        }}
      />
    </KeyboardAvoidingView>
  );
}

export function AssistantScreen(props: DeviceTabProps) {
  return (
    <FeatureGate feature="assistant">
      <Chat {...props} />
    </FeatureGate>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
