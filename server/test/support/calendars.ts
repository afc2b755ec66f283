import type { Actor } from '@alcove/dev/server/actor';
import {
  chooseCalendarEndpoint,
  connectCalendarEndpoint,
  listCalendarConnectionsEndpoint,
  refreshCalendarsEndpoint,
} from '@alcove/shared/contract/calendarConnections';
import { getChangesEndpoint } from '@alcove/shared/contract/sync';
import { hash, randomBytes } from 'node:crypto';

/** Gives consent at a stand-in provider, and returns what a phone would then send to the server. */
export async function authorizeAccount(actor: Actor, provider: string) {
  const { oauthRequests } = await actor.api.call(listCalendarConnectionsEndpoint);
  const { authorizationEndpoint, redirectUri, scopes, extraParams } = oauthRequests[provider];
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    ...extraParams,
    redirect_uri: redirectUri,
    scope: scopes.join(' '),
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
  });
  const body = new URLSearchParams({ decision: 'allow' });
  const { url } = await fetch(`${authorizationEndpoint}?${query}`, { method: 'POST', body });
  return { provider, codeVerifier, code: new URL(url).searchParams.get('code') };
}

export async function connectAccount(actor: Actor, account, connectionId?: string) {
  return (await actor.api.call(connectCalendarEndpoint, { body: { account, connectionId } })).id;
}

/** Returns the household's only connection: its record together with its details. */
export async function getConnection(actor: Actor) {
  const [record] = (await actor.pullRecords()).list('calendarConnection');
  const { connections } = await actor.api.call(listCalendarConnectionsEndpoint);
  return { ...record, ...connections[0] };
}

export async function chooseCalendar(actor: Actor, name: string, body) {
  const { id, calendars } = await getConnection(actor);
  const calendarId = calendars.find((calendar) => calendar.name === name).id;
  await actor.api.call(chooseCalendarEndpoint, { params: { id, calendarId }, body });
}

export function refreshCalendars(actor: Actor) {
  return actor.api.call(refreshCalendarsEndpoint);
}

export async function listEvents(actor: Actor) {
  const events = (await actor.pullRecords()).list('event');
  return events.toSorted((first, second) => first.time.start.localeCompare(second.time.start));
}

export async function listTitles(actor: Actor) {
  return (await listEvents(actor)).map(({ title }) => title);
}

export async function getRevision({ api, householdId }: Actor) {
  const page = await api.call(getChangesEndpoint, { params: { id: householdId }, query: {} });
  return page.cursor.revision;
}
