import type { LocalDate } from '@alcove/shared/calendar/dates';
import type { ActionOf } from '@alcove/shared/contract/assistant';
import type { TypedAccount } from '@alcove/shared/contract/calendarConnections';
import type { EventDetails } from '@alcove/shared/contract/events';
import type { FieldsOf } from '@alcove/shared/contract/resources';
import type { Feature } from '@alcove/shared/contract/tiers';
import type { PhotoSource } from '@alcove/shared/photos/photoSources';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type DeviceTabName =
  'Week' | 'Lists' | 'Chores' | 'Categories' | 'Albums' | 'Videos' | 'Assistant' | 'Settings';
export type DeviceTabParamList = Record<DeviceTabName, { deviceId: string }>;

export type RootStackParamList = {
  Devices: undefined;
  AddDevice: undefined;
  DeviceHome: { deviceId: string };
  DeviceNameEditor: { deviceId: string };
  UnsentChanges: undefined;

  Welcome: undefined;
  CreateHousehold: undefined;
  JoinHousehold: { token?: string };
  Household: undefined;
  HouseholdEditor: undefined;
  /** Without `memberId`, it adds a child. */
  MemberEditor: { memberId?: string };

  Paywall: { feature?: Feature };

  VideoPreview: { videoId: string };
  VideoRemote: { videoId: string; shouldPlay: boolean };

  ListsOverview: undefined;
  ListDetail: { listId: string };
  ProposedItemsEditor: { proposalId: string; action: ActionOf<'listItems'> };
  ListEditor: { listId?: string };

  WeekOverview: { deviceId?: string; date: LocalDate; occurrenceId?: string } | undefined;
  EventSearch: { deviceId?: string };

  /** An existing occurrence is found by its id on one of the dates that it covers. */
  EventEditor:
    | { occurrenceId: string; date: LocalDate; proposedFields?: Partial<EventDetails> }
    | { draft: Partial<EventDetails>; draftId?: string };
  CategoriesOverview: undefined;
  CategoryEditor: { categoryId?: string; draftId?: string };

  CalendarSync: undefined;
  CalendarConnection: { connectionId: string };
  CalendarLogin: { provider: TypedAccount['provider']; connectionId?: string };

  AlbumEditor: { albumId: string } | { deviceId: string };
  PhotoGrid: { source: PhotoSource };
  PhotoEditor: { source: PhotoSource; photoId: string };

  ChoresOverview: undefined;
  ChoreEditor: { choreId: string } | { draft: Partial<FieldsOf<'chore'>>; draftId?: string };
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
export type DeviceTabProps = BottomTabScreenProps<DeviceTabParamList>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
