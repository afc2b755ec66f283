import { listReferencedRecords } from '../contract/changes';
import { getRecordKey } from '../contract/resources';
import type { Operation } from '../contract/sync';
import type { KeyValueStorage } from './storage';

export interface QueueEntry {
  sequence: number;
  operation: Operation;
  /**
   * `acknowledged`: applied by the server, and kept until a pull brings the result.
   * `failed`: repeatedly failed by a healthy server, and kept until the user retries or discards it.
   */
  status: 'pending' | 'acknowledged' | 'failed';
}

/** The ordered, durable list of edits that the household copy does not reflect yet. */
export class OperationQueue {
  entries: readonly QueueEntry[] = [];
  private nextSequence = 1;
  private readonly keyPrefix: string;

  /** `ownerKey` scopes the storage keys, so one user's edits are never sent as another's. */
  constructor(
    private readonly storage: KeyValueStorage,
    ownerKey: string,
    private readonly onChange: () => void,
  ) {
    this.keyPrefix = `operations/v1/${ownerKey}/`;
  }

  async load(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const values = await Promise.all(keys.map((key) => this.storage.getItem(key)));
    this.setEntries(values.flatMap((json) => (json ? [JSON.parse(json) as QueueEntry] : [])));
    this.nextSequence = (this.entries.at(-1)?.sequence ?? 0) + 1;
  }

  /** The operation is visible at once. If storing it fails, it is withdrawn and this rejects. */
  async append(operation: Operation): Promise<void> {
    const entry: QueueEntry = { sequence: this.nextSequence++, operation, status: 'pending' };
    this.setEntries([...this.entries, entry]);
    try {
      await this.storeEntry(entry);
    } catch (error) {
      this.setEntries(this.entries.filter(({ sequence }) => sequence !== entry.sequence));
      throw error;
    }
  }

  async setStatus(entry: QueueEntry, status: QueueEntry['status']): Promise<void> {
    const updated = { ...entry, status };
    this.setEntries(
      this.entries.map((existing) => (existing.sequence === entry.sequence ? updated : existing)),
    );
    if (this.entries.includes(updated)) await this.storeEntry(updated);
  }

  async remove(entries: readonly QueueEntry[]): Promise<void> {
    if (entries.length === 0) return;
    const sequences = new Set(entries.map(({ sequence }) => sequence));
    this.setEntries(this.entries.filter(({ sequence }) => !sequences.has(sequence)));
    await Promise.all(entries.map((entry) => this.storage.removeItem(this.getStorageKey(entry))));
  }

  listByStatus(status: QueueEntry['status']): QueueEntry[] {
    return this.entries.filter((entry) => entry.status === status);
  }

  /** Returns the first pending entry that does not depend on a record of a failed entry. */
  findNextSendable(): QueueEntry | undefined {
    const blockedKeys = new Set<string>();
    for (const entry of this.entries) {
      if (entry.status === 'acknowledged') continue;
      const { changes } = entry.operation;
      const usedRecords = [...changes, ...changes.flatMap(listReferencedRecords)];
      const isBlocked = usedRecords.some((record) => blockedKeys.has(getRecordKey(record)));
      if (entry.status === 'pending' && !isBlocked) return entry;
      changes.forEach((change) => blockedKeys.add(getRecordKey(change)));
    }
    return undefined;
  }

  // One key per entry, because Android's AsyncStorage limits the size of a value.
  private getStorageKey({ sequence }: QueueEntry): string {
    return `${this.keyPrefix}${sequence}`;
  }

  private storeEntry(entry: QueueEntry): Promise<void> {
    return this.storage.setItem(this.getStorageKey(entry), JSON.stringify(entry));
  }

  private setEntries(entries: QueueEntry[]): void {
    this.entries = entries.sort((first, second) => first.sequence - second.sequence);
    this.onChange();
  }
}
