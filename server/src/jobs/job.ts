import type PgBoss from 'pg-boss';
import type { Services } from '../services/services';

/** A kind of durable background work. Each job runs in one server process at a time. */
export interface JobDefinition<Payload extends object = never> {
  queue: PgBoss.Queue;
  /** Enqueues the job on this schedule, once across all processes. */
  cron?: string;
  workOptions?: PgBoss.WorkOptions;
  /** How many of these jobs one process runs at once. The default is 1. */
  workerCount?: number;
  /** Runs when a process starts, before its workers do. */
  onStart?(services: Services): Promise<void>;
  run(services: Services, payload: Payload): Promise<void>;
}
