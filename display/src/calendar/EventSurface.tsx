import type { CalendarEvent } from '@alcove/shared/calendar/occurrences';
import { useEventColors } from '@alcove/shared/react/calendarHooks';
import type { ComponentProps } from 'react';
import styles from './event.module.css';

interface EventSurfaceProps extends ComponentProps<'article'> {
  event: CalendarEvent;
  isPast?: boolean;
}

/** A card in the colours of the event's category. */
export function EventSurface({ event, isPast, className, style, ...props }: EventSurfaceProps) {
  const { fill, edge, text } = useEventColors(event);
  const colorVariables = { '--event-fill': fill, '--event-edge': edge, '--event-text': text };
  return (
    <article
      aria-label={event.title}
      data-past={isPast}
      className={`${styles.surface} ${className}`}
      style={{ ...colorVariables, ...style }}
      {...props}
    />
  );
}
