import { useState } from 'react';
import { ClockFace } from './ClockFace';
import styles from './frame.module.css';
import { useFrameStore } from './frameStore';
import { PhotoSlide } from './photos/PhotoSlide';
import type { Slide } from './slides';
import { VideoSlide } from './VideoSlide';

interface Turn {
  key: string;
  slide: Slide;
}

function usePreviousTurn(turn: Turn): Turn | undefined {
  const [turns, setTurns] = useState<{ latest: Turn; previous?: Turn }>({ latest: turn });
  if (turns.latest.key !== turn.key) setTurns({ latest: turn, previous: turns.latest });
  return turns.previous;
}

/** A photo stays mounted beneath the next slide, which cross-fades over it. */
function SlideStack({ turn, isRunning }: { turn: Turn; isRunning: boolean }) {
  const previousTurn = usePreviousTurn(turn);
  const { key, slide } = turn;
  return (
    <>
      {previousTurn?.slide.kind === 'photo' && (
        <div key={previousTurn.key} aria-hidden className={styles.slide}>
          <PhotoSlide photoId={previousTurn.slide.id} isRunning={false} />
        </div>
      )}
      <div key={key} className={styles.slide}>
        {slide.kind === 'photo' ? (
          <PhotoSlide photoId={slide.id} isRunning={isRunning} />
        ) : (
          <VideoSlide video={slide.video} isRunning={isRunning} />
        )}
      </div>
    </>
  );
}

/** Each slide calls `showNextSlide` when its turn is over, and waits while `isRunning` is false. */
export function Slideshow({ isRunning }: { isRunning: boolean }) {
  const slide = useFrameStore(({ slides, slideIndex }) => slides[slideIndex]);
  const turnCount = useFrameStore((state) => state.turnCount);
  if (!slide) return <ClockFace />;
  return <SlideStack turn={{ key: `${slide.id}/${turnCount}`, slide }} isRunning={isRunning} />;
}
