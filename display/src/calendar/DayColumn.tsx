import type { Block, MinuteSpan } from '@alcove/shared/calendar/blockLayout';
import type { LocalDate } from '@alcove/shared/calendar/dates';
import type { LocalDateTime } from '@alcove/shared/calendar/timeZones';
import { useClockSelector } from '@alcove/shared/react/clockHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { formatDate, formatInstant } from '../locales/formatting';
import eventStyles from './event.module.css';
import { EventBadges } from './EventBadges';
import { EventSurface } from './EventSurface';
import styles from './week.module.css';

function toPercent(fraction: number): string {
  return `${fraction * 100}%`;
}

function getFractionOfSpan(minutes: number, { startMinutes, endMinutes }: MinuteSpan): number {
  return (minutes - startMinutes) / (endMinutes - startMinutes);
}

function EventBlock({ block, hours }: { block: Block; hours: MinuteSpan }) {
  const { t } = useTranslation('calendar');
  const { event, time, firstDate } = block.occurrence;
  const { timeZone } = useHousehold();
  const isPast = useClockSelector((nowMs) => Date.parse(time.end) <= nowMs);
  const style = {
    top: toPercent(getFractionOfSpan(block.startMinutes, hours)),
    bottom: toPercent(1 - getFractionOfSpan(block.endMinutes, hours)),
    left: toPercent(block.left),
    right: toPercent(1 - block.left - block.width),
  };
  return (
    <EventSurface event={event} isPast={isPast} className={eventStyles.block} style={style}>
      <div className={eventStyles.blockContent}>
        <h3 className={eventStyles.blockTitle}>{event.title}</h3>
        <time>
          {block.date === firstDate
            ? formatInstant(time.start, timeZone)
            : t('until', { time: formatInstant(time.end, timeZone) })}
        </time>
        <EventBadges occurrence={block.occurrence} />
        <p className={eventStyles.blockPlace}>{event.location?.text}</p>
      </div>
    </EventSurface>
  );
}

interface DayColumnProps {
  date: LocalDate;
  blocks: Block[];
  hours: MinuteSpan;
  now: LocalDateTime;
}

export function DayColumn({ date, blocks, hours, now }: DayColumnProps) {
  const isToday = date === now.date;
  const nowFraction = getFractionOfSpan(now.minutes, hours);
  return (
    <div
      role="group"
      aria-label={formatDate(date, 'long')}
      aria-current={isToday && 'date'}
      className={styles.day}
    >
      {isToday && nowFraction >= 0 && nowFraction <= 1 && (
        <div className={styles.nowLine} style={{ top: toPercent(nowFraction) }} />
      )}
      {blocks.map((block) => (
        <EventBlock key={block.occurrence.id} block={block} hours={hours} />
      ))}
    </div>
  );
}
