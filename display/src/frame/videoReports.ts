import { getChangedFields } from '@alcove/shared/contract/changedFields';
import type { FieldsOf } from '@alcove/shared/contract/resources';
import { RetryingTask } from '@alcove/shared/sync/RetryingTask';
import type { SyncClient } from '@alcove/shared/sync/SyncClient';

/** A report that cannot be stored is rolled back, which would at once make its caller repeat it. */
const unstoredReports = new Set<string>();

/** Tells the phones what became of a video. It goes through the queue, so it also works offline. */
export function reportVideoFields(
  client: SyncClient,
  id: string,
  reportedFields: Partial<FieldsOf<'video'>>,
): void {
  const video = client.copy.get('video', id);
  const fields = video ? getChangedFields<FieldsOf<'video'>>(video, reportedFields) : {};
  const reportKey = JSON.stringify([id, fields]);
  if (Object.keys(fields).length === 0 || unstoredReports.has(reportKey)) return;

  unstoredReports.add(reportKey);
  const task = new RetryingTask(async () => {
    await client.submit([{ resource: 'video', id, action: 'update', fields }]);
    unstoredReports.delete(reportKey);
  });
  void task.run();
}
