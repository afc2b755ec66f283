import { listHolidaysEndpoint } from '@alcove/shared/contract/holidays';
import { listPublicHolidays } from '../services/holidays/publicHolidays';
import { defineRoute, type Route } from './route';

export function createHolidayRoutes(): Route[] {
  return [
    defineRoute(listHolidaysEndpoint, ({ query }) => listPublicHolidays(query.country, query.year)),
  ];
}
