import { getChangedFields } from '@alcove/shared/contract/changedFields';
import type { FieldsOf } from '@alcove/shared/contract/resources';
import type { SyncClient } from '@alcove/shared/sync/SyncClient';

/** Tells the phones what became of a video. It goes through the queue, so it also works offline. */
export function reportVideoFields(
  client: SyncClient,
  id: string,
  reportedFields: Partial<FieldsOf<'video'>>,
): void {
  const video = client.copy.get('video', id);
  const fields = video ? getChangedFields<FieldsOf<'video'>>(video, reportedFields) : {};
  if (Object.keys(fields).length === 0) return;
  client.submit([{ resource: 'video', id, action: 'update', fields }]).catch(reportError);
}
