import { useEffect, useRef, useState, type ReactNode } from 'react';
import styles from './panels.module.css';

const PAGE_INTERVAL_MS = 20_000;
/** Vertical pages overlap, so that a row cut off on one page is whole on the next. */
const VERTICAL_PAGE_FRACTION = 0.8;

function scrollToNextPage(area: HTMLElement): void {
  const { scrollTop, scrollLeft, clientHeight, clientWidth, scrollHeight, scrollWidth } = area;
  const remainingPixels =
    scrollHeight - clientHeight - scrollTop + scrollWidth - clientWidth - scrollLeft;
  if (remainingPixels <= 2) area.scrollTo(0, 0);
  else area.scrollBy(clientWidth, clientHeight * VERTICAL_PAGE_FRACTION);
}

/** Turns its own pages, so that what does not fit is shown without a touch. A touch delays that. */
export function PagedArea({ label, children }: { label: string; children: ReactNode }) {
  const areaRef = useRef<HTMLElement>(null);
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    const area = areaRef.current;
    if (!area) return;
    const timer = setInterval(() => scrollToNextPage(area), PAGE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [touchCount]);

  return (
    <aside
      ref={areaRef}
      aria-label={label}
      className={styles.panels}
      onPointerDown={() => setTouchCount(touchCount + 1)}
    >
      {children}
    </aside>
  );
}
