import { MINUTE_MS } from '@alcove/shared/calendar/dates';
import { useFrameStore } from './frameStore';
import { findLatestVideoSlide } from './slides';

const SKIP_DURATION_MS = 5 * MINUTE_MS;

function moveSlideIndex(offset: number): void {
  stopVideo();
  useFrameStore.setState(({ slides, slideIndex, turnCount }) => ({
    slideIndex: slides.length > 0 ? (slideIndex + offset + slides.length) % slides.length : 0,
    turnCount: turnCount + 1,
  }));
}

export function showNextSlide(): void {
  moveSlideIndex(1);
}

export function showPreviousSlide(): void {
  moveSlideIndex(-1);
}

/** Takes a slide that failed out of the loop, and gives it another try later. */
export function skipSlide(slideId: string): void {
  useFrameStore.setState(({ skippedSlideIds }) => ({
    skippedSlideIds: [...skippedSlideIds, slideId],
  }));
  setTimeout(() => {
    useFrameStore.setState(({ skippedSlideIds }) => ({
      skippedSlideIds: skippedSlideIds.filter((id) => id !== slideId),
    }));
  }, SKIP_DURATION_MS);
}

/** Pauses the requested video if there is one, and otherwise the slideshow. */
export function pauseFrame(): void {
  const { requestedPlayback } = useFrameStore.getState();
  if (requestedPlayback) requestedPlayback.pause();
  else useFrameStore.setState({ isPaused: true });
}

export function resumeFrame(): void {
  const { requestedPlayback } = useFrameStore.getState();
  if (requestedPlayback) requestedPlayback.play();
  else useFrameStore.setState({ isPaused: false });
}

/** Interrupts the slideshow to play a video with sound. */
export function playVideo(videoId: string): void {
  stopVideo();
  useFrameStore.setState({ requestedVideoId: videoId });
}

/** Returns false when the frame has no video to play. */
export function playLatestVideo(): boolean {
  const slide = findLatestVideoSlide(useFrameStore.getState().slides);
  if (slide) playVideo(slide.id);
  return slide !== undefined;
}

/** Ends the requested video, so that the slideshow continues where it was. */
export function stopVideo(): void {
  const { requestedVideoId, finishedRequestCount } = useFrameStore.getState();
  if (!requestedVideoId) return;
  useFrameStore.setState({
    requestedVideoId: null,
    requestedPlayback: null,
    finishedRequestCount: finishedRequestCount + 1,
  });
}
