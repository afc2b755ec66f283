import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../services/database/database';
import type { Services } from '../services/services';
import type { JobDefinition } from './job';
import { JOBS } from './jobs';
import { WakeableJobQueue } from './WakeableJobQueue';

export function createJobQueue({ $client: pool }: Database, logger: Logger): WakeableJobQueue {
  const jobQueue = new WakeableJobQueue({
    db: { executeSql: (text, values) => pool.query(text, values) },
  });
  jobQueue.on('error', (error) => logger.warn({ error }, 'job queue error'));
  return jobQueue;
}

async function startWorkers(services: Services, job: JobDefinition): Promise<void> {
  const { jobQueue, logger } = services;
  const { name } = job.queue;
  await jobQueue.createQueue(name, job.queue);
  if (job.cron) await jobQueue.schedule(name, job.cron);
  await job.onStart?.(services);

  async function runBatch(batch: PgBoss.Job<never>[]) {
    try {
      for (const { data } of batch) await job.run(services, data);
    } catch (error) {
      logger.error({ error, job: name }, 'job failed');
      // pg-boss stores the thrown error, and the original can hold credentials.
      throw new Error(`job ${name} failed`);
    }
  }
  for (let index = 0; index < (job.workerCount ?? 1); index += 1) {
    await jobQueue.startWorker(name, job.workOptions ?? {}, runBatch);
  }
}

export async function startJobs(services: Services): Promise<void> {
  await services.jobQueue.start();
  for (const job of JOBS) await startWorkers(services, job);
}
