import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import { useClockSelector } from '@alcove/shared/react/clockHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { create } from 'zustand';
import { useDeviceSettings } from './deviceHooks';
import { isSleepScheduled } from './sleepSchedule';

interface Overrides {
  /** The number of activities, such as a touch or a playing video, that need the screen on. */
  wakeHoldCount: number;
  isSleepRequested: boolean;
  volume: number | null;
}

/** Temporary departures from the owner's settings. They are never stored or reported. */
export const useOverrideStore = create<Overrides>(() => ({
  wakeHoldCount: 0,
  isSleepRequested: false,
  volume: null,
}));

/** Wakes the screen and keeps it awake until the returned function is called. */
export function acquireWakeHold(): () => void {
  useOverrideStore.setState(({ wakeHoldCount }) => ({
    wakeHoldCount: wakeHoldCount + 1,
    isSleepRequested: false,
  }));
  return () =>
    useOverrideStore.setState(({ wakeHoldCount }) => ({ wakeHoldCount: wakeHoldCount - 1 }));
}

export function useIsSleepScheduled(): boolean {
  const settings = useDeviceSettings();
  const { timeZone } = useHousehold();
  return useClockSelector((nowMs) =>
    isSleepScheduled(settings, toLocalDateTime(nowMs, timeZone).minutes),
  );
}

export function useIsAsleep(): boolean {
  const isScheduled = useIsSleepScheduled();
  return useOverrideStore(
    ({ isSleepRequested, wakeHoldCount }) =>
      isSleepRequested || (isScheduled && wakeHoldCount === 0),
  );
}

/** Returns the effective volume, from 0 to 100. */
export function useVolume(): number {
  const { volume } = useDeviceSettings();
  return useOverrideStore((overrides) => overrides.volume ?? volume);
}
