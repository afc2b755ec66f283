import type { Block } from './blockLayout';
import type { LocalDate } from './dates';

const MAX_EXTRA_WEIGHT = { perDay: 0.7, perWeek: 1.4 };
const REDUCED_WEIGHT = 0.85;

/**
 * Returns the relative width of each date. They are equal unless events overlap on `today` or
 * later: then those dates grow, and the past and empty ones shrink.
 */
export function getDayWeights(
  dates: readonly LocalDate[],
  blocks: readonly Pick<Block, 'date' | 'width'>[],
  today: LocalDate,
): number[] {
  const upcomingBlocks = blocks.filter(({ date }) => date >= today);
  const busyDates = new Set(upcomingBlocks.map(({ date }) => date));
  const overlapDates = new Set(
    upcomingBlocks.filter(({ width }) => width < 1).map(({ date }) => date),
  );
  if (overlapDates.size === 0) return dates.map(() => 1);

  const { perDay, perWeek } = MAX_EXTRA_WEIGHT;
  return dates.map((date) => {
    if (overlapDates.has(date)) return 1 + Math.min(perDay, perWeek / overlapDates.size);
    return busyDates.has(date) ? 1 : REDUCED_WEIGHT;
  });
}
