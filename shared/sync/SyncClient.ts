import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import { addDays, DAYS_PER_WEEK, type DateRange } from '../calendar/dates';
import { parseChangeFields, type Change } from '../contract/changes';
import type { LiveMessage } from '../contract/live';
import { getChangesEndpoint, type ChangePage, type Cursor, type Operation } from '../contract/sync';
import type { Entitlement } from '../contract/tiers';
import { CopyCache } from './CopyCache';
import { classifyFailure } from './failures';
import { HouseholdCopy } from './HouseholdCopy';
import { LiveSocket } from './LiveSocket';
import { OperationQueue, type QueueEntry } from './OperationQueue';
import { OperationSender } from './OperationSender';
import { RetryingTask } from './RetryingTask';
import type { CopyStorage, KeyValueStorage } from './storage';

export interface SyncClientOptions {
  api: ApiClient;
  householdId: string;
  /** The id of the signed-in user or of the device. */
  actorId: string;
  copyStorage: CopyStorage;
  queueStorage: KeyValueStorage;
  createId: () => string;
  createWebSocket: (url: string) => WebSocket;
  /** The server refused an operation, and it has been rolled back. */
  onRejected: (operation: Operation, error: unknown) => void;
  /** The session, membership or pairing has ended, and the client has stopped. */
  onAccessLost: (error: unknown) => void;
  onUnexpectedError: (error: unknown) => void;
}

export interface SyncStatus {
  isOffline: boolean;
  /** False while the events outside the current weeks are still being read from the cache. */
  isCacheLoaded: boolean;
  pendingCount: number;
  failedEntries: readonly QueueEntry[];
  entitlement: Entitlement;
}

/** Keeps a `HouseholdCopy` equal to the server's records and delivers local edits to the server. */
export class SyncClient {
  readonly api: ApiClient;
  readonly householdId: string;
  readonly actorId: string;
  readonly createId: () => string;
  readonly copy: HouseholdCopy;
  readonly status = createStore<SyncStatus>(() => ({
    isOffline: false,
    isCacheLoaded: false,
    pendingCount: 0,
    failedEntries: [],
    entitlement: { subscription: null, defaultTier: 'none' },
  }));

  private readonly cache: CopyCache;
  private readonly queue: OperationQueue;
  private readonly sender: OperationSender;
  private readonly socket: LiveSocket;
  private readonly pullTask = this.createTask(() => this.pullChanges());
  private readonly sendTask = this.createTask(() => this.sendOperations());
  private readonly messageListeners = new Set<(message: LiveMessage) => void>();
  private cursor: Cursor | undefined;
  private isStopped = false;

  constructor(private readonly options: SyncClientOptions) {
    this.api = options.api;
    this.householdId = options.householdId;
    this.actorId = options.actorId;
    this.createId = options.createId;
    const ownerKey = `${options.householdId}/${options.actorId}`;
    this.copy = new HouseholdCopy(options.actorId);
    this.cache = new CopyCache(options.copyStorage, ownerKey);
    this.queue = new OperationQueue(options.queueStorage, ownerKey, () => this.publishQueue());
    this.sender = new OperationSender({
      ...options,
      queue: this.queue,
      checkServerHealth: () => this.pullTask.run().then(() => !this.status.getState().isOffline),
      onAcknowledged: () => void this.pullTask.run(),
    });
    this.socket = new LiveSocket({
      ...options,
      onMessage: (message) => this.handleMessage(message),
      // The pull's result distinguishes a lost network from revoked access.
      onDisconnect: () => void this.pullTask.run(),
    });
  }

  /** Reads the queue and the cached records that the first screen needs. Uses no network. */
  async load(): Promise<void> {
    await Promise.all([
      this.queue.load(),
      // An unreadable cache is pulled again; an unreadable queue must not be ignored.
      this.loadInitialRecords().catch(this.options.onUnexpectedError),
    ]);
  }

  /** Reads the cached events of `range` ahead of the rest, while those are still loading. */
  async loadRange(range: DateRange): Promise<void> {
    const isLoading = () => this.cursor !== undefined && !this.status.getState().isCacheLoaded;
    if (!isLoading()) return;
    const records = await this.cache.readRange(range).catch(this.options.onUnexpectedError);
    // Pulls begin once the cache has loaded, and cached records must not overwrite theirs.
    if (records && isLoading()) this.copy.applySnapshots(records);
  }

  /** Opens the socket and synchronizes. Call it after `load` and on returning to the foreground. */
  connect(): void {
    if (this.isStopped) return;
    this.socket.open();
    void this.synchronize();
  }

  disconnect(): void {
    this.socket.close();
  }

  /** Sends and pulls now, skipping any backoff. The outcome is reported through `status`. */
  async synchronize(): Promise<void> {
    await this.sendTask.run();
    await this.pullTask.run();
  }

  /** Applies `changes` to the copy as one operation and resolves once it is stored in the queue. */
  async submit(changes: readonly Change[]): Promise<void> {
    if (changes.length === 0) return;
    const parsedChanges = changes.map(parseChangeFields);
    await this.queue.append({
      key: this.createId(),
      editedAtMs: Date.now(),
      changes: parsedChanges,
    });
    void this.sendTask.run();
  }

  async retryEntry(entry: QueueEntry): Promise<void> {
    await this.queue.setStatus(entry, 'pending');
    await this.sendTask.run();
  }

  async discardEntry(entry: QueueEntry): Promise<void> {
    await this.queue.remove([entry]);
    await this.sendTask.run();
  }

  subscribeToMessages(listener: (message: LiveMessage) => void): () => void {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  stop(): void {
    this.isStopped = true;
    this.socket.close();
    this.pullTask.stop();
    this.sendTask.stop();
  }

  /** Stops and erases the cached records. `keepQueue` holds unsent edits for the next sign-in. */
  async eraseLocalData({ keepQueue }: { keepQueue: boolean }): Promise<void> {
    this.stop();
    await this.cache.clear();
    if (!keepQueue) await this.queue.remove(this.queue.entries);
  }

  private async loadInitialRecords(): Promise<void> {
    const today = new Date().toISOString().slice(0, 10);
    const cached = await this.cache.readInitialRecords({
      firstDate: addDays(today, -DAYS_PER_WEEK),
      lastDate: addDays(today, DAYS_PER_WEEK),
    });
    if (!cached) return;
    this.status.setState({ entitlement: cached.entitlement });
    this.copy.applySnapshots(cached.records);
    this.cursor = cached.cursor;
  }

  private async loadRemainingRecords(): Promise<void> {
    try {
      if (this.cursor)
        await this.cache.readRemainingRecords((page) => this.copy.applySnapshots(page));
    } catch (error) {
      this.cursor = undefined;
      this.options.onUnexpectedError(error);
    }
    this.status.setState({ isCacheLoaded: true });
  }

  private async sendOperations(): Promise<void> {
    let hasSent = true;
    while (hasSent && !this.isStopped) hasSent = await this.sender.sendNext();
  }

  private async pullChanges(): Promise<void> {
    // Cached records load first, because they would otherwise overwrite newer pulled ones.
    if (!this.status.getState().isCacheLoaded) await this.loadRemainingRecords();
    const acknowledgedEntries = this.queue.listByStatus('acknowledged');
    let page: ChangePage;
    do {
      const request = { params: { id: this.householdId }, query: this.cursor ?? {} };
      page = await this.api.call(getChangesEndpoint, request);
      if (this.isStopped) return;
      await this.applyPage(page);
    } while (page.hasMore);
    await this.queue.remove(acknowledgedEntries);
  }

  private async applyPage(page: ChangePage): Promise<void> {
    const isNewEntitlement = !isDeepEqual(page.entitlement, this.status.getState().entitlement);
    if (isNewEntitlement) this.status.setState({ entitlement: page.entitlement });
    this.status.setState({ isOffline: false });
    this.copy.applySnapshots(page.records, page);
    this.cursor = page.cursor;
    if (page.records.length > 0 || isNewEntitlement) {
      await this.cache.writePage(page).catch(this.options.onUnexpectedError);
    }
  }

  private handleMessage(message: LiveMessage): void {
    const isBehind = message.type === 'revision' && message.revision > (this.cursor?.revision ?? 0);
    if (message.type === 'ready') void this.synchronize();
    if (message.type === 'entitlement' || isBehind) void this.pullTask.run();
    this.messageListeners.forEach((listener) => listener(message));
  }

  private publishQueue(): void {
    this.copy.setPendingOperations(this.queue.entries.map(({ operation }) => operation));
    this.status.setState({
      pendingCount: this.queue.listByStatus('pending').length,
      failedEntries: this.queue.listByStatus('failed'),
    });
  }

  private createTask(task: () => Promise<void>): RetryingTask {
    return new RetryingTask(task, (error) => this.handleFailure(error));
  }

  private handleFailure(error: unknown): void {
    const kind = classifyFailure(error);
    if (kind === 'accessLost') {
      this.stop();
      this.options.onAccessLost(error);
    } else if (kind === 'unexpected') {
      this.options.onUnexpectedError(error);
    } else {
      this.status.setState({ isOffline: true });
    }
  }
}
