import type { DateRange } from '../calendar/dates';
import type { CalendarEvent, EventSource } from '../calendar/occurrences';
import type { FieldValues } from '../contract/changes';
import type { RecordOf, ResourceName } from '../contract/resources';
import type { RecordSnapshot } from '../contract/sync';
import { getPartition, listPartitions, mayOccurInRange } from './partitions';

type RecordMap = Map<string, FieldValues>;

function getOrCreateMap(maps: Map<string, RecordMap>, key: string): RecordMap {
  const map = maps.get(key) ?? new Map<string, FieldValues>();
  maps.set(key, map);
  return map;
}

/** In-memory records, looked up by id, by resource or, for events, by date. */
export class RecordIndex implements EventSource {
  private readonly recordsByResource = new Map<string, RecordMap>();
  private readonly eventsByPartition = new Map<string, RecordMap>();
  private readonly cachedLists = new Map<ResourceName, FieldValues[]>();

  constructor(snapshots: readonly RecordSnapshot[] = []) {
    for (const snapshot of snapshots) this.setRecord(snapshot);
  }

  has(resource: ResourceName, id: string): boolean {
    return this.get(resource, id) !== undefined;
  }

  get<R extends ResourceName>(resource: R, id: string): RecordOf<R> | undefined {
    return this.recordsByResource.get(resource)?.get(id) as RecordOf<R> | undefined;
  }

  /** Returns the same array, in no particular order, until a record of `resource` changes. */
  list<R extends ResourceName>(resource: R): readonly RecordOf<R>[] {
    const records = this.cachedLists.get(resource) ?? [
      ...(this.recordsByResource.get(resource)?.values() ?? []),
    ];
    this.cachedLists.set(resource, records);
    return records as RecordOf<R>[];
  }

  listCandidateEvents(range: DateRange): CalendarEvent[] {
    const events = listPartitions(range).flatMap((partition) => [
      ...(this.eventsByPartition.get(partition)?.values() ?? []),
    ]) as CalendarEvent[];
    return events.filter((event) => mayOccurInRange(event, range));
  }

  protected setRecord({ resource, id, data }: RecordSnapshot): void {
    const records = getOrCreateMap(this.recordsByResource, resource);
    const previous = records.get(id);
    this.cachedLists.delete(resource);
    if (previous && resource === 'event') this.getPartitionOf(previous).delete(id);
    if (!data) {
      records.delete(id);
      return;
    }
    const record = { ...data, id };
    records.set(id, record);
    if (resource === 'event') this.getPartitionOf(record).set(id, record);
  }

  private getPartitionOf(event: FieldValues): RecordMap {
    return getOrCreateMap(this.eventsByPartition, getPartition('event', event));
  }
}
