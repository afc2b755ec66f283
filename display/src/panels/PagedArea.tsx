import { useEffect, useRef, useState, type ReactNode } from 'react';
import styles from './panels.module.css';

const PAGE_INTERVAL_MS = 20_000;
/** Vertical pages overlap, so that a row cut off on one page is whole on the next. */
const VERTICAL_PAGE_FRACTION = 0.6;

const SCROLL_TOLERANCE_PX = 2;

function hasNextPage(element: Element): boolean {
  const { scrollTop, scrollLeft, clientHeight, clientWidth, scrollHeight, scrollWidth } = element;
  const remainingPixels =
    scrollHeight - clientHeight - scrollTop + scrollWidth - clientWidth - scrollLeft;
  return remainingPixels > SCROLL_TOLERANCE_PX;
}

function scrollByPage(element: Element): void {
  element.scrollBy(element.clientWidth, element.clientHeight * VERTICAL_PAGE_FRACTION);
}

/** In portrait each panel scrolls too, and those in view reach their end before `area` moves. */
function scrollToNextPage(area: HTMLElement): void {
  const panels = [...area.children];
  const { right } = area.getBoundingClientRect();
  const unfinishedPanels = panels.filter(
    (panel) => panel.getBoundingClientRect().left < right && hasNextPage(panel),
  );
  if (unfinishedPanels.length > 0) unfinishedPanels.forEach(scrollByPage);
  else if (hasNextPage(area)) scrollByPage(area);
  else for (const element of [area, ...panels]) element.scrollTo(0, 0);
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
