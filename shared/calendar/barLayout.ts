import type { Holiday } from '../contract/holidays';
import { isDrawnAsBar } from './blockLayout';
import { countDaysBetween, DAYS_PER_WEEK, type DateRange } from './dates';
import type { Occurrence } from './occurrences';

/** An all-day or multi-day occurrence, or a public holiday, in the strip above the time grid. */
export interface Bar extends DateRange {
  key: string;
  title: string;
  /** Null for a holiday. */
  occurrence: Occurrence | null;
  /** Inclusive day indexes, cut to the week. */
  firstColumn: number;
  lastColumn: number;
  row: number;
}

/** Packs bars into the fewest rows in which none covers another. */
export function layOutBars(
  occurrences: readonly Occurrence[],
  holidays: readonly Holiday[],
  week: DateRange,
  timeZone: string,
): Bar[] {
  const holidayItems = holidays.map(({ date, name }) => ({
    key: `${date} ${name}`,
    title: name,
    occurrence: null,
    firstDate: date,
    lastDate: date,
  }));
  const eventItems = occurrences
    .filter((occurrence) => isDrawnAsBar(occurrence, timeZone))
    .map((occurrence) => {
      const { id, event, firstDate, lastDate } = occurrence;
      return { key: id, title: event.title, occurrence, firstDate, lastDate };
    });

  const lastColumnByRow: number[] = [];
  return [...holidayItems, ...eventItems]
    .map((item) => ({
      ...item,
      firstColumn: Math.max(countDaysBetween(week.firstDate, item.firstDate), 0),
      lastColumn: Math.min(countDaysBetween(week.firstDate, item.lastDate), DAYS_PER_WEEK - 1),
    }))
    .filter(({ firstColumn, lastColumn }) => firstColumn <= lastColumn)
    .sort(
      (first, second) =>
        first.firstColumn - second.firstColumn || second.lastColumn - first.lastColumn,
    )
    .map((item) => {
      const freeRow = lastColumnByRow.findIndex((lastColumn) => lastColumn < item.firstColumn);
      const row = freeRow < 0 ? lastColumnByRow.length : freeRow;
      lastColumnByRow[row] = item.lastColumn;
      return { ...item, row };
    });
}

export function countBarRows(bars: readonly Bar[]): number {
  return bars.reduce((rowCount, { row }) => Math.max(rowCount, row + 1), 0);
}

function countBarsPerColumn(bars: readonly Bar[]): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, column) =>
      bars.filter((bar) => bar.firstColumn <= column && column <= bar.lastColumn).length,
  );
}

/** Fits bars into `rowCount` rows. In a column that overflows, the last row is left for a count. */
export function foldBars(bars: readonly Bar[], rowCount: number) {
  const overflowCounts = countBarsPerColumn(bars.filter(({ row }) => row >= rowCount));
  const isHidden = ({ row, firstColumn, lastColumn }: Bar) =>
    row >= rowCount - 1 &&
    overflowCounts.slice(firstColumn, lastColumn + 1).some((count) => count > 0);
  return {
    visibleBars: bars.filter((bar) => !isHidden(bar)),
    hiddenCounts: countBarsPerColumn(bars.filter(isHidden)),
  };
}
