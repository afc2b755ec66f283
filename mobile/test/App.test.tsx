import { CopyCache } from '@alcove/shared/sync/CopyCache';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../src/navigation/navigationRef';
import { listNativeFaults } from './support/nativeFaults';
import { flushUpdates, renderApp } from './support/renderApp';
import { NOW, OWNER, TODAY } from './support/sampleData';

const ALBUM = { type: 'album', id: 'summer' };

/** Each route's parameters, and a text that shows once it has loaded. */
const ROUTES = {
  Devices: [undefined, 'Kitchen'],
  AddDevice: [undefined, 'Find it with Bluetooth'],
  DeviceHome: [{ deviceId: 'calendar' }, 'January 2027'],
  DeviceNameEditor: [{ deviceId: 'frame' }, 'Hallway'],
  UnsentChanges: [undefined, 'Everything has been sent'],
  Household: [undefined, 'Priya'],
  HouseholdEditor: [undefined, 'London'],
  JoinHousehold: [{ token: 'invite' }, 'Cottage'],
  MemberEditor: [{ memberId: 'sam' }, 'Sam'],
  Paywall: [{ feature: 'assistant' }, '$99.99'],
  VideoPreview: [{ videoId: 'clip' }],
  VideoRemote: [{ videoId: 'clip', shouldPlay: false }, '0:12'],
  ListsOverview: [undefined, 'Groceries'],
  ListDetail: [{ listId: 'shopping' }, 'Milk'],
  ListEditor: [{ listId: 'shopping' }, 'Groceries'],
  ProposedItemsEditor: [{ action: { listId: 'shopping', items: ['Eggs'] } }, 'Eggs'],
  WeekOverview: [{ deviceId: 'calendar', date: TODAY }, 'School trip'],
  EventSearch: [{ deviceId: 'calendar' }],
  EventEditor: [{ occurrenceId: 'dentist', date: TODAY }, 'Dentist'],
  CategoriesOverview: [undefined, 'Health'],
  CategoryEditor: [{ categoryId: 'health' }, 'Health'],
  CalendarSync: [undefined, 'Oakwood School'],
  CalendarConnection: [{ connectionId: 'school' }, 'Term dates'],
  CalendarLogin: [{ provider: 'caldav' }, 'Connect'],
  AlbumEditor: [{ albumId: 'summer' }, 'Summer'],
  PhotoGrid: [{ source: ALBUM }, 'Beach day'],
  PhotoEditor: [{ source: ALBUM, photoId: 'beach' }, 'Beach day'],
  ChoresOverview: [undefined, 'Dishes'],
  ChoreEditor: [{ choreId: 'dishes' }, 'Dishes'],
};

async function openRoute(name: string, params = ROUTES[name][0]) {
  act(() => navigationRef.navigate(name, params));
  await flushUpdates();
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

/** Also unmounts the app, because an effect's cleanup can fail too. */
function expectScreenToWork(expectedText?: string | RegExp) {
  if (expectedText) {
    const matches = [screen.queryAllByText, screen.queryAllByDisplayValue].flatMap((query) =>
      query(expectedText),
    );
    expect(matches.length).toBeGreaterThan(0);
  }
  expect(listNativeFaults()).toEqual([]);
  screen.unmount();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

test('a signed-out phone shows Sign in', async () => {
  await renderApp({ user: null });
  expectScreenToWork('Sign in');
});

test('a user without a household can choose its time zone', async () => {
  await renderApp({ user: { ...OWNER, householdId: null, role: null } });
  await openRoute('CreateHousehold', {});
  await pressButton(/Time zone/);
  expectScreenToWork('Abidjan');
});

test('offline, the week opens from the stored copy', async () => {
  await renderApp({ responses: new Map() });
  await pressButton(/Kitchen/);
  expectScreenToWork('School trip');
});

test('an editor opened while the cache loads shows the last day of the whole series', async () => {
  const { readRemainingRecords } = CopyCache.prototype;
  let resumeLoading;
  jest
    .spyOn(CopyCache.prototype, 'readRemainingRecords')
    .mockImplementationOnce(async function (onPage) {
      await new Promise((resolve) => (resumeLoading = resolve));
      await readRemainingRecords.call(this, onPage);
    });
  await renderApp();
  await openRoute('EventEditor', { occurrenceId: `swim_${TODAY}`, date: TODAY });

  resumeLoading();
  await flushUpdates();

  expectScreenToWork(/Jun 30/);
});

test('ROUTES lists every route of the household navigator', async () => {
  await renderApp();
  expect(new Set(navigationRef.getRootState().routeNames)).toEqual(new Set(Object.keys(ROUTES)));
});

test.each(Object.keys(ROUTES))('the %s screen renders', async (name) => {
  await renderApp();
  await openRoute(name);
  expectScreenToWork(ROUTES[name][1]);
});

test.each([
  ['calendar', 'Week', 'School trip'],
  ['calendar', 'Lists', 'Groceries'],
  ['calendar', 'Chores', 'Dishes'],
  ['calendar', 'Categories', 'Health'],
  ['frame', 'Albums', 'Summer'],
  ['frame', 'Videos', /Priya/],
  ['frame', 'Assistant', 'Confirm'],
  ['frame', 'Settings', '80%'],
])("the %s's %s tab renders", async (deviceId, tabName, expectedText) => {
  await renderApp();
  await openRoute('DeviceHome', { deviceId, screen: tabName });
  expectScreenToWork(expectedText);
});

test.each([
  ['EventEditor', /^Repeat/, 'Weekly'],
  ['ListDetail', /^Edit.*Milk/, 'Move up'],
  ['Household', /Priya/, /^Make/],
])('the %s screen opens its sheet', async (name, buttonName, expectedText) => {
  await renderApp();
  await openRoute(name);
  await pressButton(buttonName);
  expectScreenToWork(expectedText);
});
