import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { useEffect, useState } from 'react';
import { useIsAsleep } from '../device/overrideStore';
import { useServices } from '../services';
import { MediaCache } from './cache/MediaCache';
import { MediaCacheContext } from './cache/mediaCacheHooks';
import { resetFrame, useFrameStore } from './frameStore';
import { PausedBadge } from './PausedBadge';
import { useFramePhotos, usePhotoArrivals } from './photos/photoHooks';
import { createPlaybackReporter } from './playback/playbackReporter';
import { subscribeToRemoteCommands } from './playback/remoteCommands';
import { RequestedVideo } from './playback/RequestedVideo';
import { useAssignedSlides, usePreloadedVideoId, useSlideLoop } from './slideHooks';
import { Slideshow } from './Slideshow';
import { useVideoArrivals } from './useVideoArrivals';

function FrameContent() {
  const client = useSyncClient();
  const requestedVideoId = useFrameStore((state) => state.requestedVideoId);
  const finishedRequestCount = useFrameStore((state) => state.finishedRequestCount);
  const preloadedVideoId = usePreloadedVideoId();
  const videoId = requestedVideoId ?? preloadedVideoId;
  const isVideoRequested = requestedVideoId !== null;
  const isPaused = useFrameStore((state) => state.isPaused);
  const isSlideshowRunning = !useIsAsleep() && !isPaused && !isVideoRequested;
  const [sendReport] = useState(() => createPlaybackReporter(client.api));

  const photos = useFramePhotos();
  const assignedSlides = useAssignedSlides(photos);
  useSlideLoop(assignedSlides, { isComplete: photos !== undefined });
  usePhotoArrivals(isSlideshowRunning);
  useVideoArrivals(assignedSlides, isSlideshowRunning);
  useEffect(() => subscribeToRemoteCommands(client), [client]);

  return (
    <>
      <div hidden={isVideoRequested}>
        <Slideshow isRunning={isSlideshowRunning} />
        {isPaused && <PausedBadge />}
      </div>
      {videoId && (
        <RequestedVideo
          key={`${videoId}/${finishedRequestCount}`}
          videoId={videoId}
          isActive={isVideoRequested}
          sendReport={sendReport}
        />
      )}
    </>
  );
}

export function FrameScreen() {
  const { api } = useSyncClient();
  const { storageName } = useServices();
  const [cache] = useState(() => new MediaCache(api, storageName));

  useEffect(
    () => () => {
      cache.stop();
      resetFrame();
    },
    [cache],
  );

  return (
    <MediaCacheContext value={cache}>
      <FrameContent />
    </MediaCacheContext>
  );
}
