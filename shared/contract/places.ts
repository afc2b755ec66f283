import { z } from 'zod';
import { TEXT_LIMITS } from './limits';
import { createTextSchema } from './primitives';

/** A town with the coordinates that forecasts are requested for. */
export const placeSchema = z.object({
  name: createTextSchema(TEXT_LIMITS.eventLocation),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Place = z.infer<typeof placeSchema>;
