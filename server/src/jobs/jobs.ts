import { deleteExpiredCodesJob } from './deleteExpiredCodes';
import type { JobDefinition } from './job';

export const JOBS: readonly JobDefinition[] = [deleteExpiredCodesJob];
