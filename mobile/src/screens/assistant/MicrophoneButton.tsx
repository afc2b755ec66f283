import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton';
import { colors, opacities, radii } from '../../theme';
import type { VoiceConversation } from './useVoiceConversation';

const HALO = { minScale: 1.1, levelScale: 0.25, durationMs: 120 };

interface MicrophoneButtonProps {
  voice: VoiceConversation;
  onStart: () => void;
}

export function MicrophoneButton({
  voice: { status, level, stopVoice },
  onStart,
}: MicrophoneButtonProps) {
  const { t } = useTranslation('assistant');
  const haloStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: withTiming(HALO.minScale + level.get() * HALO.levelScale, {
          duration: HALO.durationMs,
        }),
      },
    ],
  }));

  if (status === 'speaking') {
    return (
      <IconButton
        icon="volume-high"
        color="accent"
        label={t('voice.stopSpeaking')}
        style={styles.idle}
        onPress={stopVoice}
      />
    );
  }
  if (status !== 'listening') {
    return <IconButton icon="mic" label={t('voice.start')} style={styles.idle} onPress={onStart} />;
  }
  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.halo, haloStyle]} />
      <IconButton
        icon="mic"
        color="onAccent"
        label={t('voice.stop')}
        style={styles.listening}
        onPress={stopVoice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  idle: { backgroundColor: colors.raised },
  listening: { backgroundColor: colors.danger },
  halo: { borderRadius: radii.round, backgroundColor: colors.danger, opacity: opacities.disabled },
});
