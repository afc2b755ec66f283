import { MINUTE_MS } from '@alcove/shared/calendar/dates';
import { isPlaybackFinished } from '@alcove/shared/contract/playback';
import { useRecord } from '@alcove/shared/react/syncHooks';
import { VolumeX } from 'lucide-react';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { acquireWakeHold, useOverrideStore } from '../../device/overrideStore';
import styles from '../frame.module.css';
import { skipSlide, stopVideo } from '../frameControls';
import { useFrameStore } from '../frameStore';
import { PausedBadge } from '../PausedBadge';
import type { PlaybackReporter } from './playbackReporter';
import type { PlaybackStatus, VideoPlayback } from './VideoPlayback';
import { VideoPlayer } from './VideoPlayer';

/** A video that someone paused and forgot must not hold the frame. */
const PAUSE_TIMEOUT_MS = 5 * MINUTE_MS;

function startPlayback(requestedPlayback: VideoPlayback): void {
  useFrameStore.setState({ requestedPlayback });
  requestedPlayback.play();
}

function enableSound(): void {
  useFrameStore.getState().requestedPlayback?.setSound('on');
}

function stopOnSleepRequest(): () => void {
  return useOverrideStore.subscribe(({ isSleepRequested }) => isSleepRequested && stopVideo());
}

interface RequestedVideoProps {
  videoId: string;
  /** While false, the video is hidden and only preloads its first frame. */
  isActive: boolean;
  sendReport: PlaybackReporter;
}

/** Plays one video with sound, over the slideshow, and keeps the screen awake meanwhile. */
export function RequestedVideo({ videoId, isActive, sendReport }: RequestedVideoProps) {
  const { t } = useTranslation('frame');
  const video = useRecord('video', videoId);
  const [playback, setPlayback] = useState<VideoPlayback>();
  const [isPaused, setIsPaused] = useState(false);
  const [isSoundBlocked, setIsSoundBlocked] = useState(false);

  const handleStatus = useCallback(
    (status: PlaybackStatus, source: VideoPlayback) => {
      if (!source.hasStarted) {
        // Skipping unmounts the failed player, so that a request gets a new one.
        if (status.state === 'failed') skipSlide(videoId);
        return;
      }
      const { requestedVideoId, requestedPlayback } = useFrameStore.getState();
      const isCurrent = source === requestedPlayback;
      // When the same video is requested again, only the new playback reports.
      if (isCurrent || requestedVideoId !== videoId) sendReport({ ...status, videoId });
      if (isCurrent && isPlaybackFinished(status.state)) stopVideo();
      setIsPaused(status.state === 'paused');
      setIsSoundBlocked(status.sound === 'blocked');
    },
    [sendReport, videoId],
  );

  useLayoutEffect(() => {
    if (!isActive || !playback) return;
    startPlayback(playback);
    return acquireWakeHold();
  }, [isActive, playback]);
  useEffect(() => stopOnSleepRequest(), []);
  useEffect(() => {
    if (!video) stopVideo();
  }, [video]);
  useEffect(() => {
    if (!isPaused) return;
    const timer = setTimeout(stopVideo, PAUSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPaused]);

  if (!video) return null;
  return (
    <div hidden={!isActive}>
      <VideoPlayer
        video={video}
        label={isActive ? t('nowPlaying') : undefined}
        isMuted={false}
        onCreate={setPlayback}
        onStatus={handleStatus}
      />
      {isPaused && <PausedBadge />}
      {!isPaused && isSoundBlocked && (
        <button className={styles.badge} onClick={enableSound}>
          <VolumeX size="1em" />
          {t('tapForSound')}
        </button>
      )}
    </div>
  );
}
