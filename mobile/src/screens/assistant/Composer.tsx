import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextInput, type TextInputHandle } from '../../components/TextInput';
import { useServices } from '../../services/services';
import { colors, sizes, spacing } from '../../theme';
import { MicrophoneButton } from './MicrophoneButton';
import type { VoiceConversation } from './useVoiceConversation';

const MAX_LINE_COUNT = 5;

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
  const { t } = useTranslation(['assistant', 'common']);
  const { openSystemSettings } = useServices();
  const inputRef = useRef<TextInputHandle>(null);
  const isEmpty = draft === '';
  const canSend = draft.trim() !== '' && !errorMessage && !isWaiting;

  // iOS can leave sent text in a multiline input, so it is also cleared natively.
  useEffect(() => {
    if (isEmpty) inputRef.current?.clear();
  }, [isEmpty]);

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
          icon="mic-off-outline"
          message={t('voice.denied')}
          action={{ label: t('common:openSettings'), onPress: openSystemSettings }}
        />
      )}
      {voice.status === 'unavailable' && (
        <Banner icon="mic-off-outline" message={t('voice.unavailable')} />
      )}
      <ErrorText message={errorMessage} />
      <View style={styles.row}>
        <View style={styles.field}>
          {/* The hidden copy sets the height, which must also follow dictated text. */}
          <Text aria-hidden numberOfLines={MAX_LINE_COUNT} style={[styles.text, styles.hidden]}>
            {`${draft} `}
          </Text>
          <TextInput
            ref={inputRef}
            multiline
            aria-label={t('message')}
            placeholder={t(voice.status === 'listening' ? 'voice.listening' : 'placeholder')}
            enterKeyHint="send"
            submitBehavior="submit"
            value={draft}
            onChangeText={changeText}
            onSubmitEditing={canSend ? onSend : undefined}
            style={[StyleSheet.absoluteFill, styles.text]}
          />
        </View>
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
  field: { flex: 1, borderRadius: sizes.touchTarget / 2, backgroundColor: colors.raised },
  text: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm + spacing.xs,
    paddingBottom: spacing.sm + spacing.xs,
    textAlignVertical: 'top',
  },
  hidden: { opacity: 0 },
  send: { backgroundColor: colors.accent },
});
