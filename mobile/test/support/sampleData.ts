import { attachProposals } from '@alcove/shared/assistant/replies';
import { listMessagesEndpoint } from '@alcove/shared/contract/assistant';
import { getSubscriptionEndpoint, listPlansEndpoint } from '@alcove/shared/contract/billing';
import { listCalendarConnectionsEndpoint } from '@alcove/shared/contract/calendarConnections';
import { listHolidaysEndpoint } from '@alcove/shared/contract/holidays';
import { getInviteEndpoint, listInvitesEndpoint } from '@alcove/shared/contract/invites';
import { createMediaLinkEndpoint } from '@alcove/shared/contract/media';
import { listAlbumPhotosEndpoint } from '@alcove/shared/contract/photos';
import { getResourceDefinition } from '@alcove/shared/contract/resources';
import { getChangesEndpoint } from '@alcove/shared/contract/sync';
import { getWeatherEndpoint } from '@alcove/shared/contract/weather';

export const TODAY = '2027-01-06';
export const NOW = `${TODAY}T09:00:00.000Z`;
export const OWNER = {
  id: 'alex',
  email: 'alex@example.com',
  displayName: 'Alex',
  householdId: 'home',
  role: 'owner',
};

const UUID = '0b0f6c0e-7f0a-4c55-9d55-0d5c1c7a9e11';
const SUBSCRIPTION = {
  tier: 'ai',
  period: 'year',
  trial: false,
  expiresAt: '2028-01-01T00:00:00Z',
};
const SETTINGS = {
  brightness: 80,
  slideshowSec: 15,
  sleepFrom: '22:00',
  sleepTo: '07:00',
  wakeWord: true,
  volume: 50,
  tempUnit: 'C',
};
const DEVICE_STATE = { settings: SETTINGS, hasMicrophone: true, online: true, lastSeenAt: NOW };
const DENTIST = {
  title: 'Dentist',
  time: { allDay: false, start: `${TODAY}T15:00:00Z`, end: `${TODAY}T17:00:00Z` },
  location: { text: 'Leeds', place: { name: 'Leeds', lat: 53.8, lon: -1.5 } },
  categoryId: 'health',
  memberIds: ['sam'],
  repeat: null,
};
const SWIM = { title: 'Swim', time: { allDay: true, start: TODAY, end: TODAY }, external: null };

/** Parses `data`, so that a change to the contract fails here instead of in a screen. */
function createRecord(resource, id: string, data: object) {
  const { fields, serverFields } = getResourceDefinition(resource);
  return { resource, id, data: { ...fields.parse(data), ...serverFields?.parse(data) } };
}

const RECORDS = [
  createRecord('household', 'home', { name: 'Home', timeZone: 'Europe/London', country: 'GB' }),
  createRecord('member', 'alex', { displayName: 'Alex', role: 'owner' }),
  createRecord('member', 'priya', { displayName: 'Priya', role: 'member' }),
  createRecord('member', 'sam', { displayName: 'Sam', role: 'child' }),
  createRecord('device', 'frame', { ...DEVICE_STATE, name: 'Hallway', type: 'frame' }),
  createRecord('device', 'calendar', { ...DEVICE_STATE, name: 'Kitchen', type: 'calendar' }),
  createRecord('deviceSettings', 'frame', SETTINGS),
  createRecord('deviceSettings', 'calendar', SETTINGS),
  createRecord('category', 'health', { name: 'Health', color: '#4CC474' }),
  createRecord('event', 'dentist', { ...DENTIST, external: null }),
  createRecord('event', 'trip', {
    ...DENTIST,
    title: 'School trip',
    time: { allDay: true, start: TODAY, end: TODAY },
    external: { connectionId: 'school', calendarId: 'terms', url: 'https://example.com/trip' },
  }),
  createRecord('event', 'swim', { ...SWIM, repeat: { frequency: 'weekly', until: '2027-05-31' } }),
  createRecord('event', 'swim_from_2027-06-02', {
    ...SWIM,
    seriesId: 'swim',
    time: { allDay: true, start: '2027-06-02', end: '2027-06-02' },
    repeat: { frequency: 'weekly', until: '2027-06-30' },
  }),
  createRecord('list', 'shopping', { name: 'Groceries', kind: 'shopping' }),
  createRecord('listItem', 'milk', { listId: 'shopping', text: 'Milk', position: 'a0' }),
  createRecord('chore', 'dishes', { title: 'Dishes', assigneeId: 'sam', days: [3], points: 2 }),
  createRecord('album', 'summer', {
    name: 'Summer',
    deviceIds: ['frame'],
    photoCount: 1,
    coverPhotoId: 'beach',
    photoVersion: 1,
  }),
  createRecord('photoCaption', 'beach', { text: 'Beach day', deviceIds: ['frame'] }),
  createRecord('video', 'clip', {
    deviceId: 'frame',
    mediaId: UUID,
    mediaUrl: '/media/clip/video.mp4',
    posterUrl: '/media/clip/poster.jpg',
    uploadedBy: 'priya',
    createdAt: NOW,
    status: 'ready',
    delivery: 'cached',
    failure: null,
    playbackFailure: null,
    sizeBytes: 1000,
    durationSec: 12,
  }),
  createRecord('calendarConnection', 'school', {
    userId: 'alex',
    provider: 'link',
    accountName: 'Oakwood School',
    status: 'ok',
    errorCode: null,
    skippedEventCount: 0,
  }),
];

export const HOUSEHOLD_PAGE = {
  isReset: true,
  hasMore: false,
  records: RECORDS,
  cursor: { revision: 1, commitId: UUID },
  entitlement: { subscription: SUBSCRIPTION, defaultTier: 'none' },
};

const PHOTO = {
  id: 'beach',
  albumId: 'summer',
  mediaUrl: '/media/beach/original.jpg',
  caption: 'Beach day',
  status: 'ready',
  uploadedBy: 'priya',
  createdAt: NOW,
};
const PROPOSED_ACTION = {
  kind: 'event',
  fields: DENTIST,
  memberNames: ['Sam'],
  category: null,
  clashTitles: [],
};
const ASSISTANT_MESSAGE = {
  id: 'message',
  authorId: 'alex',
  text: 'add dentist at 3pm',
  createdAt: NOW,
  reply: attachProposals({ kind: 'proposal', text: 'Add Dentist?', choices: [] }, [
    { id: 'proposal-1', status: 'open', action: PROPOSED_ACTION },
  ]),
};

const RESPONSE_BODIES = [
  [getChangesEndpoint, { ...HOUSEHOLD_PAGE, isReset: false, records: [] }],
  [getSubscriptionEndpoint, SUBSCRIPTION],
  [listPlansEndpoint, [{ ...SUBSCRIPTION, price: 99.99, currency: 'USD', trialDayCount: 0 }]],
  [listMessagesEndpoint, { messages: [ASSISTANT_MESSAGE], nextCursor: null }],
  [listAlbumPhotosEndpoint, { photos: [PHOTO], nextCursor: null }],
  [createMediaLinkEndpoint, { url: '/media/clip/video.mp4?grant=grant' }],
  [getWeatherEndpoint, { tempC: 4, code: 'rain', isDay: true }],
  [listHolidaysEndpoint, []],
  [getInviteEndpoint, { householdId: 'cottage', householdName: 'Cottage', ownerName: 'Jo' }],
  [listInvitesEndpoint, [{ expiresAt: NOW }]],
  [
    listCalendarConnectionsEndpoint,
    {
      connections: [
        {
          id: 'school',
          lastSyncAt: NOW,
          calendars: [{ id: 'terms', name: 'Term dates', isShown: true, categoryId: null }],
        },
      ],
      oauthRequests: { google: null, outlook: null },
    },
  ],
];

export const RESPONSES = new Map(
  RESPONSE_BODIES.map(([endpoint, body]) => [endpoint, endpoint.response.parse(body)]),
);
