import { PROPOSAL_STRINGS } from '@alcove/shared/assistant/proposalStrings';
import albums from './en/albums.json';
import assistant from './en/assistant.json';
import auth from './en/auth.json';
import billing from './en/billing.json';
import calendarSync from './en/calendarSync.json';
import categories from './en/categories.json';
import chores from './en/chores.json';
import common from './en/common.json';
import devices from './en/devices.json';
import events from './en/events.json';
import household from './en/household.json';
import lists from './en/lists.json';
import settings from './en/settings.json';
import uploads from './en/uploads.json';
import videos from './en/videos.json';
import weather from './en/weather.json';
import week from './en/week.json';

export const ENGLISH_NAMESPACES = {
  albums,
  assistant,
  auth,
  billing,
  calendarSync,
  categories,
  chores,
  common,
  devices,
  events,
  household,
  lists,
  proposals: PROPOSAL_STRINGS,
  settings,
  uploads,
  videos,
  weather,
  week,
};
