import type { LocalDate } from '@alcove/shared/calendar/dates';
import type { DateFormatter } from '@alcove/shared/calendar/formatting';
import type { RecordIndex } from '@alcove/shared/sync/RecordIndex';
import type { Database } from '../database/database';

/** All that the interpreter knows besides the sentence. */
export interface SentenceContext {
  /** The household's members, lists and categories. */
  records: RecordIndex;
  /** The id of the member or wall that sent the message. */
  authorId: string;
  locale: string;
  timeZone: string;
  nowMs: number;
  today: LocalDate;
  /** The list that the previous message was about. */
  currentListId?: string;
}

export interface ReplyContext extends SentenceContext, DateFormatter {
  database: Database;
  householdId: string;
}
