import type { PhotoSource } from '@alcove/shared/photos/photoSources';
import { useRecord } from '@alcove/shared/react/syncHooks';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../../api/describeError';
import { Banner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Touchable } from '../../components/Touchable';
import { useBottomInset } from '../../hooks/useBottomInset';
import { sizes, spacing } from '../../theme';
import { CaptionOverlay } from './CaptionOverlay';
import { Thumbnail } from './Thumbnail';
import { usePhotos } from './usePhotos';

interface PhotoTileProps {
  source: PhotoSource;
  photoId: string;
  index: number;
}

const PhotoTile = memo(function PhotoTile({ source, photoId, index }: PhotoTileProps) {
  const { t } = useTranslation('albums');
  const navigation = useNavigation();
  const caption = useRecord('photoCaption', photoId)?.text;
  return (
    <Touchable
      aria-label={caption || t('photos.label', { number: index + 1 })}
      onPress={() => navigation.navigate('PhotoEditor', { source, photoId })}
      style={styles.tile}
    >
      <Thumbnail photoId={photoId} />
      <CaptionOverlay text={caption} isCompact />
    </Touchable>
  );
});

export function PhotoGrid({ source }: { source: PhotoSource }) {
  const { t } = useTranslation();
  const { photos, error, retryLoading, loadNextPage } = usePhotos(source);
  const paddingBottom = useBottomInset() + sizes.floatingClearance;

  if (!photos)
    return error ? <ErrorState error={error} onRetry={retryLoading} /> : <ListSkeleton />;
  return (
    <>
      {error && (
        <Banner
          message={describeError(error)}
          action={{ label: t('tryAgain'), onPress: retryLoading }}
          style={styles.banner}
        />
      )}
      <FlashList
        data={photos}
        numColumns={3}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <PhotoTile source={source} photoId={item.id} index={index} />
        )}
        onEndReached={loadNextPage}
        onEndReachedThreshold={4}
        // New photos arrive at the top, and would otherwise be inserted out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, margin: spacing.xxs / 2 },
  banner: { margin: spacing.sm },
});
