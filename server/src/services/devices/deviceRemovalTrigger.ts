import { eq } from 'drizzle-orm';
import { devices } from '../../models/devices';
import { disconnectSockets } from '../live/publish';
import type { RecordTrigger } from '../records/RecordWriter';

/** Revokes a removed device's secret and closes its socket, so that it erases its data. */
export const deviceRemovalTrigger: RecordTrigger<'device'> = {
  resource: 'device',
  async run(transitions, writer) {
    for (const { id } of transitions.filter(({ after }) => !after)) {
      await writer.apply([{ resource: 'deviceSettings', id, action: 'delete' }]);
      await writer.transaction.delete(devices).where(eq(devices.id, id));
      await disconnectSockets(writer.transaction, writer.householdId, id);
    }
  },
};
