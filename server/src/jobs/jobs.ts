import { deleteExpiredCodesJob } from './deleteExpiredCodes';
import { deleteStaleForecastsJob } from './deleteStaleForecasts';
import type { JobDefinition } from './job';
import { prepareVideoJob } from './prepareVideo';
import { sweepMediaJob } from './sweepMedia';
import { scheduleCalendarSyncsJob, syncCalendarsJob } from './syncCalendars';

export const JOBS: readonly JobDefinition[] = [
  deleteExpiredCodesJob,
  deleteStaleForecastsJob,
  prepareVideoJob,
  sweepMediaJob,
  syncCalendarsJob,
  scheduleCalendarSyncsJob,
];
