import type { Bar } from '@alcove/shared/calendar/barLayout';
import type { Block, GridBounds } from '@alcove/shared/calendar/blockLayout';
import {
  DAYS_PER_WEEK,
  getWeekday,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from '@alcove/shared/calendar/dates';

export const GUTTER_WIDTH = 44;
export const HOUR_HEIGHT = 60;
/** The space above each hour's line that belongs to that hour, so a tap on the line selects it. */
export const HOUR_LINE_OFFSET = 8;
export const BAR_ROW_HEIGHT = 26;
const BLOCK_GAP = 1;
export const EDGE_WIDTH = 2;
export const GRID_BOUNDS: GridBounds = {
  startMinutes: 0,
  endMinutes: MINUTES_PER_DAY,
  minBlockMinutes: 30,
};

/** A widened day is as wide as this many other days. */
const WIDENED_WEIGHT = 6;

/** `x` is measured from the gutter's right edge, and `y` from the top of the scrolled content. */
export interface GridPoint {
  x: number;
  y: number;
}

export type DayColumns = ReturnType<typeof createDayColumns>;

/** `dayWeights` are the relative widths of the days while none is widened. */
export function createDayColumns(
  pageWidth: number,
  dayWeights: readonly number[],
  widenedColumn: number | null,
) {
  const weights =
    widenedColumn === null
      ? dayWeights
      : dayWeights.map((_, column) => (column === widenedColumn ? WIDENED_WEIGHT : 1));
  const sumWeights = (columnCount: number) =>
    weights.slice(0, columnCount).reduce((sum, weight) => sum + weight, 0);
  const unitWidth = pageWidth / sumWeights(DAYS_PER_WEEK);
  const getLeft = (column: number) => Math.round(sumWeights(column) * unitWidth);

  function getFrame(firstColumn: number, lastColumn = firstColumn) {
    return { left: getLeft(firstColumn), width: getLeft(lastColumn + 1) - getLeft(firstColumn) };
  }

  /** Returns the nearest column when `x` is outside the page. */
  function findColumn(x: number): number {
    let column = DAYS_PER_WEEK - 1;
    while (column > 0 && getLeft(column) > x) column -= 1;
    return column;
  }

  return { widenedColumn, getFrame, findColumn };
}

export function toGridY(minutes: number): number {
  return HOUR_LINE_OFFSET + (minutes / MINUTES_PER_HOUR) * HOUR_HEIGHT;
}

export function fromGridY(y: number): number {
  return ((y - HOUR_LINE_OFFSET) / HOUR_HEIGHT) * MINUTES_PER_HOUR;
}

export function getBlockFrame(block: Omit<Block, 'occurrence'>, columns: DayColumns) {
  const day = columns.getFrame(getWeekday(block.date) - 1);
  const innerWidth = day.width - BLOCK_GAP;
  const top = toGridY(block.startMinutes) + BLOCK_GAP;
  return {
    top,
    left: day.left + BLOCK_GAP + block.left * innerWidth,
    width: Math.max(block.width * innerWidth - BLOCK_GAP, 1),
    height: toGridY(block.endMinutes) - top,
  };
}

export function getBarFrame(
  { firstColumn, lastColumn, row }: Pick<Bar, 'firstColumn' | 'lastColumn' | 'row'>,
  columns: DayColumns,
) {
  const { left, width } = columns.getFrame(firstColumn, lastColumn);
  return {
    top: row * BAR_ROW_HEIGHT,
    left: left + BLOCK_GAP,
    width: width - 2 * BLOCK_GAP,
    height: BAR_ROW_HEIGHT - 2 * BLOCK_GAP,
  };
}
