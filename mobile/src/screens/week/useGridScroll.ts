import { MINUTES_PER_HOUR } from '@alcove/shared/calendar/dates';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { HOUR_HEIGHT } from './gridGeometry';

const EDGE_ZONE_HEIGHT = 56;
/** Points scrolled in one step, for each point that the finger is inside an edge zone. */
const EDGE_SCROLL_RATE = 0.15;

export type GridScroll = ReturnType<typeof useGridScroll>;

/** Starts the viewport at the hour before the one that contains `minutes`. */
function getScrollOffset(minutes: number): number {
  return Math.max(Math.floor(minutes / MINUTES_PER_HOUR) - 1, 0) * HOUR_HEIGHT;
}

/** The one vertical scroll position, which every week shares. */
export function useGridScroll(initialMinutes: number) {
  const scrollRef = useRef<ScrollView>(null);
  const [contentOffset] = useState({ x: 0, y: getScrollOffset(initialMinutes) });
  const viewportRef = useRef({ offset: contentOffset.y, height: 0 });

  // `contentOffset` alone is not limited to the content, which a late evening hour would overshoot.
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ ...contentOffset, animated: false });
  }, [contentOffset]);

  const controls = useMemo(
    () => ({
      toContentY: (viewportY: number) => viewportY + viewportRef.current.offset,
      scrollToMinutes: (minutes: number) =>
        scrollRef.current?.scrollTo({ y: getScrollOffset(minutes) }),
      /** Scrolls one step if `viewportY` is near the top or bottom. */
      scrollAtEdge: (viewportY: number) => {
        const { offset, height } = viewportRef.current;
        const topDepth = Math.max(EDGE_ZONE_HEIGHT - viewportY, 0);
        const bottomDepth = Math.max(viewportY - (height - EDGE_ZONE_HEIGHT), 0);
        const distance = (bottomDepth - topDepth) * EDGE_SCROLL_RATE;
        if (distance !== 0) scrollRef.current?.scrollTo({ y: offset + distance, animated: false });
      },
    }),
    [],
  );

  const scrollViewProps: ScrollViewProps = {
    contentOffset,
    onLayout: ({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y),
    scrollEventThrottle: 16,
  };

  return { controls, scrollViewProps: { ...scrollViewProps, ref: scrollRef } };
}
