import {
  chooseCalendarEndpoint,
  connectCalendarEndpoint,
  disconnectCalendarEndpoint,
  listCalendarConnectionsEndpoint,
  oauthCallbackEndpoint,
  refreshCalendarsEndpoint,
} from '@alcove/shared/contract/calendarConnections';
import type { AccessCase } from '../support/accessCase';

function buildConnectRequest({ server }) {
  const url = `http://${server.services.config.CALENDAR_ALLOWED_HOSTS[0]}/feeds/school.ics`;
  return { body: { account: { provider: 'link', url } } } as const;
}

async function connectAsMember({ server, member }) {
  const { id } = await member.api.call(connectCalendarEndpoint, buildConnectRequest({ server }));
  const { connections } = await member.api.call(listCalendarConnectionsEndpoint);
  return { id, calendarId: connections[0].calendars[0].id };
}

export const ACCESS_CASES: AccessCase[] = [
  { endpoint: listCalendarConnectionsEndpoint, expectedStatuses: [401, 200, 403, 200] },
  { endpoint: refreshCalendarsEndpoint, expectedStatuses: [401, 204, 403, 204] },
  { endpoint: oauthCallbackEndpoint, expectedStatuses: [302, 302, 302, 302] },
  {
    endpoint: connectCalendarEndpoint,
    buildRequest: buildConnectRequest,
    expectedStatuses: [401, 200, 403, 200],
  },
  {
    endpoint: chooseCalendarEndpoint,
    buildRequest: async (household) => ({
      params: await connectAsMember(household),
      body: { isShown: false },
    }),
    expectedStatuses: [401, 204, 403, 404],
  },
  {
    endpoint: disconnectCalendarEndpoint,
    buildRequest: async (household) => ({ params: await connectAsMember(household) }),
    expectedStatuses: [401, 204, 403, 404],
  },
];
