/** Callers that belong to a household. */
export type HouseholdRole = 'owner' | 'member' | 'device';
export type Role = HouseholdRole | 'userWithoutHousehold' | 'unpairedDevice';

export const OWNER_ROLES = ['owner'] as const;
export const MEMBER_ROLES = ['owner', 'member'] as const;
export const HOUSEHOLD_ROLES = ['owner', 'member', 'device'] as const;
export const USER_ROLES = ['owner', 'member', 'userWithoutHousehold'] as const;

export const DEVICE_TYPES = ['frame', 'calendar'] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];
