import { deleteExpiredCodesJob } from './deleteExpiredCodes';
import type { JobDefinition } from './job';
import { prepareVideoJob } from './prepareVideo';
import { sweepMediaJob } from './sweepMedia';

export const JOBS: readonly JobDefinition[] = [
  deleteExpiredCodesJob,
  prepareVideoJob,
  sweepMediaJob,
];
