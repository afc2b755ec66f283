import { getMediaPath } from '@alcove/shared/contract/media';
import { THUMBNAIL_FILE_NAME } from '@alcove/shared/contract/photos';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { MediaImage } from '../../components/MediaImage';
import { colors, sizes } from '../../theme';

/** Fills its parent. */
export function Thumbnail({ photoId }: { photoId: string | null }) {
  return (
    <View style={styles.thumbnail}>
      {photoId ? (
        <MediaImage
          path={getMediaPath({ id: photoId, fileName: THUMBNAIL_FILE_NAME })}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="images-outline" color="control" size={sizes.largeIcon} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
});
