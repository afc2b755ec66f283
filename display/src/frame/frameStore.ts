import { create } from 'zustand';
import type { VideoPlayback } from './playback/VideoPlayback';
import type { Slide } from './slides';

interface FrameState {
  /** The slides that can be shown now, newest first. */
  slides: readonly Slide[];
  /** The position in `slides`. */
  slideIndex: number;
  /** Counts slide changes, so that a lone slide also starts again. */
  turnCount: number;
  isPaused: boolean;
  /** Slides that failed recently, and are left out of the loop for a while. */
  skippedSlideIds: readonly string[];
  /** The video that interrupts the slideshow. */
  requestedVideoId: string | null;
  requestedPlayback: VideoPlayback | null;
  /** Gives each request its own player, also when the same video is requested again. */
  finishedRequestCount: number;
}

export const useFrameStore = create<FrameState>(() => ({
  slides: [],
  slideIndex: 0,
  turnCount: 0,
  isPaused: false,
  skippedSlideIds: [],
  requestedVideoId: null,
  requestedPlayback: null,
  finishedRequestCount: 0,
}));

/** Keeps the current slide if it is still in `slides`, and otherwise moves on to its successor. */
export function setSlides(slides: readonly Slide[]): void {
  useFrameStore.setState((state) => {
    const currentId = state.slides[state.slideIndex]?.id;
    const index = slides.findIndex(({ id }) => id === currentId);
    const successorIndex = state.slideIndex < slides.length ? state.slideIndex : 0;
    return { slides, slideIndex: index === -1 ? successorIndex : index };
  });
}

export function resetFrame(): void {
  useFrameStore.setState(useFrameStore.getInitialState());
}
