import { FRAME_FILE_NAME } from '@alcove/shared/contract/photos';
import { useRecord } from '@alcove/shared/react/syncHooks';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceSettings } from '../../device/deviceHooks';
import { useImageUrl } from '../cache/mediaCacheHooks';
import frameStyles from '../frame.module.css';
import { showNextSlide, skipSlide } from '../frameControls';
import { useObjectFit } from '../useObjectFit';
import styles from './PhotoSlide.module.css';

/** Fades in once the photo has loaded, and stays for the slideshow interval. */
export function PhotoSlide({ photoId, isRunning }: { photoId: string; isRunning: boolean }) {
  const { t } = useTranslation('frame');
  const { slideshowSec } = useDeviceSettings();
  const caption = useRecord('photoCaption', photoId)?.text;
  const url = useImageUrl({ id: photoId, fileName: FRAME_FILE_NAME }, () => skipSlide(photoId));
  const [aspectRatio, setAspectRatio] = useState<number>();
  const objectFit = useObjectFit(aspectRatio);
  const isLoaded = objectFit !== undefined;

  // The timer also runs while the photo loads, so that a stalled download cannot stop the loop.
  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(showNextSlide, slideshowSec * 1000);
    return () => clearTimeout(timer);
  }, [isRunning, isLoaded, slideshowSec]);

  if (!url) return null;
  return (
    <figure hidden={!isLoaded} className={`${frameStyles.stage} ${styles.photo}`}>
      {objectFit === 'contain' && <img alt="" src={url} className={frameStyles.blurredFill} />}
      <img
        alt={caption || t('slideshowPhoto')}
        src={url}
        className={frameStyles.picture}
        style={{ objectFit }}
        onLoad={({ currentTarget: image }) =>
          setAspectRatio(image.naturalWidth / image.naturalHeight)
        }
        onError={() => skipSlide(photoId)}
      />
      {caption && (
        <figcaption dir="auto" className={styles.caption}>
          {caption}
        </figcaption>
      )}
    </figure>
  );
}
