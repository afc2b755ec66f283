import type { CalendarErrorCode } from '@alcove/shared/contract/calendarConnections';
import { ApiError } from '@alcove/shared/contract/errors';

/** A failure of an outside calendar. `message` never holds an address, which can be a secret. */
export class CalendarError extends ApiError {
  constructor(
    override readonly code: CalendarErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(422, code, message);
  }
}
