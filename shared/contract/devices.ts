import { z } from 'zod';
import { getChangedFields } from './changedFields';
import { defineEndpoint } from './endpoint';
import { SLIDESHOW_SECONDS, TEXT_LIMITS } from './limits';
import { createTextSchema, createTypedCodeSchema, idSchema, timeOfDaySchema } from './primitives';
import { defineResource } from './resource';
import { DEVICE_TYPES, MEMBER_ROLES, OWNER_ROLES } from './roles';

export const PAIRING_CODE_LENGTH = 8;

const percentSchema = z.int().min(0).max(100);

const deviceSettingsSchema = z.object({
  brightness: percentSchema,
  slideshowSec: z.int().min(SLIDESHOW_SECONDS.min).max(SLIDESHOW_SECONDS.max),
  /** `HH:mm` in the household's time zone. The device sleeps only when both are set. */
  sleepFrom: timeOfDaySchema.nullable(),
  sleepTo: timeOfDaySchema.nullable(),
  wakeWord: z.boolean(),
  volume: percentSchema,
  tempUnit: z.enum(['C', 'F']),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

const deviceReportSchema = z.object({
  /** The settings that the device has applied. */
  settings: deviceSettingsSchema,
  hasMicrophone: z.boolean(),
});

const deviceStateSchema = deviceReportSchema.extend({
  type: z.enum(DEVICE_TYPES),
  online: z.boolean(),
  lastSeenAt: z.iso.datetime(),
});

export const deviceResource = defineResource({
  fields: z.object({ name: createTextSchema(TEXT_LIMITS.deviceName) }),
  serverFields: deviceStateSchema,
  permissions: { owner: { update: true, delete: true } },
  deviceTypes: DEVICE_TYPES,
});

/**
 * The settings that the owner has requested, under the device's id. They are pending while they
 * differ from `device.settings`, so a late report cannot clear a newer change.
 */
export const deviceSettingsResource = defineResource({
  fields: deviceSettingsSchema,
  permissions: { owner: { update: true } },
  deviceTypes: DEVICE_TYPES,
});

const deviceSchema = deviceStateSchema.extend({ id: idSchema, name: z.string() });

export const listDevicesEndpoint = defineEndpoint({
  summary: "List the household's devices, with the settings that each has yet to apply.",
  method: 'get',
  path: '/devices',
  roles: MEMBER_ROLES,
  response: z.array(
    deviceSchema.extend({ pendingSettings: deviceSettingsSchema.partial().nullable() }),
  ),
});

export const pairDeviceEndpoint = defineEndpoint({
  summary: 'Add the device that shows this pairing code to the household.',
  method: 'post',
  path: '/devices/pair',
  roles: OWNER_ROLES,
  body: z.object({
    code: createTypedCodeSchema(PAIRING_CODE_LENGTH),
    /** When empty or absent, the device is named after its type. */
    name: createTextSchema(TEXT_LIMITS.deviceName, 0).optional(),
  }),
  response: deviceSchema,
});

export const registerDeviceEndpoint = defineEndpoint({
  summary: 'Register an unpaired device and receive its secret.',
  method: 'post',
  path: '/device/registration',
  roles: 'public',
  body: z.object({ type: z.enum(DEVICE_TYPES) }),
  response: z.object({ deviceId: idSchema, secret: z.string() }),
});

export const pollPairingEndpoint = defineEndpoint({
  summary: "Read this device's household, or its pairing code, which is renewed once expired.",
  method: 'post',
  path: '/device/pairing',
  roles: ['unpairedDevice', 'device'],
  response: z.discriminatedUnion('status', [
    z.object({ status: z.literal('unpaired'), code: z.string() }),
    z.object({ status: z.literal('paired'), householdId: idSchema }),
  ]),
});

export const reportDeviceStateEndpoint = defineEndpoint({
  summary: 'Report the settings that this device has applied, and its capabilities.',
  method: 'patch',
  path: '/device/state',
  roles: ['device'],
  body: deviceReportSchema.partial(),
});

/** Returns the requested settings that the device has not reported as applied, or null for none. */
export function getPendingSettings(applied: DeviceSettings, requested: DeviceSettings) {
  const pendingSettings = getChangedFields(applied, deviceSettingsSchema.parse(requested));
  return Object.keys(pendingSettings).length > 0 ? pendingSettings : null;
}
