import { countPhotos, fetchAllPhotos, selectAlbums } from '@alcove/shared/photos/photoSources';
import { useRecord, useRecords } from '@alcove/shared/react/syncHooks';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../api/ApiProvider';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useCloseScreenWhen } from '../../hooks/useCloseScreenWhen';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { useUploadQueue } from '../../uploads/UploadProvider';
import { useGalleryPicker } from '../../uploads/useGalleryPicker';
import { DownloadStatus } from './DownloadStatus';
import { PhotoGrid } from './PhotoGrid';
import { TransferCard } from './TransferCard';
import { UploadStatus } from './UploadStatus';
import { usePhotoDownload } from './usePhotoDownload';

/** One album, or all photos of one frame. */
export function PhotoGridScreen({ navigation, route }: StackScreenProps<'PhotoGrid'>) {
  const { t } = useTranslation('albums');
  const { source } = route.params;
  const api = useApi();
  const uploadQueue = useUploadQueue();
  const picker = useGalleryPicker('photo', (files) => uploadQueue.add('photo', [source.id], files));
  const download = usePhotoDownload();
  const record = useRecord(source.type, source.id);
  const photoCount = countPhotos(selectAlbums(useRecords('album'), source));
  const isAlbum = source.type === 'album';
  const title = isAlbum ? record?.name : t('allPhotos');
  useCloseScreenWhen(!record);

  useLayoutEffect(() => {
    const editAlbum = () => navigation.navigate('AlbumEditor', { albumId: source.id });
    const renderEditButton = () => (
      <IconButton icon="create-outline" label={t('edit')} onPress={editAlbum} />
    );
    navigation.setOptions({
      title: title ?? '',
      headerRight: isAlbum ? renderEditButton : undefined,
    });
  }, [navigation, isAlbum, source.id, title, t]);

  return (
    <>
      {photoCount > 0 && (
        <View style={styles.summary}>
          <Text variant="hint" color="secondary" style={styles.count}>
            {t('photoCount', { count: photoCount })}
          </Text>
          <Button
            variant="link"
            icon="download-outline"
            label={t('download.all')}
            isLoading={download.isDownloading}
            onPress={() => download.startDownload(() => fetchAllPhotos(api, source))}
          />
        </View>
      )}
      <DownloadStatus
        progress={download.progress}
        isPermissionDenied={download.isPermissionDenied || picker.isPermissionDenied}
      />
      {picker.isPicking && <TransferCard label={t('uploads.preparing')} progress={0} />}
      {isAlbum && <UploadStatus albumId={source.id} />}
      {photoCount > 0 ? (
        <>
          <PhotoGrid source={source} />
          {isAlbum && <FloatingButton label={t('photos.add')} onPress={picker.pickFiles} />}
        </>
      ) : (
        <EmptyState
          icon="image-outline"
          title={t('photos.emptyTitle')}
          message={t(`photos.emptyMessage.${source.type}`)}
        >
          {isAlbum && <Button label={t('photos.add')} onPress={picker.pickFiles} />}
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  count: { flex: 1 },
});
