import { searchPlacesEndpoint } from '@alcove/shared/contract/places';
import { getWeatherEndpoint } from '@alcove/shared/contract/weather';
import { findNamedTown } from '../services/places/findNamedTown';
import { loadGazetteer, toPlace } from '../services/places/gazetteer';
import { suggestPlaces } from '../services/places/suggestPlaces';
import { readRecord } from '../services/records/readRecords';
import { createHouseholdNotFoundError } from '../services/records/writeRecords';
import type { Services } from '../services/services';
import { getForecast } from '../services/weather/forecastCache';
import { defineRoute, type Route } from './route';

export function createWeatherRoutes(services: Services): Route[] {
  return [
    defineRoute(getWeatherEndpoint, ({ caller: { householdId }, query }) =>
      getForecast(services, { ...query, householdId }),
    ),

    defineRoute(searchPlacesEndpoint, async ({ caller: { householdId }, query: { text } }) => {
      const household = await readRecord(services.database, householdId, 'household', householdId);
      if (!household) throw createHouseholdNotFoundError(householdId);
      const gazetteer = await loadGazetteer();
      const town = findNamedTown(gazetteer, text, household);
      return {
        match: town ? toPlace(town) : null,
        suggestions: suggestPlaces(gazetteer, text, household),
      };
    }),
  ];
}
