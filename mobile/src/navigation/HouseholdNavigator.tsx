import { useIsHouseholdLoaded, useRecord, useSyncClient } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { AlbumEditorScreen } from '../screens/albums/AlbumEditorScreen';
import { PhotoEditorScreen } from '../screens/albums/PhotoEditorScreen';
import { PhotoGridScreen } from '../screens/albums/PhotoGridScreen';
import { useSessionUserRefresh } from '../hooks/useSessionUserRefresh';
import { CalendarLoginScreen } from '../screens/calendarSync/CalendarLoginScreen';
import { CalendarSyncScreen } from '../screens/calendarSync/CalendarSyncScreen';
import { ConnectionScreen } from '../screens/calendarSync/ConnectionScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CategoryEditorScreen } from '../screens/categories/CategoryEditorScreen';
import { ChoreEditorScreen } from '../screens/chores/ChoreEditorScreen';
import { ChoresScreen } from '../screens/chores/ChoresScreen';
import { AddDeviceScreen } from '../screens/devices/AddDeviceScreen';
import { DevicesScreen } from '../screens/devices/DevicesScreen';
import { EventEditorScreen } from '../screens/events/EventEditorScreen';
import { HouseholdEditorScreen } from '../screens/household/HouseholdEditorScreen';
import { HouseholdScreen } from '../screens/household/HouseholdScreen';
import { JoinHouseholdScreen } from '../screens/household/JoinHouseholdScreen';
import { MemberEditorScreen } from '../screens/household/MemberEditorScreen';
import { ProposedItemsEditorScreen } from '../screens/assistant/ProposedItemsEditorScreen';
import { ListDetailScreen } from '../screens/lists/ListDetailScreen';
import { ListEditorScreen } from '../screens/lists/ListEditorScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { DeviceNameEditorScreen } from '../screens/settings/DeviceNameEditorScreen';
import { FirstLoadScreen } from '../screens/sync/FirstLoadScreen';
import { UnsentChangesScreen } from '../screens/sync/UnsentChangesScreen';
import { VideoPreviewScreen } from '../screens/videos/VideoPreviewScreen';
import { VideoRemoteScreen } from '../screens/videos/VideoRemoteScreen';
import { EventSearchScreen } from '../screens/week/EventSearchScreen';
import { WeekOverviewScreen } from '../screens/week/WeekOverviewScreen';
import { DeviceHomeNavigator } from './DeviceHomeNavigator';
import { renderScreenLayout } from './screenLayout';
import { MODAL_OPTIONS, Stack, STACK_OPTIONS } from './screenOptions';

export function HouseholdNavigator() {
  const { t } = useTranslation();
  const isLoaded = useIsHouseholdLoaded();
  useSessionUserRefresh(useRecord('member', useSyncClient().actorId));
  if (!isLoaded) return <FirstLoadScreen />;

  return (
    <Stack.Navigator initialRouteName="Devices" screenOptions={STACK_OPTIONS}>
      <Stack.Screen
        name="DeviceHome"
        component={DeviceHomeNavigator}
        // iOS's full-screen back swipe would compete with paging between weeks.
        options={{ headerShown: false, fullScreenGestureEnabled: false }}
      />
      <Stack.Group screenLayout={renderScreenLayout}>
        <Stack.Screen
          name="Devices"
          component={DevicesScreen}
          options={{ title: t('title', { ns: 'devices' }) }}
        />
        <Stack.Screen
          name="UnsentChanges"
          component={UnsentChangesScreen}
          options={{ title: t('sync.unsentTitle') }}
        />
        <Stack.Screen
          name="ListsOverview"
          component={ListsScreen}
          options={{ title: t('tabs.Lists', { ns: 'devices' }) }}
        />
        <Stack.Screen
          name="Household"
          component={HouseholdScreen}
          options={{ title: t('title', { ns: 'household' }) }}
        />
        <Stack.Screen
          name="WeekOverview"
          component={WeekOverviewScreen}
          options={{ title: t('tabs.Week', { ns: 'devices' }), fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="EventSearch"
          component={EventSearchScreen}
          options={{ title: t('search.title', { ns: 'week' }) }}
        />
        <Stack.Screen
          name="CalendarSync"
          component={CalendarSyncScreen}
          options={{ title: t('title', { ns: 'calendarSync' }) }}
        />
        <Stack.Screen
          name="CalendarConnection"
          component={ConnectionScreen}
          options={{ title: t('connection.title', { ns: 'calendarSync' }) }}
        />
        <Stack.Screen name="ListDetail" component={ListDetailScreen} />
        <Stack.Screen name="PhotoGrid" component={PhotoGridScreen} />
        <Stack.Screen
          name="ChoresOverview"
          component={ChoresScreen}
          options={{ title: t('tabs.Chores', { ns: 'devices' }) }}
        />
        <Stack.Screen
          name="CategoriesOverview"
          component={CategoriesScreen}
          options={{ title: t('tabs.Categories', { ns: 'devices' }) }}
        />
      </Stack.Group>
      <Stack.Group screenLayout={renderScreenLayout} screenOptions={MODAL_OPTIONS}>
        <Stack.Screen
          name="AddDevice"
          component={AddDeviceScreen}
          options={{ title: t('add', { ns: 'devices' }) }}
        />
        <Stack.Screen name="HouseholdEditor" component={HouseholdEditorScreen} />
        <Stack.Screen name="MemberEditor" component={MemberEditorScreen} />
        <Stack.Screen
          name="JoinHousehold"
          component={JoinHouseholdScreen}
          options={{ title: t('join.title', { ns: 'household' }) }}
        />
        <Stack.Screen name="DeviceNameEditor" component={DeviceNameEditorScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ title: t('title', { ns: 'billing' }) }}
        />
        <Stack.Screen
          name="EventEditor"
          component={EventEditorScreen}
          options={{ title: t('details', { ns: 'events' }) }}
        />
        <Stack.Screen name="CalendarLogin" component={CalendarLoginScreen} />
        <Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
        <Stack.Screen
          name="VideoPreview"
          component={VideoPreviewScreen}
          options={{ title: t('preview', { ns: 'videos' }) }}
        />
        <Stack.Screen
          name="VideoRemote"
          component={VideoRemoteScreen}
          options={{ title: t('remote.title', { ns: 'videos' }) }}
        />
        <Stack.Screen name="ListEditor" component={ListEditorScreen} />
        <Stack.Screen name="ProposedItemsEditor" component={ProposedItemsEditorScreen} />
        <Stack.Screen name="AlbumEditor" component={AlbumEditorScreen} />
        <Stack.Screen name="PhotoEditor" component={PhotoEditorScreen} />
        <Stack.Screen name="ChoreEditor" component={ChoreEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
