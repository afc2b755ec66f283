import { listHolidaysEndpoint } from '@alcove/shared/contract/holidays';
import type { AccessCase } from '../support/accessCase';

export const ACCESS_CASES: AccessCase[] = [
  {
    endpoint: listHolidaysEndpoint,
    buildRequest: () => ({ query: { country: 'US', year: '2027' } }),
    expectedStatuses: [401, 200, 200, 200],
  },
];
