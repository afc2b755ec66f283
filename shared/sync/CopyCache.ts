import type { DateRange } from '../calendar/dates';
import { getRecordKey } from '../contract/resources';
import type { ChangePage, RecordSnapshot } from '../contract/sync';
import { getPartition, listPartitions } from './partitions';
import type { CopyRow, CopyStorage } from './storage';

/** A cache with another version is discarded and pulled again. */
const FORMAT_VERSION = 1;
/** The key and the partition of the row that holds the `CacheHeader`. */
const HEADER_KEY = 'header';
const PAGE_SIZE = 500;
const IDLE_TIMEOUT_MS = 500;

interface CacheHeader extends Pick<ChangePage, 'cursor' | 'entitlement'> {
  formatVersion: number;
  ownerKey: string;
}

function parseRow({ json }: CopyRow): RecordSnapshot {
  return JSON.parse(json) as RecordSnapshot;
}

/** Lets rendering and input go first. Safari and Node have no idle callback and do not wait. */
async function waitUntilIdle(): Promise<void> {
  if (typeof requestIdleCallback === 'undefined') return;
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }));
}

/** Persists the confirmed records and their cursor. Unsent edits are never stored here. */
export class CopyCache {
  private readonly loadedPartitions = new Set([HEADER_KEY]);
  private unwrittenPages: ChangePage[] = [];
  private lastWrite = Promise.resolve();

  constructor(
    private readonly storage: CopyStorage,
    private readonly ownerKey: string,
  ) {}

  /** Reads what the first screen needs. Returns null when the cache is empty or another owner's. */
  async readInitialRecords(range: DateRange) {
    const partitions = listPartitions(range);
    const rows = await this.storage.readPartitions([HEADER_KEY, ...partitions]);
    const headerRow = rows.find(({ key }) => key === HEADER_KEY);
    const header = headerRow && (JSON.parse(headerRow.json) as CacheHeader);
    if (header?.ownerKey !== this.ownerKey || header.formatVersion !== FORMAT_VERSION) return null;
    partitions.forEach((partition) => this.loadedPartitions.add(partition));
    return { ...header, records: rows.filter((row) => row !== headerRow).map(parseRow) };
  }

  /** Reads the events of `range` that `readInitialRecords` left out. */
  async readRange(range: DateRange): Promise<RecordSnapshot[]> {
    const partitions = listPartitions(range).filter(
      (partition) => !this.loadedPartitions.has(partition),
    );
    return (await this.storage.readPartitions(partitions)).map(parseRow);
  }

  /** Reads the records that `readInitialRecords` left out, a page at a time. */
  async readRemainingRecords(onPage: (records: RecordSnapshot[]) => void): Promise<void> {
    let afterKey: string | undefined = '';
    while (afterKey !== undefined) {
      await waitUntilIdle();
      const rows: CopyRow[] = await this.storage.readPage(afterKey, PAGE_SIZE);
      onPage(rows.filter(({ partition }) => !this.loadedPartitions.has(partition)).map(parseRow));
      afterKey = rows[PAGE_SIZE - 1]?.key;
    }
  }

  /** A failed write is repeated with the next page, so the stored cursor never skips a record. */
  writePage(page: ChangePage): Promise<void> {
    return this.enqueueWrite(async () => {
      this.unwrittenPages = page.isReset ? [page] : [...this.unwrittenPages, page];
      await this.storage.write(this.buildBatch(this.unwrittenPages, page));
      this.unwrittenPages = [];
    });
  }

  clear(): Promise<void> {
    return this.enqueueWrite(() =>
      this.storage.write({ shouldClear: true, upsertedRows: [], deletedKeys: [] }),
    );
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    this.lastWrite = this.lastWrite.then(write, write);
    return this.lastWrite;
  }

  private buildBatch(pages: ChangePage[], { cursor, entitlement }: ChangePage) {
    const { ownerKey } = this;
    const header: CacheHeader = { formatVersion: FORMAT_VERSION, ownerKey, cursor, entitlement };
    const upsertedRows = [{ key: HEADER_KEY, partition: HEADER_KEY, json: JSON.stringify(header) }];
    const deletedKeys: string[] = [];
    const latestSnapshots = new Map(
      pages.flatMap(({ records }) => records).map((record) => [getRecordKey(record), record]),
    );
    for (const [key, snapshot] of latestSnapshots) {
      if (snapshot.data) {
        const partition = getPartition(snapshot.resource, snapshot.data);
        upsertedRows.push({ key, partition, json: JSON.stringify(snapshot) });
      } else {
        deletedKeys.push(key);
      }
    }
    return { shouldClear: pages.some(({ isReset }) => isReset), upsertedRows, deletedKeys };
  }
}
