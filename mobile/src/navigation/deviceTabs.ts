import type { DeviceType } from '@alcove/shared/contract/roles';
import type { Feature } from '@alcove/shared/contract/tiers';
import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';
import { AlbumsScreen } from '../screens/albums/AlbumsScreen';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { ChoresScreen } from '../screens/chores/ChoresScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { DeviceSettingsScreen } from '../screens/settings/DeviceSettingsScreen';
import { VideosScreen } from '../screens/videos/VideosScreen';
import { WeekScreen } from '../screens/week/WeekScreen';
import type { DeviceTabName, DeviceTabProps, RootStackParamList } from './types';

interface DeviceTab {
  name: DeviceTabName;
  icon: IconName;
  component: ComponentType<DeviceTabProps>;
  /** Opening the tab without this feature also opens the Paywall. */
  feature?: Feature;
  /** The stack route that shows this tab's screen without a device. */
  overviewRoute?: Extract<keyof RootStackParamList, `${string}Overview`>;
}

const SETTINGS_TAB: DeviceTab = {
  name: 'Settings',
  icon: 'settings-outline',
  component: DeviceSettingsScreen,
};

export const DEVICE_TABS: Record<DeviceType, DeviceTab[]> = {
  frame: [
    { name: 'Albums', icon: 'images-outline', component: AlbumsScreen, feature: 'albums' },
    { name: 'Videos', icon: 'videocam-outline', component: VideosScreen, feature: 'videos' },
    {
      name: 'Assistant',
      icon: 'sparkles-outline',
      component: AssistantScreen,
      feature: 'assistant',
    },
    SETTINGS_TAB,
  ],
  calendar: [
    {
      name: 'Week',
      icon: 'calendar-outline',
      component: WeekScreen,
      overviewRoute: 'WeekOverview',
    },
    { name: 'Lists', icon: 'list-outline', component: ListsScreen, overviewRoute: 'ListsOverview' },
    {
      name: 'Chores',
      icon: 'star-outline',
      component: ChoresScreen,
      feature: 'chores',
      overviewRoute: 'ChoresOverview',
    },
    {
      name: 'Categories',
      icon: 'color-palette-outline',
      component: CategoriesScreen,
      overviewRoute: 'CategoriesOverview',
    },
    SETTINGS_TAB,
  ],
};
