import { generateClip } from '@alcove/dev/media/generateClip';
import { createSolidJpeg, sendPhoto } from '@alcove/dev/media/sendPhoto';
import { sendVideo } from '@alcove/dev/media/sendVideo';
import { uploadMedia } from '@alcove/dev/media/uploadMedia';
import { createOwner, createPairedDevice, createUnpairedDevice } from '@alcove/dev/server/accounts';
import { createAssistantClient } from '@alcove/dev/server/assistantClient';
import { startStandIns } from '@alcove/dev/standIns/startStandIns';
import { buildChoreCheckChange } from '@alcove/shared/chores/choreChecks';
import { clearMessagesEndpoint } from '@alcove/shared/contract/assistant';
import { disconnectCalendarEndpoint } from '@alcove/shared/contract/calendarConnections';
import { pairDeviceEndpoint } from '@alcove/shared/contract/devices';
import { deletePhotoEndpoint, setPhotoCaptionEndpoint } from '@alcove/shared/contract/photos';
import { sendPlaybackCommandEndpoint } from '@alcove/shared/contract/playback';
import { retryVideoEndpoint } from '@alcove/shared/contract/videos';
import { getWeatherEndpoint } from '@alcove/shared/contract/weather';
import { buildCaptionChanges } from '@alcove/shared/photos/captions';
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { setSubscription } from '../src/services/billing/subscriptions';
import { markDeviceOnline } from '../src/services/devices/presence';
import {
  chooseCalendar,
  connectAccount,
  getConnection,
  refreshCalendars,
} from './support/calendars';
import { startTestServer } from './support/server';

const standIns = await startStandIns();
const server = await startTestServer(standIns.serverOptions);
after(() => standIns.close());

const [jpeg, clip] = await Promise.all([
  createSolidJpeg('teal'),
  generateClip({ durationSec: 0.2 }),
]);
const [calendarHost] = server.services.config.CALENDAR_ALLOWED_HOSTS;
const LINK_ACCOUNT = { provider: 'link', url: `http://${calendarHost}/feeds/school.ics` };
const DATE = '2027-03-01';

function buildSubscription(tier: string, expiresAt = '2199-01-01T00:00:00.000Z') {
  return { tier, period: 'month', trial: false, expiresAt };
}

const PLANS = [
  { name: 'no plan', subscription: null, tier: 'none' },
  { name: 'Regular', subscription: buildSubscription('regular'), tier: 'regular' },
  { name: 'Premium', subscription: buildSubscription('premium'), tier: 'premium' },
  { name: 'AI', subscription: buildSubscription('ai'), tier: 'ai' },
  {
    name: 'an expired AI plan',
    subscription: buildSubscription('ai', '2020-01-01T00:00:00.000Z'),
    tier: 'none',
  },
];

/** The tiers are written out, so that a mistake in `FEATURE_TIERS` fails this test. */
const REQUEST_GROUPS = [
  {
    allowedTiers: ['none', 'regular', 'premium', 'ai'],
    requests: {
      'add an event': ({ owner }) =>
        owner.createRecord('event', {
          title: 'Trip',
          time: { allDay: true, start: DATE, end: DATE },
        }),
      'add a list': ({ owner }) => owner.createRecord('list', { name: 'Packing', kind: 'other' }),
      'add a category': ({ owner }) =>
        owner.createRecord('category', { name: 'School', color: '#336699' }),
    },
  },
  {
    allowedTiers: ['regular', 'premium', 'ai'],
    requests: {
      'pair a second device': async ({ owner }) => {
        const { code } = await createUnpairedDevice(server);
        await owner.api.call(pairDeviceEndpoint, { body: { code } });
      },
      'add an album': ({ owner }) => owner.createRecord('album', { name: 'Winter', deviceIds: [] }),
      'rename an album': ({ owner, albumId }) =>
        updateRecord(owner, 'album', albumId, { name: 'Spring' }),
      'upload a photo': ({ owner, albumId }) => sendPhoto(owner, albumId, jpeg),
      'set a caption': ({ owner, photoId: id }) =>
        owner.api.call(setPhotoCaptionEndpoint, { params: { id }, body: { caption: 'Beach' } }),
      'send a queued caption': ({ owner, photoId }) =>
        owner.submitChanges(buildCaptionChanges(photoId, 'Beach day')),
    },
  },
  {
    allowedTiers: ['premium', 'ai'],
    requests: {
      'upload a video': ({ owner, frame }) => uploadMedia(owner, 'video', [frame.id], clip),
      'retry a video': ({ owner, videoId: id }) =>
        owner.api.call(retryVideoEndpoint, { params: { id } }),
      'play a video': async ({ owner, frame, videoId }) => {
        await markDeviceOnline(server.services, { ...frame, connectionId: 'socket' });
        const request = { params: { id: frame.id }, body: { action: 'play', videoId } };
        await owner.api.call(sendPlaybackCommandEndpoint, request);
      },
      'add a chore': ({ owner }) => createChore(owner),
      'edit a chore': ({ owner, chore }) => updateRecord(owner, 'chore', chore.id, { points: 5 }),
      'check a chore on a wall': ({ frame, chore }) =>
        frame.submitChanges([buildChoreCheckChange(chore, '2027-03-08', true)]),
      'connect a calendar': ({ owner }) => connectAccount(owner, LINK_ACCOUNT),
      'show a calendar': ({ owner, calendarName }) =>
        chooseCalendar(owner, calendarName, { isShown: true }),
      'refresh calendars': ({ owner }) => refreshCalendars(owner),
      'read the weather': ({ owner }) =>
        owner.api.call(getWeatherEndpoint, {
          query: { lat: 39.8, lon: -89.6, at: new Date().toISOString() },
        }),
    },
  },
  {
    allowedTiers: ['ai'],
    requests: {
      'confirm a card': ({ assistant, proposalId }) =>
        assistant.decideProposal(proposalId, 'confirm'),
      'message the assistant': ({ assistant }) => assistant.sendMessage('help'),
    },
  },
  // Last, because these delete what the requests above use.
  {
    allowedTiers: ['none', 'regular', 'premium', 'ai'],
    requests: {
      'delete a photo': ({ owner, photoId: id }) =>
        owner.api.call(deletePhotoEndpoint, { params: { id } }),
      'delete an album': ({ owner, albumId }) => deleteRecord(owner, 'album', albumId),
      'delete a video': ({ owner, videoId }) => deleteRecord(owner, 'video', videoId),
      'uncheck a chore': ({ owner, chore }) =>
        owner.submitChanges([buildChoreCheckChange(chore, DATE, false)]),
      'delete a chore': ({ owner, chore }) => deleteRecord(owner, 'chore', chore.id),
      'hide a calendar': ({ owner, calendarName }) =>
        chooseCalendar(owner, calendarName, { isShown: false }),
      'disconnect a calendar': ({ owner, connectionId: id }) =>
        owner.api.call(disconnectCalendarEndpoint, { params: { id } }),
      'clear the assistant history': ({ owner, frame }) =>
        owner.api.call(clearMessagesEndpoint, { query: { deviceId: frame.id } }),
      'remove a device': ({ owner, frame }) => deleteRecord(owner, 'device', frame.id),
    },
  },
];

function updateRecord(actor, resource: string, id: string, fields: object) {
  return actor.submitChanges([{ resource, id, action: 'update', fields }]);
}

function deleteRecord(actor, resource: string, id: string) {
  return actor.submitChanges([{ resource, id, action: 'delete' }]);
}

async function createChore(owner) {
  const fields = { title: 'Dishes', assigneeId: owner.id, days: [1], points: 3 };
  return { ...fields, id: await owner.createRecord('chore', fields) };
}

/** Creates a household that has used every paid feature. */
async function createFullHousehold() {
  const owner = await createOwner(server, { tier: 'ai' });
  const frame = await createPairedDevice(server, owner, 'frame');
  const albumId = await owner.createRecord('album', { name: 'Summer', deviceIds: [frame.id] });
  const chore = await createChore(owner);
  await owner.submitChanges([buildChoreCheckChange(chore, DATE, true)]);
  const assistant = createAssistantClient(owner, frame.id);
  return {
    owner,
    frame,
    albumId,
    chore,
    assistant,
    photoId: await sendPhoto(owner, albumId, jpeg),
    videoId: (await sendVideo(owner, frame.id, clip)).id,
    connectionId: await connectAccount(owner, LINK_ACCOUNT),
    calendarName: (await getConnection(owner)).calendars[0].name,
    proposalId: (await assistant.sendMessage('buy milk')).reply.proposedAction.cards[0].id,
  };
}

for (const { name, subscription, tier } of PLANS) {
  describe(`a household with ${name}`, () => {
    let household;
    before(async () => {
      household = await createFullHousehold();
      await setSubscription(server.services, household.owner.id, subscription);
    });

    for (const { allowedTiers, requests } of REQUEST_GROUPS) {
      for (const [description, sendRequest] of Object.entries(requests)) {
        if (allowedTiers.includes(tier)) {
          test(`can ${description}`, () => assert.doesNotReject(sendRequest(household)));
        } else {
          test(`cannot ${description}`, () =>
            assert.rejects(sendRequest(household), { status: 403, code: 'tier_required' }));
        }
      }
    }
  });
}
