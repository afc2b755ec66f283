import { getMediaPath } from '@alcove/shared/contract/media';
import { FRAME_FILE_NAME } from '@alcove/shared/contract/photos';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon';
import { MediaImage } from '../../components/MediaImage';
import { colors, sizes } from '../../theme';
import { CaptionOverlay } from './CaptionOverlay';

interface PhotoStageProps {
  photoId: string;
  caption: string;
  /** `offset` is 1 for the next photo and -1 for the previous one. */
  onSwipe: (offset: number) => void;
}

export function PhotoStage({ photoId, caption, onSwipe }: PhotoStageProps) {
  const swipeGesture = Gesture.Race(
    Gesture.Fling()
      .direction(Directions.LEFT)
      .runOnJS(true)
      .onStart(() => onSwipe(1)),
    Gesture.Fling()
      .direction(Directions.RIGHT)
      .runOnJS(true)
      .onStart(() => onSwipe(-1)),
  );
  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.stage}>
        <Icon name="image-outline" color="control" size={sizes.largeIcon} />
        <MediaImage
          path={getMediaPath({ id: photoId, fileName: FRAME_FILE_NAME })}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        <CaptionOverlay text={caption} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.media },
});
