export const MEGABYTE = 1_000_000;

/** Maximum lengths in grapheme clusters. */
export const TEXT_LIMITS = {
  displayName: 40,
  householdName: 40,
  deviceName: 40,
  eventTitle: 100,
  eventLocation: 200,
  categoryName: 24,
  listName: 40,
  listItemText: 120,
  choreTitle: 60,
  albumName: 40,
  photoCaption: 80,
  assistantMessage: 1000,
} as const;

export const MAX_JSON_BODY_BYTES = 256_000;
export const MAX_CHANGES_PER_OPERATION = 1000;
export const MAX_EVENTS_PER_HOUSEHOLD = 100_000;
export const MAX_CALENDAR_FEED_BYTES = 20 * MEGABYTE;
export const MAX_PHOTO_BYTES = 50 * MEGABYTE;
export const MAX_PHOTO_PIXELS = 200_000_000;
export const MAX_VIDEO_BYTES = 200 * MEGABYTE;
export const MAX_VIDEO_SECONDS = 60;
export const MAX_CHORE_POINTS = 10;
export const SLIDESHOW_SECONDS = { min: 5, max: 300 } as const;
export const SUPPORTED_YEARS = { min: 1900, max: 2199 } as const;
