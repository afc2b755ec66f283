import type { ApiClient } from '../api/client';
import { submitOperationEndpoint, type Operation } from '../contract/sync';
import { classifyFailure } from './failures';
import type { OperationQueue, QueueEntry } from './OperationQueue';

const MAX_SERVER_FAILURES = 3;

interface OperationSenderOptions {
  api: ApiClient;
  householdId: string;
  queue: OperationQueue;
  /** Distinguishes an operation that the server cannot process from an outage. */
  checkServerHealth: () => Promise<boolean>;
  onAcknowledged: () => void;
  onRejected: (operation: Operation, error: unknown) => void;
}

/** Sends queued operations in order and decides what each failure means for the queue. */
export class OperationSender {
  private serverFailureCount = 0;

  constructor(private readonly options: OperationSenderOptions) {}

  /** Returns false when nothing is left to send. Rejects when the entry must be retried later. */
  async sendNext(): Promise<boolean> {
    const entry = this.options.queue.findNextSendable();
    if (!entry) return false;
    try {
      await this.sendEntry(entry);
    } catch (error) {
      await this.handleFailure(entry, error);
    }
    this.serverFailureCount = 0;
    return true;
  }

  private async sendEntry(entry: QueueEntry): Promise<void> {
    const { api, householdId, queue, onAcknowledged } = this.options;
    await api.call(submitOperationEndpoint, {
      params: { id: householdId },
      body: { ...entry.operation, sentAtMs: Date.now() },
    });
    await queue.setStatus(entry, 'acknowledged');
    onAcknowledged();
  }

  private async handleFailure(entry: QueueEntry, error: unknown): Promise<void> {
    const { queue, checkServerHealth, onRejected } = this.options;
    const kind = classifyFailure(error);
    if (kind === 'rejected') {
      await queue.remove([entry]);
      onRejected(entry.operation, error);
      return;
    }
    if (kind === 'server' && (await checkServerHealth())) this.serverFailureCount += 1;
    if (this.serverFailureCount < MAX_SERVER_FAILURES) throw error;
    await queue.setStatus(entry, 'failed');
  }
}
