import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ComposerInput } from '../../components/ComposerInput';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../services/services';
import { colors, sizes, spacing } from '../../theme';
import { MicrophoneButton } from './MicrophoneButton';
import type { VoiceConversation } from './useVoiceConversation';

interface ComposerProps {
  draft: string;
  errorMessage: string | undefined;
  voice: VoiceConversation;
  isWaiting: boolean;
  onChangeDraft: (text: string) => void;
  onSend: () => void;
  onStop: () => void;
}

export function Composer({
  draft,
  errorMessage,
  voice,
  isWaiting,
  onChangeDraft,
  onSend,
  onStop,
}: ComposerProps) {
  const { t } = useTranslation('assistant');
  const { openSystemSettings } = useServices();
  const canSend = draft.trim() !== '' && !errorMessage && !isWaiting;

  // Some keyboards deliver Enter as text instead of as a submission.
  function changeText(text: string): void {
    if (text !== `${draft}\n`) onChangeDraft(text);
    else if (canSend) onSend();
  }

  function startListening(): void {
    Keyboard.dismiss();
    void voice.startVoice(draft);
  }

  return (
    <View style={styles.composer}>
      {voice.status === 'denied' && (
        <Banner
          message={t('voice.denied')}
          action={{ label: t('voice.settings'), onPress: openSystemSettings }}
        />
      )}
      {voice.status === 'unavailable' && (
        <Banner icon="mic-off-outline" message={t('voice.unavailable')} />
      )}
      <ErrorText message={errorMessage} />
      <View style={styles.row}>
        <ComposerInput
          aria-label={t('message')}
          placeholder={t(voice.status === 'listening' ? 'voice.listening' : 'placeholder')}
          enterKeyHint="send"
          value={draft}
          onChangeText={changeText}
          onSubmitEditing={canSend ? onSend : undefined}
        />
        <MicrophoneButton voice={voice} onStart={startListening} />
        {isWaiting ? (
          <IconButton
            icon="stop"
            color="onAccent"
            label={t('stop')}
            iconSize={sizes.smallIcon}
            style={styles.send}
            onPress={onStop}
          />
        ) : (
          <IconButton
            icon="arrow-up"
            color="onAccent"
            label={t('send')}
            disabled={!canSend}
            style={styles.send}
            onPress={onSend}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm + spacing.xxs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  send: { backgroundColor: colors.accent },
});
