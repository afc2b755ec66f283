import { createMediaLinkEndpoint } from '@alcove/shared/contract/media';
import { VIDEO_FILE_NAME } from '@alcove/shared/contract/videos';
import { useRecord } from '@alcove/shared/react/syncHooks';
import { useQuery } from '@tanstack/react-query';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useApi } from '../../api/ApiProvider';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCloseScreenWhen } from '../../hooks/useCloseScreenWhen';
import type { StackScreenProps } from '../../navigation/types';
import { colors } from '../../theme';

function Player({ url, onRetry }: { url: string; onRetry: () => void }) {
  const { t } = useTranslation(['videos', 'common']);
  const paddingBottom = useBottomInset();
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => {
    player.play();
  }, [player]);

  if (status === 'error') {
    return (
      <EmptyState icon="videocam-off-outline" title={t('previewFailed')}>
        <Button label={t('common:tryAgain')} onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <View style={[styles.stage, { paddingBottom }]}>
      <VideoView player={player} contentFit="contain" nativeControls style={styles.video} />
    </View>
  );
}

function Preview({ mediaId }: { mediaId: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const params = { id: mediaId, fileName: VIDEO_FILE_NAME };
  const { data, error, refetch } = useQuery({
    queryKey: ['mediaLink', params],
    queryFn: () => api.call(createMediaLinkEndpoint, { params }),
    // A new address would restart the video, and an old one expires.
    staleTime: Infinity,
    gcTime: 0,
  });
  const retry = () => void refetch();

  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!data) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.text} style={styles.stage} />;
  }
  return <Player key={data.url} url={api.baseUrl + data.url} onRetry={retry} />;
}

export function VideoPreviewScreen({ route }: StackScreenProps<'VideoPreview'>) {
  const video = useRecord('video', route.params.videoId);
  useCloseScreenWhen(!video);
  return video ? <Preview mediaId={video.mediaId} /> : null;
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.media },
  video: { width: '100%', height: '100%' },
});
