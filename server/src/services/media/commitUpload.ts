import type { RecordWriter } from '../records/RecordWriter';
import { writeRecords } from '../records/writeRecords';
import type { Services } from '../services';
import type { HouseholdMedia } from './mediaHandler';
import { changeMediaStatus } from './mediaRows';

/** Ends an upload. `createRecords` runs in the same transaction, and at most once per upload. */
export function commitUpload(
  services: Services,
  { id, householdId, uploadedBy }: HouseholdMedia,
  status: 'preparing' | 'ready',
  createRecords: (writer: RecordWriter) => Promise<void>,
): Promise<void> {
  return writeRecords(services, { householdId, actorId: uploadedBy }, async (writer) => {
    const isFirstCommit = await changeMediaStatus(writer, id, { from: 'uploading', to: status });
    if (isFirstCommit) await createRecords(writer);
  });
}
