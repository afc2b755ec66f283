import { useDeferredValue, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { suppressTrailingPress } from './GridTouchable';

const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const SWIPE_SLOP = 14;
/** The fraction of a page that a swipe must travel, counting its momentum, to change the week. */
const PAGING_THRESHOLD = 0.25;
const MOMENTUM_SECONDS = 0.15;

export type WeekPager = ReturnType<typeof useWeekPager>;

/** Pages without end. `position` is a fractional week index, which the UI thread animates. */
export function useWeekPager(initialWeekIndex: number, pageWidth: number) {
  const [weekIndex, setWeekIndex] = useState(initialWeekIndex);
  const position = useSharedValue(initialWeekIndex);
  const targetIndex = useSharedValue(initialWeekIndex);

  // Neighbouring weeks render at low priority, after the visible week has been painted.
  const paintedIndex = useDeferredValue<number | null>(weekIndex, null);
  const mountedIndexes = [weekIndex - 1, weekIndex, weekIndex + 1].filter(
    (index) =>
      index === weekIndex || (paintedIndex !== null && Math.abs(index - paintedIndex) <= 1),
  );

  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
        .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
        .onChange(({ changeX }) => position.set(position.get() - changeX / pageWidth))
        .onEnd(({ translationX, velocityX }) => {
          const travel = (translationX + velocityX * MOMENTUM_SECONDS) / pageWidth;
          const step = Math.abs(travel) > PAGING_THRESHOLD ? -Math.sign(travel) : 0;
          const index = targetIndex.get() + step;
          targetIndex.set(index);
          position.set(withTiming(index, SLIDE_TIMING));
          scheduleOnRN(suppressTrailingPress);
          scheduleOnRN(setWeekIndex, index);
        }),
    [pageWidth, position, targetIndex],
  );

  function showWeek(index: number): void {
    targetIndex.set(index);
    // A distant week slides in from the adjacent page.
    position.set(clamp(position.get(), index - 1, index + 1));
    position.set(withTiming(index, SLIDE_TIMING));
    setWeekIndex(index);
  }

  return { weekIndex, mountedIndexes, position, pageWidth, swipeGesture, showWeek };
}
