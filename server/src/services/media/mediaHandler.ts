import type { MediaRow } from '../../models/media';
import type { RecordWriter } from '../records/RecordWriter';
import type { Services } from '../services';

/** A media row that has not been released. */
export type HouseholdMedia = MediaRow & { householdId: string };

/** What the upload and download routes need to know about one kind of media. */
export interface MediaHandler {
  /** The file that `mediaUrl` names. */
  mainFileName: string;
  /** Runs before each part is read. Throws a 404 when the household has none of `targetIds`. */
  checkTargets(services: Services, householdId: string, targetIds: string[]): Promise<void>;
  /**
   * Runs once every part is stored, and must end with `commitUpload`. It runs again if the client
   * retries before that commit. Throwing a 4xx refuses the upload and discards its parts.
   */
  acceptUpload(services: Services, upload: HouseholdMedia, targetIds: string[]): Promise<void>;
  /** Deletes what `acceptUpload` created, which releases the media. */
  deleteRecords(writer: RecordWriter, mediaId: string): Promise<void>;
  isShownOnDevice(
    services: Services,
    upload: HouseholdMedia,
    deviceId: string,
    fileName: string,
  ): Promise<boolean>;
}
