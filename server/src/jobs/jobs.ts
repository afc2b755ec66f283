import { deleteExpiredCodesJob } from './deleteExpiredCodes';
import { deleteOldCommitsJob } from './deleteOldCommits';
import { deleteStaleForecastsJob } from './deleteStaleForecasts';
import type { JobDefinition } from './job';
import { prepareVideoJob } from './prepareVideo';
import { sweepMediaJob } from './sweepMedia';
import { scheduleCalendarSyncsJob, syncCalendarsJob } from './syncCalendars';

export const JOBS: readonly JobDefinition[] = [
  deleteExpiredCodesJob,
  deleteOldCommitsJob,
  deleteStaleForecastsJob,
  prepareVideoJob,
  sweepMediaJob,
  syncCalendarsJob,
  scheduleCalendarSyncsJob,
];
