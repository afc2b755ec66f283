import PgBoss from 'pg-boss';
import type { Transaction } from '../services/database/database';

/** pg-boss, with a way to start a job in this process without waiting for the next poll. */
export class WakeableJobQueue extends PgBoss {
  private readonly workers: { id: string; queueName: string }[] = [];

  async startWorker<Payload>(
    queueName: string,
    options: PgBoss.WorkOptions,
    handler: PgBoss.WorkHandler<Payload>,
  ): Promise<void> {
    this.workers.push({ id: await this.work(queueName, options, handler), queueName });
  }

  wakeWorkers(queueName: string): void {
    for (const worker of this.workers) {
      if (worker.queueName === queueName) this.notifyWorker(worker.id);
    }
  }

  /** The job exists if, and only if, `transaction` commits. */
  async sendInTransaction({ $client }: Transaction, queueName: string, payload: object) {
    await this.send(queueName, payload, {
      db: { executeSql: (text, values) => $client.query(text, values) },
    });
  }
}
