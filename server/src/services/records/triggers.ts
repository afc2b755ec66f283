import { choreCheckTrigger } from '../chores/choreCheckTrigger';
import { deviceRemovalTrigger } from '../devices/deviceRemovalTrigger';
import { memberTrigger } from '../households/memberTrigger';
import { videoTrigger } from '../videos/videoTrigger';
import type { RecordTrigger } from './RecordWriter';

export const RECORD_TRIGGERS: readonly RecordTrigger[] = [
  choreCheckTrigger,
  deviceRemovalTrigger,
  memberTrigger,
  videoTrigger,
];
