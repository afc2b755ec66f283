import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { idParamsSchema, idSchema, nameRule } from './primitives';
import { defineResource } from './resource';
import { MEMBER_ROLES } from './roles';

const OAUTH_PROVIDERS = ['google', 'outlook'] as const;
export const CALENDAR_PROVIDERS = ['google', 'apple', 'outlook', 'caldav', 'link'] as const;
export type OAuthProvider = (typeof OAUTH_PROVIDERS)[number];
export type CalendarProvider = (typeof CALENDAR_PROVIDERS)[number];

export function isOAuthProvider(provider: CalendarProvider): provider is OAuthProvider {
  return OAUTH_PROVIDERS.some((name) => name === provider);
}

export const MAX_CONNECTIONS_PER_HOUSEHOLD = 30;
/** Where the server's OAuth callback sends the browser, which hands the response to the app. */
export const OAUTH_RETURN_URL = 'alcove://calendar-oauth';
/** The server abandons a sync after this long. */
export const CALENDAR_SYNC_TIMEOUT_MS = 90_000;
/** For requests that sync before they respond, and may first wait for a running sync. */
export const CALENDAR_REQUEST_TIMEOUT_MS = 2 * CALENDAR_SYNC_TIMEOUT_MS;

const calendarErrorCodeSchema = z.enum([
  'calendar_unauthorized',
  'calendar_throttled',
  'calendar_unreachable',
  'calendar_unavailable',
  'calendar_address_blocked',
  'calendar_not_icalendar',
  'calendar_not_caldav',
  'calendar_incomplete',
  'calendar_too_large',
  'calendar_provider_not_configured',
]);
export type CalendarErrorCode = z.infer<typeof calendarErrorCodeSchema>;

/**
 * The part of a connection that every member's phone holds. It omits the last sync time, which
 * would wake every phone on every sync, and the names of calendars that are not shown.
 */
export const calendarConnectionResource = defineResource({
  fields: z.object({
    userId: idSchema,
    provider: z.enum(CALENDAR_PROVIDERS),
    accountName: z.string(),
    status: z.enum(['ok', 'expired', 'error']),
    errorCode: calendarErrorCodeSchema.nullable(),
    skippedEventCount: z.int(),
  }),
  permissions: {},
  feature: 'calendarSync',
  deviceTypes: [],
  references: { userId: { resource: 'member', onDelete: 'cascade' } },
});

/** An address as people paste it: padded, in angle brackets, as webcal, or without a scheme. */
const addressSchema = z
  .string()
  .max(2000)
  .overwrite((text) => {
    const address = text
      .replace(/\p{Cf}/gu, '')
      .trim()
      .replace(/^[<"](.*)[>"]$/, '$1')
      .replace(/^webcals?:/i, 'https:');
    return /^[a-z]+:\/\//i.test(address) ? address : `https://${address}`;
  })
  .refine(
    (address) => z.url({ protocol: /^https?$/ }).safeParse(address).success,
    nameRule('calendarAddress'),
  );

const loginShape = {
  username: z.string().trim().min(1).max(200),
  password: z.string().min(1).max(500),
};

export const typedAccountSchema = z.discriminatedUnion('provider', [
  z.object({ provider: z.literal('link'), url: addressSchema }),
  z.object({ provider: z.literal('caldav'), url: addressSchema, ...loginShape }),
  z.object({ provider: z.literal('apple'), ...loginShape, password: loginShape.password.trim() }),
]);
export type TypedAccount = z.infer<typeof typedAccountSchema>;

const authorizedAccountSchema = z.object({
  provider: z.enum(OAUTH_PROVIDERS),
  code: z.string().min(1).max(10_000),
  codeVerifier: z.string().min(43).max(128),
});
export type AuthorizedAccount = z.infer<typeof authorizedAccountSchema>;

const oauthRequestSchema = z.object({
  authorizationEndpoint: z.string(),
  clientId: z.string(),
  redirectUri: z.string(),
  scopes: z.array(z.string()),
  extraParams: z.record(z.string(), z.string()),
});
export type OAuthRequest = z.infer<typeof oauthRequestSchema>;

const calendarChoiceSchema = z.object({ isShown: z.boolean(), categoryId: idSchema.nullable() });
export type CalendarChoice = z.infer<typeof calendarChoiceSchema>;

const connectionDetailsSchema = z.object({
  id: idSchema,
  lastSyncAt: z.iso.datetime().nullable(),
  /** Only the member who connected the account receives its hidden calendars. */
  calendars: z.array(calendarChoiceSchema.extend({ id: idSchema, name: z.string() })),
});
export type ConnectionDetails = z.infer<typeof connectionDetailsSchema>;

export const listCalendarConnectionsEndpoint = defineEndpoint({
  summary: "List the household's calendar connections and the configured OAuth providers",
  method: 'get',
  path: '/calendar-connections',
  roles: MEMBER_ROLES,
  response: z.object({
    connections: z.array(connectionDetailsSchema),
    /** Null for a provider that the operator has not configured. */
    oauthRequests: z.record(z.enum(OAUTH_PROVIDERS), oauthRequestSchema.nullable()),
  }),
});

export const connectCalendarEndpoint = defineEndpoint({
  summary: 'Connect or reconnect a calendar account or link, and sync it',
  method: 'post',
  path: '/calendar-connections',
  roles: MEMBER_ROLES,
  feature: 'calendarSync',
  body: z.object({
    account: z.discriminatedUnion('provider', [typedAccountSchema, authorizedAccountSchema]),
    /** A connection whose address or user name this replaces. */
    connectionId: idSchema.optional(),
  }),
  response: z.object({ id: idSchema }),
});

export const refreshCalendarsEndpoint = defineEndpoint({
  summary: "Sync all of the household's calendar connections now",
  method: 'post',
  path: '/calendar-connections/refresh',
  roles: MEMBER_ROLES,
  feature: 'calendarSync',
});

export const chooseCalendarEndpoint = defineEndpoint({
  summary: 'Show or hide one calendar of a connection, or set its category',
  method: 'patch',
  path: '/calendar-connections/:id/calendars/:calendarId',
  roles: MEMBER_ROLES,
  params: idParamsSchema.extend({ calendarId: idSchema }),
  body: calendarChoiceSchema
    .partial()
    .refine((choice) => Object.keys(choice).length > 0, nameRule('hasField')),
});

export const disconnectCalendarEndpoint = defineEndpoint({
  summary: 'Remove a calendar connection with its events and credentials',
  method: 'delete',
  path: '/calendar-connections/:id',
  roles: MEMBER_ROLES,
  params: idParamsSchema,
});

export const oauthCallbackEndpoint = defineEndpoint({
  summary: "Redirect a provider's authorization response to the app",
  method: 'get',
  path: '/calendar-connections/oauth-callback',
  rawResponse: { status: 302, contentType: 'text/plain' },
  roles: 'public',
  query: z.object({ state: z.string(), code: z.string(), error: z.string() }).partial(),
});
