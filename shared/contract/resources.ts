import type { z } from 'zod';
import { albumResource } from './albums';
import { calendarConnectionResource } from './calendarConnections';
import { categoryResource } from './categories';
import { choreCheckResource, choreResource } from './chores';
import { deviceResource, deviceSettingsResource } from './devices';
import { eventResource, skippedOccurrenceResource } from './events';
import { householdResource, memberResource } from './households';
import { listItemResource, listResource } from './lists';
import { photoCaptionResource } from './photos';
import type { ResourceDefinition } from './resource';
import { videoResource } from './videos';

const RESOURCES = {
  household: householdResource,
  member: memberResource,
  device: deviceResource,
  deviceSettings: deviceSettingsResource,
  category: categoryResource,
  event: eventResource,
  skippedOccurrence: skippedOccurrenceResource,
  list: listResource,
  listItem: listItemResource,
  chore: choreResource,
  choreCheck: choreCheckResource,
  album: albumResource,
  photoCaption: photoCaptionResource,
  video: videoResource,
  calendarConnection: calendarConnectionResource,
};

type Resources = typeof RESOURCES;
export type ResourceName = keyof Resources;
export const RESOURCE_NAMES = Object.keys(RESOURCES) as ResourceName[];

/** The fields that clients write. */
export type FieldsOf<R extends ResourceName> = z.output<Resources[R]['fields']>;
/** `FieldsOf`, with the fields that have defaults optional. */
export type FieldsInputOf<R extends ResourceName> = z.input<Resources[R]['fields']>;
/** Client and server fields together. */
export type DataOf<R extends ResourceName> = FieldsOf<R> &
  z.output<NonNullable<Resources[R]['serverFields']>>;
export type RecordOf<R extends ResourceName> = DataOf<R> & { id: string };

export function getResourceDefinition(resource: ResourceName): ResourceDefinition {
  return RESOURCES[resource];
}

export function getRecordKey({ resource, id }: { resource: string; id: string }): string {
  return `${resource}/${id}`;
}
