import type { Forecast } from '@alcove/shared/contract/weather';

/** Each condition with the highest WMO code that it covers, in ascending order. */
const CONDITION_RANGES = [
  [1, 'clear'],
  [2, 'partlyCloudy'],
  [39, 'cloudy'],
  [49, 'fog'],
  [59, 'drizzle'],
  [69, 'rain'],
  [79, 'snow'],
  [84, 'rain'],
  [90, 'snow'],
] as const;

export function toForecastCode(wmoCode: number): Forecast['code'] {
  return CONDITION_RANGES.find(([highestCode]) => wmoCode <= highestCode)?.[1] ?? 'thunder';
}
