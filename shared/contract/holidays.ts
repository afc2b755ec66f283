import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { SUPPORTED_YEARS } from './limits';
import { HOUSEHOLD_ROLES } from './roles';

const holidaySchema = z.object({ date: z.iso.date(), name: z.string(), country: z.string() });
export type Holiday = z.infer<typeof holidaySchema>;

export const listHolidaysEndpoint = defineEndpoint({
  summary: "List a country's public holidays in one year, one entry for each day off.",
  method: 'get',
  path: '/holidays',
  roles: HOUSEHOLD_ROLES,
  query: z.object({
    country: z.string().regex(/^[A-Z]{2}$/),
    year: z.coerce.number<number>().int().min(SUPPORTED_YEARS.min).max(SUPPORTED_YEARS.max),
  }),
  response: z.array(holidaySchema),
});
