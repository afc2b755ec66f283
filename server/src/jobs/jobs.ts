import { deleteExpiredCodesJob } from './deleteExpiredCodes';
import { deleteStaleForecastsJob } from './deleteStaleForecasts';
import type { JobDefinition } from './job';
import { prepareVideoJob } from './prepareVideo';
import { sweepMediaJob } from './sweepMedia';

export const JOBS: readonly JobDefinition[] = [
  deleteExpiredCodesJob,
  deleteStaleForecastsJob,
  prepareVideoJob,
  sweepMediaJob,
];
