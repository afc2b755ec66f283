import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { GUTTER_WIDTH } from './gridGeometry';
import type { WeekPager } from './useWeekPager';

interface WeekPageProps {
  pager: WeekPager;
  weekIndex: number;
  children: ReactNode;
}

function WeekPage({ pager, weekIndex, children }: WeekPageProps) {
  const { position, pageWidth } = pager;
  const slideStyle = useAnimatedStyle(() => {
    const offset = weekIndex - position.get();
    return {
      display: Math.abs(offset) < 1 ? 'flex' : 'none',
      transform: [{ translateX: offset * pageWidth }],
    };
  });
  return (
    <Animated.View
      pointerEvents="box-none"
      aria-hidden={weekIndex !== pager.weekIndex}
      style={[styles.page, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface WeekPagesProps {
  pager: WeekPager;
  renderWeek: (weekIndex: number) => ReactNode;
}

/** Covers its parent, right of the gutter, with the pager's sliding weeks. */
export function WeekPages({ pager, renderWeek }: WeekPagesProps) {
  return (
    <View pointerEvents="box-none" style={[styles.page, styles.viewport]}>
      {pager.mountedIndexes.map((weekIndex) => (
        <WeekPage key={weekIndex} pager={pager} weekIndex={weekIndex}>
          {renderWeek(weekIndex)}
        </WeekPage>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  viewport: { left: GUTTER_WIDTH, overflow: 'hidden' },
});
