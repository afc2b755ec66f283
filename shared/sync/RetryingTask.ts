import { getBackoffDelayMs } from './backoff';

/** Runs a task serially: requests during a run coalesce into one more run, and failures retry. */
export class RetryingTask {
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly onError?: (error: unknown) => void,
  ) {}

  /** Resolves once a run that started after this call has succeeded or failed. */
  run(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.activeRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRunRequested && !this.isStopped) {
      this.isRunRequested = false;
      clearTimeout(this.retryTimer);
      try {
        await this.task();
        this.failureCount = 0;
      } catch (error) {
        this.handleFailure(error);
      }
    }
    this.activeRun = null;
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped) return;
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.run(), getBackoffDelayMs(this.failureCount));
    this.onError?.(error);
  }
}
