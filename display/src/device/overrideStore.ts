import { MINUTE_MS } from '@alcove/shared/calendar/dates';
import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import { useClockSelector } from '@alcove/shared/react/clockHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { create } from 'zustand';
import { useDeviceSettings } from './deviceHooks';
import { isSleepScheduled } from './sleepSchedule';

const BRIEF_WAKE_DURATION_MS = 2 * MINUTE_MS;
const DUCKED_GAIN = 0.1;

interface Overrides {
  /** The number of activities, such as a touch or a playing video, that need the screen on. */
  wakeHoldCount: number;
  isSleepRequested: boolean;
  volume: number | null;
  isDucked: boolean;
}

/** Temporary departures from the owner's settings. They are never stored or reported. */
export const useOverrideStore = create<Overrides>(() => ({
  wakeHoldCount: 0,
  isSleepRequested: false,
  volume: null,
  isDucked: false,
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

export function wakeBriefly(): void {
  setTimeout(acquireWakeHold(), BRIEF_WAKE_DURATION_MS);
}

export function requestSleep(): void {
  useOverrideStore.setState({ isSleepRequested: true });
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

/** Returns the volume from 0 to 100, given the owner's `volumeSetting`. */
export function getVolume(volumeSetting: number): number {
  return useOverrideStore.getState().volume ?? volumeSetting;
}

/** Changes the volume by `step` and returns the result. */
export function adjustVolume(volumeSetting: number, step: number): number {
  const volume = Math.min(100, Math.max(0, getVolume(volumeSetting) + step));
  useOverrideStore.setState({ volume });
  return volume;
}

/** Lowers the sound of videos until the returned function is called. */
export function duckVolume(): () => void {
  useOverrideStore.setState({ isDucked: true });
  return () => useOverrideStore.setState({ isDucked: false });
}

/** Returns the effective volume of videos, from 0 to 100. */
export function useVolume(): number {
  const settings = useDeviceSettings();
  return useOverrideStore(
    ({ volume, isDucked }) => (volume ?? settings.volume) * (isDucked ? DUCKED_GAIN : 1),
  );
}
