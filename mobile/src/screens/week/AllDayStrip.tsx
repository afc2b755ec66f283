import { countBarRows, foldBars } from '@alcove/shared/calendar/barLayout';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors, sizes } from '../../theme';
import { AllDayBar } from './AllDayBar';
import { BAR_ROW_HEIGHT, getBarFrame } from './gridGeometry';
import { GridTouchable } from './GridTouchable';
import type { WeekPager } from './useWeekPager';
import { useWeekBars, useWeekGrid } from './weekLayoutHooks';
import { WeekPages } from './WeekPages';

const FOLDED_ROW_COUNT = 3;
/** The half row shows that the unfolded strip scrolls. */
const MAX_HEIGHT = 7.5 * BAR_ROW_HEIGHT;
const HEIGHT_TRANSITION = { transitionProperty: 'height', transitionDuration: 160 } as const;

interface AllDayPageProps {
  weekIndex: number;
  isFolded: boolean;
  onFoldedChange: (isFolded: boolean) => void;
}

const AllDayPage = memo(function AllDayPage({
  weekIndex,
  isFolded,
  onFoldedChange,
}: AllDayPageProps) {
  const { t } = useTranslation('week');
  const { columns } = useWeekGrid(weekIndex);
  const bars = useWeekBars(weekIndex);
  const { visibleBars, hiddenCounts } = foldBars(bars, isFolded ? FOLDED_ROW_COUNT : Infinity);

  function renderHiddenCount(count: number, column: number) {
    if (count === 0) return null;
    const cell = { firstColumn: column, lastColumn: column, row: FOLDED_ROW_COUNT - 1 };
    return (
      <GridTouchable
        key={column}
        aria-label={t('hiddenLabel', { count })}
        onPress={() => onFoldedChange(false)}
        style={[styles.hiddenCount, getBarFrame(cell, columns)]}
      >
        <Text variant="blockTitle" color="secondary" scaling="fixed">
          {t('hiddenCount', { count })}
        </Text>
      </GridTouchable>
    );
  }

  return (
    <>
      {visibleBars.map((bar) => (
        <AllDayBar key={bar.key} bar={bar} columns={columns} />
      ))}
      {hiddenCounts.map(renderHiddenCount)}
    </>
  );
});

export function AllDayStrip({ pager }: { pager: WeekPager }) {
  const { t } = useTranslation('week');
  const [isFolded, setIsFolded] = useState(true);
  const rowCount = countBarRows(useWeekBars(pager.weekIndex));
  const height = (isFolded ? Math.min(rowCount, FOLDED_ROW_COUNT) : rowCount) * BAR_ROW_HEIGHT;

  return (
    <View style={styles.strip}>
      <ScrollView alwaysBounceVertical={false} scrollsToTop={false} style={styles.scroller}>
        <Animated.View style={{ height, ...HEIGHT_TRANSITION }}>
          <WeekPages
            pager={pager}
            renderWeek={(weekIndex) => (
              <AllDayPage weekIndex={weekIndex} isFolded={isFolded} onFoldedChange={setIsFolded} />
            )}
          />
        </Animated.View>
      </ScrollView>
      {rowCount > FOLDED_ROW_COUNT && (
        <IconButton
          icon={isFolded ? 'chevron-down' : 'chevron-up'}
          iconSize={sizes.smallIcon}
          color="secondary"
          label={t(isFolded ? 'unfold' : 'fold')}
          onPress={() => setIsFolded(!isFolded)}
          style={styles.foldButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.border },
  scroller: { flexGrow: 0, maxHeight: MAX_HEIGHT },
  hiddenCount: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  foldButton: { position: 'absolute', bottom: 0 },
});
