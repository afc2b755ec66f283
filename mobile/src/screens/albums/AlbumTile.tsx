import { countPhotos, type Album } from '@alcove/shared/photos/photoSources';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../theme';
import { Thumbnail } from './Thumbnail';

const MAX_COVER_COUNT = 3;

interface AlbumTileProps {
  name: string;
  /** The covers of several albums share the square as vertical strips. */
  albums: Album[];
  note?: string;
  onPress: () => void;
}

export function AlbumTile({ name, albums, note, onPress }: AlbumTileProps) {
  const { t } = useTranslation('albums');
  const coverIds = albums.flatMap(({ coverPhotoId }) => coverPhotoId ?? []);
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <View style={styles.covers}>
        {coverIds.length === 0 && <Thumbnail photoId={null} />}
        {coverIds.slice(0, MAX_COVER_COUNT).map((photoId) => (
          <Thumbnail key={photoId} photoId={photoId} />
        ))}
      </View>
      <Text variant="calloutStrong" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="hint" color="secondary">
        {t('photoCount', { count: countPhotos(albums) })}
      </Text>
      {note ? (
        <Text variant="hint" color="accent">
          {note}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.sm, gap: spacing.xxs },
  covers: {
    aspectRatio: 1,
    flexDirection: 'row',
    gap: spacing.xxs,
    marginBottom: spacing.xs,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
});
