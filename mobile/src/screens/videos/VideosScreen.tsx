import type { RecordOf } from '@alcove/shared/contract/resources';
import { useHasFeature, useRecord, useRecords } from '@alcove/shared/react/syncHooks';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { describeError } from '../../api/describeError';
import { showError } from '../../api/showError';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FeatureGate } from '../../components/FeatureGate';
import { FloatingButton } from '../../components/FloatingButton';
import { openPaywall } from '../../navigation/navigationRef';
import type { DeviceTabProps } from '../../navigation/types';
import type { PickedFile } from '../../services/gallery';
import { sizes, spacing } from '../../theme';
import { GalleryPermissionBanner } from '../../uploads/GalleryPermissionBanner';
import { useUploadQueue, useUploads } from '../../uploads/UploadProvider';
import { useGalleryPicker } from '../../uploads/useGalleryPicker';
import { FrameChoiceSheet } from './FrameChoiceSheet';
import { usePlayingVideoId } from './playbackHooks';
import { UploadItem } from './UploadItem';
import { VideoItem } from './VideoItem';
import { checkPickedVideos, listVideoItems, type Refusal } from './videoRules';

function FrameVideos({ device }: { device: RecordOf<'device'> }) {
  const { t } = useTranslation('videos');
  const queue = useUploadQueue();
  const isIncluded = useHasFeature('videos');
  const frames = useRecords('device').filter(({ type }) => type === 'frame');
  const items = listVideoItems(device.id, useRecords('video'), useUploads(device.id));
  const playingVideoId = usePlayingVideoId(device.id);
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  const [unassignedFiles, setUnassignedFiles] = useState<PickedFile[]>([]);

  const picker = useGalleryPicker('video', async (files) => {
    const result = checkPickedVideos(files);
    setRefusals(result.refusals);
    if (frames.length > 1) setUnassignedFiles(result.acceptedFiles);
    else await queue.add('video', [device.id], result.acceptedFiles);
  });
  const addVideos = isIncluded ? picker.pickFiles : () => openPaywall('videos');

  function sendToFrames(frameIds: string[]) {
    setUnassignedFiles([]);
    queue.add('video', frameIds, unassignedFiles).catch(showError);
  }

  function dismissRefusal(refusal: Refusal) {
    setRefusals(refusals.filter((other) => other !== refusal));
  }

  return (
    <FeatureGate feature="videos" hasContent={items.length > 0}>
      <ScrollView alwaysBounceVertical={false} style={styles.banners}>
        {picker.isPermissionDenied && <GalleryPermissionBanner style={styles.banner} />}
        {picker.isPicking && (
          <Banner icon="hourglass-outline" message={t('adding')} style={styles.banner} />
        )}
        {refusals.map((refusal) => (
          <Banner
            key={refusal.file.uri}
            tone="danger"
            icon="alert-circle"
            message={t('notSent', {
              name: refusal.file.name,
              reason: describeError(refusal.error),
            })}
            action={{ label: t('dismiss'), onPress: () => dismissRefusal(refusal) }}
            style={styles.banner}
          />
        ))}
      </ScrollView>
      {items.length === 0 ? (
        <EmptyState
          icon="videocam-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage', { name: device.name })}
        >
          <Button label={t('add')} onPress={addVideos} />
        </EmptyState>
      ) : (
        <>
          <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            // New uploads arrive at the top, and must come into view.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            renderItem={({ item }) =>
              'mediaId' in item ? (
                <VideoItem video={item} device={device} isPlaying={item.id === playingVideoId} />
              ) : (
                <UploadItem upload={item} />
              )
            }
          />
          <FloatingButton label={t('add')} onPress={addVideos} />
        </>
      )}
      {unassignedFiles.length > 0 && (
        <FrameChoiceSheet
          frames={frames}
          initialFrameId={device.id}
          videoCount={unassignedFiles.length}
          onSend={sendToFrames}
          onClose={() => setUnassignedFiles([])}
        />
      )}
    </FeatureGate>
  );
}

export function VideosScreen({ route }: DeviceTabProps) {
  const device = useRecord('device', route.params.deviceId);
  return device ? <FrameVideos device={device} /> : null;
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  banner: { marginHorizontal: spacing.md, marginTop: spacing.sm },
  list: { padding: spacing.md, paddingBottom: sizes.floatingClearance },
});
