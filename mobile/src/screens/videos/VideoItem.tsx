import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { retryVideoEndpoint } from '@alcove/shared/contract/videos';
import { useToday } from '@alcove/shared/react/calendarHooks';
import {
  useHasFeature,
  useHousehold,
  useRecord,
  useSyncClient,
} from '@alcove/shared/react/syncHooks';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showError } from '../../api/showError';
import { Button } from '../../components/Button';
import { MediaImage } from '../../components/MediaImage';
import { useConfirm } from '../../hooks/useConfirm';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import { formatDate, formatTime } from '../../locales/formatting';
import { openPaywall } from '../../navigation/navigationRef';
import { describeFailure } from '../../uploads/describeFailure';
import { LocalPoster } from './LocalPoster';
import { VideoCard, type CardState } from './VideoCard';
import { getVideoStage } from './videoRules';

const STAGE_STYLES = {
  preparing: { icon: 'hourglass-outline', color: 'accent' },
  reaching: { icon: 'paper-plane-outline', color: 'accent' },
  frameOffline: { icon: 'cloud-offline-outline', color: 'secondary' },
  onFrame: { icon: 'checkmark-circle', color: 'success' },
  streamed: { icon: 'cloud-done-outline', color: 'success' },
  playing: { icon: 'volume-high', color: 'accent' },
} as const;
const FAILURE_STYLE = { icon: 'alert-circle', color: 'danger' } as const;

interface VideoItemProps {
  video: RecordOf<'video'>;
  device: RecordOf<'device'>;
  isPlaying: boolean;
}

function useVideoState({ video, device, isPlaying }: VideoItemProps): CardState {
  const { t } = useTranslation('videos');
  if (video.failure) return { ...FAILURE_STYLE, text: describeFailure(video.failure) };
  if (video.playbackFailure && !isPlaying) {
    return { ...FAILURE_STYLE, text: t(`playbackFailures.${video.playbackFailure}`) };
  }
  const stage = isPlaying ? 'playing' : getVideoStage(video, device);
  return { ...STAGE_STYLES[stage], text: t(`states.${stage}`) };
}

function useSenderLabel({ uploadedBy }: RecordOf<'video'>): string {
  const { t } = useTranslation('videos');
  const { actorId } = useSyncClient();
  const sender = useRecord('member', uploadedBy);
  if (uploadedBy === actorId) return t('fromYou');
  return sender ? t('from', { name: sender.displayName }) : t('fromFormerMember');
}

function useDateLabel({ createdAt }: RecordOf<'video'>): string {
  const { t } = useTranslation('videos');
  const today = useToday();
  const { date, minutes } = toLocalDateTime(Date.parse(createdAt), useHousehold().timeZone);
  return date === today
    ? t('sentToday', { time: formatTime(minutes) })
    : formatDate(date, 'withYear');
}

export function VideoItem({ video, device, isPlaying }: VideoItemProps) {
  const { t } = useTranslation(['videos', 'common']);
  const navigation = useNavigation();
  const { api } = useSyncClient();
  const confirm = useConfirm();
  const submitChanges = useSubmitChanges();
  const isIncluded = useHasFeature('videos');
  const state = useVideoState({ video, device, isPlaying });
  const senderLabel = useSenderLabel(video);
  const dateLabel = useDateLabel(video);
  const { id: videoId, status } = video;
  const retry = useMutation({
    mutationFn: () => api.call(retryVideoEndpoint, { params: { id: videoId } }),
    onError: showError,
  });

  async function deleteVideo() {
    const question = {
      title: t('deleteTitle'),
      message: t('deleteMessage', { name: device.name }),
    };
    if (!(await confirm(question))) return;
    await submitChanges([{ resource: 'video', id: videoId, action: 'delete' }]);
  }

  function openRemote() {
    if (isIncluded) navigation.navigate('VideoRemote', { videoId, shouldPlay: !isPlaying });
    else openPaywall('videos');
  }

  const openPreview = () => navigation.navigate('VideoPreview', { videoId });

  return (
    <VideoCard
      title={senderLabel}
      detail={dateLabel}
      durationSec={video.durationSec}
      state={state}
      poster={
        status === 'ready' ? (
          <MediaImage path={video.posterUrl} style={StyleSheet.absoluteFill} />
        ) : (
          <LocalPoster mediaId={video.mediaId} />
        )
      }
      onPreview={status === 'ready' ? openPreview : undefined}
      removal={{
        icon: 'trash-outline',
        label: t('deleteVideo'),
        onPress: () => void deleteVideo(),
      }}
    >
      {status === 'ready' && (
        <Button
          variant={isPlaying ? 'primary' : 'secondary'}
          icon="tv-outline"
          label={t(isPlaying ? 'openRemote' : 'playNow')}
          onPress={openRemote}
        />
      )}
      {status === 'failed' && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common:retry')}
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      )}
    </VideoCard>
  );
}
