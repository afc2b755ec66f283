import type { RecordOf } from '@alcove/shared/contract/resources';
import { useRecord } from '@alcove/shared/react/syncHooks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/describeError';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { MediaImage } from '../../components/MediaImage';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCloseScreenWhen } from '../../hooks/useCloseScreenWhen';
import type { StackScreenProps } from '../../navigation/types';
import { colors, radii, sizes, spacing } from '../../theme';
import { useRemote } from './playbackHooks';
import { SeekBar } from './SeekBar';

/** The poster yields its space, so that the controls stay in view on a small phone. */
const POSTER_HEIGHTS = { minHeight: 96, maxHeight: 300 };
const MAIN_BUTTON = { size: 80, iconSize: 36 };

interface RemoteProps {
  video: RecordOf<'video'>;
  device: RecordOf<'device'>;
  shouldPlay: boolean;
}

function useWarning({ state, report, error }: ReturnType<typeof useRemote>): string | undefined {
  const { t } = useTranslation('videos');
  if (state === 'offline' || state === 'silent') return t('remote.offlineHint');
  if (error) return describeError(error);
  if (report?.failure) return t(`playbackFailures.${report.failure}`);
  return state === 'playing' && report?.sound === 'blocked' ? t('remote.soundBlocked') : undefined;
}

function Remote({ video, device, shouldPlay }: RemoteProps) {
  const { t } = useTranslation('videos');
  const videoId = video.id;
  const remote = useRemote(device, videoId);
  const warning = useWarning(remote);
  const { state, report, sendCommand } = remote;
  const isAdvancing = state === 'loading' || state === 'playing';
  const isOpen = isAdvancing || state === 'paused';
  const startAction = state === 'paused' ? 'resume' : 'play';
  const mainAction = isAdvancing ? 'pause' : startAction;
  const soundAction = report && report.sound !== 'on' ? 'unmute' : 'mute';

  useEffect(() => {
    if (shouldPlay) sendCommand({ action: 'play', videoId });
  }, [sendCommand, shouldPlay, videoId]);

  return (
    <Screen>
      <View style={styles.summary}>
        <MediaImage path={video.posterUrl} style={styles.poster} />
        <Text role="heading" aria-live="polite" variant="title" centered>
          {t(`remote.${state}`, { name: device.name })}
        </Text>
        {warning && <Banner tone="warning" icon="warning-outline" message={warning} />}
      </View>
      <SeekBar
        positionSec={report?.positionSec ?? 0}
        durationSec={video.durationSec ?? 0}
        disabled={!isOpen}
        onSeek={(positionSec) => sendCommand({ action: 'seek', videoId, positionSec })}
      />
      <View style={styles.controls}>
        <IconButton
          icon={soundAction === 'mute' ? 'volume-high' : 'volume-mute'}
          label={t(`remote.${soundAction}`)}
          disabled={!isOpen}
          onPress={() => sendCommand({ action: soundAction, videoId })}
          style={styles.sideButton}
        />
        <IconButton
          icon={isAdvancing ? 'pause' : 'play'}
          iconSize={MAIN_BUTTON.iconSize}
          color="onAccent"
          label={t(`remote.${mainAction}`)}
          disabled={state === 'offline' || state === 'phoneOffline'}
          onPress={() => sendCommand({ action: mainAction, videoId })}
          style={styles.mainButton}
        />
        <IconButton
          icon="stop"
          label={t('remote.stop')}
          disabled={!isOpen}
          onPress={() => sendCommand({ action: 'stop', videoId })}
          style={styles.sideButton}
        />
      </View>
    </Screen>
  );
}

export function VideoRemoteScreen({ route }: StackScreenProps<'VideoRemote'>) {
  const { videoId, shouldPlay } = route.params;
  const video = useRecord('video', videoId);
  const device = useRecord('device', video?.deviceId);
  useCloseScreenWhen(!device);
  return video && device ? <Remote video={video} device={device} shouldPlay={shouldPlay} /> : null;
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  poster: {
    width: '100%',
    flexGrow: 1,
    ...POSTER_HEIGHTS,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  sideButton: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    backgroundColor: colors.raised,
  },
  mainButton: { width: MAIN_BUTTON.size, height: MAIN_BUTTON.size, backgroundColor: colors.accent },
});
