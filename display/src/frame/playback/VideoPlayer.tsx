import type { RecordOf } from '@alcove/shared/contract/resources';
import { POSTER_FILE_NAME, VIDEO_FILE_NAME } from '@alcove/shared/contract/videos';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useVolume } from '../../device/overrideStore';
import { useImageUrl, useMediaCache } from '../cache/mediaCacheHooks';
import styles from '../frame.module.css';
import { useObjectFit } from '../useObjectFit';
import { reportVideoFields } from '../videoReports';
import { VideoPlayback, type PlaybackStatus } from './VideoPlayback';

interface VideoPlayerProps {
  video: RecordOf<'video'>;
  label?: string;
  isMuted: boolean;
  /** Receives the paused playback. Changing either callback restarts the video. */
  onCreate: (playback: VideoPlayback) => void;
  onStatus: (status: PlaybackStatus, playback: VideoPlayback) => void;
}

/** Fills the screen with one video, over its blurred poster where the shapes differ. */
export function VideoPlayer({ video, label, isMuted, onCreate, onStatus }: VideoPlayerProps) {
  const { id, mediaId } = video;
  const client = useSyncClient();
  const cache = useMediaCache();
  const volume = useVolume();
  const posterUrl = useImageUrl({ id: mediaId, fileName: POSTER_FILE_NAME });
  const elementRef = useRef<HTMLVideoElement>(null);
  const [aspectRatio, setAspectRatio] = useState<number>();
  const objectFit = useObjectFit(aspectRatio);

  // A layout effect starts loading without waiting for a paint.
  useLayoutEffect(() => {
    if (!elementRef.current) return;
    const playback: VideoPlayback = new VideoPlayback({
      element: elementRef.current,
      url: cache.createUrl({ id: mediaId, fileName: VIDEO_FILE_NAME }),
      isMuted,
      onStatus(status) {
        const hasOutcome = status.state === 'failed' || status.state === 'ended';
        if (hasOutcome) reportVideoFields(client, id, { playbackFailure: status.failure });
        onStatus(status, playback);
      },
    });
    onCreate(playback);
    return () => playback.dispose();
  }, [cache, client, id, mediaId, isMuted, onCreate, onStatus]);

  useEffect(() => {
    if (elementRef.current) elementRef.current.volume = volume / 100;
  }, [volume]);

  return (
    <div className={styles.stage}>
      {objectFit === 'contain' && posterUrl && (
        <img src={posterUrl} alt="" className={styles.blurredFill} />
      )}
      <video
        ref={elementRef}
        aria-label={label}
        playsInline
        preload="auto"
        className={styles.picture}
        style={{ objectFit }}
        onLoadedMetadata={({ currentTarget: { videoWidth, videoHeight } }) =>
          setAspectRatio(videoWidth / videoHeight)
        }
      />
    </div>
  );
}
