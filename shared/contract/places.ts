import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { TEXT_LIMITS } from './limits';
import { createTextSchema } from './primitives';
import { MEMBER_ROLES } from './roles';

/** A town with the coordinates that forecasts are requested for. */
export const placeSchema = z.object({
  name: createTextSchema(TEXT_LIMITS.eventLocation),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Place = z.infer<typeof placeSchema>;

export const MAX_PLACE_SUGGESTIONS = 4;

export const searchPlacesEndpoint = defineEndpoint({
  summary: 'Find the town that a location names, and the towns that its last words could begin.',
  method: 'get',
  path: '/places',
  roles: MEMBER_ROLES,
  feature: 'weather',
  query: z.object({ text: createTextSchema(TEXT_LIMITS.eventLocation) }),
  response: z.object({
    /** The place that saving `text` as a location would give it. */
    match: placeSchema.nullable(),
    /** Each `text` is the query completed with the name of `place`. */
    suggestions: z.array(z.object({ text: z.string(), place: placeSchema })),
  }),
});
type PlaceSearchResult = z.infer<typeof searchPlacesEndpoint.response>;
export type PlaceSuggestion = PlaceSearchResult['suggestions'][number];
