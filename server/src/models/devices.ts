import type { DeviceType } from '@alcove/shared/contract/roles';
import { pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';
import { households } from './households';

/** A device's credential, pairing and connection. Its name and settings are records. */
export const devices = pgTable('devices', {
  id: text().primaryKey(),
  type: text().$type<DeviceType>().notNull(),
  secretHash: text().notNull().unique('devices_secret_hash'),
  householdId: text().references(() => households.id, { onDelete: 'cascade' }),
  pairingCode: text().unique('devices_pairing_code'),
  pairingExpiresAt: createInstantColumn().notNull(),
  /** Identifies the newest socket, so that an older one's close cannot mark the device offline. */
  connectionId: text(),
  heartbeatAt: createInstantColumn(),
});
