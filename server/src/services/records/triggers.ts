import { EDITED_PROPOSAL_TRIGGERS } from '../assistant/proposals/editedProposalTriggers';
import {
  categoryRestorationTrigger,
  connectionRemovalTrigger,
} from '../calendars/calendarTriggers';
import { choreCheckTrigger } from '../chores/choreCheckTrigger';
import { deviceRemovalTrigger } from '../devices/deviceRemovalTrigger';
import { outsideEventTrigger } from '../events/outsideEventTrigger';
import { seriesEventTrigger, seriesSkipTrigger } from '../events/seriesTriggers';
import { memberTrigger } from '../households/memberTrigger';
import { albumTrigger, photoCaptionTrigger } from '../photos/photoTriggers';
import { eventPlaceTrigger } from '../places/eventPlaceTrigger';
import { videoTrigger } from '../videos/videoTrigger';
import type { RecordTrigger } from './RecordWriter';

export const RECORD_TRIGGERS: readonly RecordTrigger[] = [
  albumTrigger,
  categoryRestorationTrigger,
  choreCheckTrigger,
  connectionRemovalTrigger,
  deviceRemovalTrigger,
  eventPlaceTrigger,
  memberTrigger,
  outsideEventTrigger,
  photoCaptionTrigger,
  seriesEventTrigger,
  seriesSkipTrigger,
  videoTrigger,
  ...EDITED_PROPOSAL_TRIGGERS,
];
