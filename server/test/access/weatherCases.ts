import { searchPlacesEndpoint } from '@alcove/shared/contract/places';
import { getWeatherEndpoint } from '@alcove/shared/contract/weather';
import type { AccessCase } from '../support/accessCase';

export const ACCESS_CASES: AccessCase[] = [
  {
    endpoint: getWeatherEndpoint,
    buildRequest: () => ({ query: { lat: '39.8', lon: '-89.6', at: new Date().toISOString() } }),
    expectedStatuses: [401, 200, 200, 200],
  },
  {
    endpoint: searchPlacesEndpoint,
    buildRequest: () => ({ query: { text: 'Springfield' } }),
    expectedStatuses: [401, 200, 403, 200],
  },
];
