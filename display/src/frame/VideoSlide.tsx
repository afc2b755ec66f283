import type { RecordOf } from '@alcove/shared/contract/resources';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceSettings } from '../device/deviceHooks';
import { showNextSlide, skipSlide } from './frameControls';
import type { PlaybackStatus, VideoPlayback } from './playback/VideoPlayback';
import { VideoPlayer } from './playback/VideoPlayer';

interface VideoSlideProps {
  video: RecordOf<'video'>;
  isRunning: boolean;
}

/** Plays silently to the end. A clip much shorter than the slideshow interval repeats to fill it. */
export function VideoSlide({ video, isRunning }: VideoSlideProps) {
  const { t } = useTranslation('frame');
  const { id, durationSec } = video;
  const { slideshowSec } = useDeviceSettings();
  const [playback, setPlayback] = useState<VideoPlayback>();
  const [playCount, setPlayCount] = useState(0);
  const isFinished = playCount >= Math.max(1, Math.round(slideshowSec / (durationSec || 1)));

  const handleStatus = useCallback(
    ({ state }: PlaybackStatus) => {
      if (state === 'ended') setPlayCount((count) => count + 1);
      if (state === 'failed') skipSlide(id);
    },
    [id],
  );

  useEffect(() => {
    if (!isRunning) playback?.pause();
    else if (isFinished) showNextSlide();
    else playback?.play();
  }, [playback, isRunning, isFinished, playCount]);

  return (
    <VideoPlayer
      video={video}
      label={t('slideshowVideo')}
      isMuted
      onCreate={setPlayback}
      onStatus={handleStatus}
    />
  );
}
