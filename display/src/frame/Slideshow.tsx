import { ClockFace } from './ClockFace';
import styles from './frame.module.css';
import { useFrameStore } from './frameStore';
import { VideoSlide } from './VideoSlide';

/** Each slide calls `showNextSlide` when its turn is over, and waits while `isRunning` is false. */
export function Slideshow({ isRunning }: { isRunning: boolean }) {
  const slide = useFrameStore(({ slides, slideIndex }) => slides[slideIndex]);
  const turnCount = useFrameStore((state) => state.turnCount);
  if (!slide) return <ClockFace />;

  return (
    <div key={`${slide.id}/${turnCount}`} className={styles.slide}>
      <VideoSlide video={slide.video} isRunning={isRunning} />
    </div>
  );
}
