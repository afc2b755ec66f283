import { choreCheckTrigger } from '../chores/choreCheckTrigger';
import { deviceRemovalTrigger } from '../devices/deviceRemovalTrigger';
import { memberTrigger } from '../households/memberTrigger';
import { albumDeletionTrigger, photoCaptionTrigger } from '../photos/photoTriggers';
import { videoTrigger } from '../videos/videoTrigger';
import type { RecordTrigger } from './RecordWriter';

export const RECORD_TRIGGERS: readonly RecordTrigger[] = [
  albumDeletionTrigger,
  choreCheckTrigger,
  deviceRemovalTrigger,
  memberTrigger,
  photoCaptionTrigger,
  videoTrigger,
];
