import { getDefaultTemperatureUnit } from '@alcove/shared/calendar/weather';
import { useHousehold, useRecord, useRecords } from '@alcove/shared/react/syncHooks';

/** Without `deviceId`, returns the unit of a calendar, else of a frame, else of the country. */
export function useTemperatureUnit(deviceId?: string) {
  const { country } = useHousehold();
  const devices = useRecords('device');
  const defaultDevice = devices.find(({ type }) => type === 'calendar') ?? devices[0];
  const settings = useRecord('deviceSettings', deviceId ?? defaultDevice?.id);
  return settings?.tempUnit ?? getDefaultTemperatureUnit(country);
}
