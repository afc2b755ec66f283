import type { EventTime } from '@alcove/shared/contract/events';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { createStore, useStore, type StoreApi } from 'zustand';
import { i18n } from '../../locales/i18n';
import { showToast } from '../../store/toastStore';
import { createGrab, type Grab, type GridLayout } from './blockGrab';
import { GUTTER_WIDTH, type GridPoint } from './gridGeometry';
import { suppressTrailingPress } from './GridTouchable';
import type { GridScroll } from './useGridScroll';

const LONG_PRESS_MS = 350;
const EDGE_SCROLL_INTERVAL_MS = 16;

type ScrollControls = GridScroll['controls'];

/** Relative to the grid's viewport. */
interface Touch {
  x: number;
  y: number;
}

interface Drag {
  grab: Grab;
  touch: Touch;
  time: EventTime;
  /** False until the first snap, so that picking a block up near an edge does not scroll. */
  hasMoved: boolean;
}

function isSameTime(first: EventTime, second: EventTime): boolean {
  return first.start === second.start && first.end === second.end;
}

function toGridPoint({ x, y }: Touch, scroll: ScrollControls): GridPoint {
  return { x: x - GUTTER_WIDTH, y: scroll.toContentY(y) };
}

function moveDrag(store: StoreApi<Drag | null>, touch: Touch, scroll: ScrollControls): void {
  const drag = store.getState();
  if (!drag) return;
  const time = drag.grab.getTimeAt(toGridPoint(touch, scroll));
  const hasSnapped = !isSameTime(time, drag.time);
  if (hasSnapped) void selectionAsync();
  store.setState(hasSnapped ? { touch, time, hasMoved: true } : { touch });
}

/** Long-press dragging. It runs in JavaScript, because the preview moves only at each snap. */
export function useBlockDrag(
  layout: GridLayout,
  scroll: ScrollControls,
  onDrop: (grab: Grab, time: EventTime) => void,
) {
  const [store] = useState(() => createStore<Drag | null>(() => null));
  const grab = useStore(store, (drag) => drag?.grab);
  const time = useStore(store, (drag) => drag?.time);

  useEffect(() => {
    if (!grab) return;
    const timer = setInterval(() => {
      const drag = store.getState();
      if (!drag?.hasMoved) return;
      scroll.scrollAtEdge(drag.touch.y);
      moveDrag(store, drag.touch, scroll);
    }, EDGE_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [grab, store, scroll]);

  function startDrag(touch: Touch): void {
    const origin = toGridPoint(touch, scroll);
    const newGrab = createGrab(layout, origin);
    if (newGrab.occurrence?.event.external) {
      showToast({ icon: 'lock-closed-outline', message: i18n.t('readOnly', { ns: 'week' }) });
      return;
    }
    void impactAsync(ImpactFeedbackStyle.Medium);
    store.setState({ grab: newGrab, touch, time: newGrab.getTimeAt(origin), hasMoved: false });
  }

  function endDrag(isReleased: boolean): void {
    const drag = store.getState();
    suppressTrailingPress();
    store.setState(null);
    if (!drag || !isReleased) return;
    const originalTime = drag.grab.occurrence?.time;
    if (!originalTime || !isSameTime(originalTime, drag.time)) onDrop(drag.grab, drag.time);
  }

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(startDrag)
    .onUpdate((touch) => moveDrag(store, touch, scroll))
    .onEnd((_touch, isReleased) => endDrag(isReleased));

  return { gesture, grab, time };
}
