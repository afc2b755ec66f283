import { getMinuteSpan, type Block } from '@alcove/shared/calendar/blockLayout';
import {
  addDays,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type DateRange,
} from '@alcove/shared/calendar/dates';
import {
  applyDrag,
  createSlotTime,
  SNAP_MINUTES,
  snapMinutes,
  type DragHandle,
} from '@alcove/shared/calendar/dragTimes';
import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import type { EventTime } from '@alcove/shared/contract/events';
import { clamp } from 'react-native-reanimated';
import { fromGridY, getBlockFrame, type DayColumns, type GridPoint } from './gridGeometry';

/** The top edge is thinner, because a block is usually picked up by its title. */
const EDGE_HEIGHTS = { start: 8, end: 16 };
/** Below this height the edges shrink in proportion, so that a short block can still be moved. */
const FULL_EDGE_BLOCK_HEIGHT = 60;

export interface GridLayout {
  week: DateRange;
  blocks: readonly Block[];
  columns: DayColumns;
  timeZone: string;
}

/** What a long press has picked up. */
export interface Grab {
  /** Undefined on an empty slot, where the drag positions a new event. */
  occurrence?: Occurrence;
  handle: DragHandle;
  getTimeAt: (point: GridPoint) => EventTime;
}

/** Where midnight cuts an overnight event is not one of its edges. */
function findHandle(block: Block, { y }: GridPoint, columns: DayColumns): DragHandle {
  const { top, height } = getBlockFrame(block, columns);
  const { firstDate, lastDate } = block.occurrence;
  const scale = Math.min(height / FULL_EDGE_BLOCK_HEIGHT, 1);
  if (block.date === lastDate && y >= top + height - EDGE_HEIGHTS.end * scale) return 'end';
  if (block.date === firstDate && y <= top + EDGE_HEIGHTS.start * scale) return 'start';
  return 'body';
}

function findBlock({ blocks, columns }: GridLayout, { x, y }: GridPoint): Block | undefined {
  return blocks.find((block) => {
    const { left, top, width, height } = getBlockFrame(block, columns);
    return x >= left && x <= left + width && y >= top && y <= top + height;
  });
}

export function createGrab(layout: GridLayout, origin: GridPoint): Grab {
  const { week, columns, timeZone } = layout;
  const block = findBlock(layout, origin);
  const handle = block ? findHandle(block, origin, columns) : 'body';
  const originColumn = columns.findColumn(origin.x);
  const originMinutes = fromGridY(origin.y);
  const date = addDays(week.firstDate, originColumn);
  const slotMinutes = clamp(
    snapMinutes(originMinutes - SNAP_MINUTES),
    0,
    MINUTES_PER_DAY - MINUTES_PER_HOUR,
  );
  const time = block?.occurrence.time ?? createSlotTime({ date, minutes: slotMinutes }, timeZone);

  // Dragging to the top or bottom of the grid must not push the start into another day.
  const { startMinutes } = getMinuteSpan(time, date, timeZone);
  const minOffset = handle !== 'end' && startMinutes >= 0 ? -startMinutes : -originMinutes;
  const maxOffset =
    MINUTES_PER_DAY -
    (handle === 'end' ? originMinutes : Math.max(originMinutes, startMinutes + SNAP_MINUTES));

  function getTimeAt({ x, y }: GridPoint): EventTime {
    const days = handle === 'body' ? columns.findColumn(x) - originColumn : 0;
    const minutes = clamp(fromGridY(y) - originMinutes, minOffset, maxOffset);
    return applyDrag(time, handle, { days, minutes }, timeZone);
  }

  return { occurrence: block?.occurrence, handle, getTimeAt };
}
