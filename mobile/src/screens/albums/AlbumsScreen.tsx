import { selectAlbums, type PhotoSource } from '@alcove/shared/photos/photoSources';
import { useRecords } from '@alcove/shared/react/syncHooks';
import { sortByText } from '@alcove/shared/text/names';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FeatureGate } from '../../components/FeatureGate';
import { FloatingButton } from '../../components/FloatingButton';
import type { DeviceTabProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { AlbumTile } from './AlbumTile';

export function AlbumsScreen({ route }: DeviceTabProps) {
  const { t } = useTranslation('albums');
  const navigation = useNavigation();
  const { deviceId } = route.params;
  const albums = sortByText(useRecords('album'), ({ name }) => name);
  const createAlbum = () => navigation.navigate('AlbumEditor', { deviceId });

  if (albums.length === 0) {
    return (
      <FeatureGate feature="albums">
        <EmptyState icon="images-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button label={t('new')} onPress={createAlbum} />
        </EmptyState>
      </FeatureGate>
    );
  }

  const tiles: { name: string; source: PhotoSource; note?: string }[] = [
    { name: t('allPhotos'), source: { type: 'device', id: deviceId } },
    ...albums.map(({ id, name, deviceIds }) => ({
      name,
      source: { type: 'album', id } as const,
      note: deviceIds.includes(deviceId) ? undefined : t('notOnFrame'),
    })),
  ];
  return (
    <>
      <FlashList
        data={tiles}
        numColumns={2}
        keyExtractor={({ source }) => source.id}
        renderItem={({ item: { source, ...tile } }) => (
          <AlbumTile
            {...tile}
            albums={selectAlbums(albums, source)}
            onPress={() => navigation.navigate('PhotoGrid', { source })}
          />
        )}
        contentContainerStyle={styles.content}
      />
      <FloatingButton label={t('new')} onPress={createAlbum} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.sm, paddingBottom: sizes.floatingClearance },
});
