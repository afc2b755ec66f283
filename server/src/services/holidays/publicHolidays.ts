import { addDays, DAY_MS, listDates, type LocalDate } from '@alcove/shared/calendar/dates';
import type { Holiday } from '@alcove/shared/contract/holidays';
import type { HolidaysTypes } from 'date-holidays';

function listHolidayDates({ date, start, end }: HolidaysTypes.Holiday): LocalDate[] {
  const firstDate = date.slice(0, 10);
  const dayCount = Math.max(1, Math.round((end.getTime() - start.getTime()) / DAY_MS));
  return listDates({ firstDate, lastDate: addDays(firstDate, dayCount - 1) });
}

/** Returns an empty list for a country that date-holidays does not cover. */
export async function listPublicHolidays(country: string, year: number): Promise<Holiday[]> {
  // Imported on first use, because its rules and astronomical tables would slow every start-up.
  const { default: Holidays } = await import('date-holidays');
  const calendar = new Holidays(country, { types: ['public'], languages: ['en'] });
  // A holiday of several days can start in the previous year.
  return [year - 1, year]
    .flatMap((startYear) => calendar.getHolidays(startYear))
    .flatMap((holiday) =>
      listHolidayDates(holiday).map((date) => ({ date, name: holiday.name, country })),
    )
    .filter(({ date }) => date.startsWith(String(year)));
}
