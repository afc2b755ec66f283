import { EXAMPLE_MESSAGES } from '@alcove/shared/assistant/examples';
import { RecordIndex } from '@alcove/shared/sync/RecordIndex';
import { interpretMessage } from './interpretMessage';

/**
 * V8 compiles a regular expression during its first two uses, and again for text outside Latin-1.
 * Without this call, the first messages block the event loop for that time.
 */
export function warmUpInterpreter(): void {
  const context = {
    records: new RecordIndex([]),
    authorId: '',
    locale: 'en-US',
    timeZone: 'UTC',
    nowMs: 0,
    today: '1970-01-01',
  };
  for (const message of EXAMPLE_MESSAGES.flatMap((text) => [
    text,
    text,
    `${text} ☀`,
    `${text} ☀`,
  ])) {
    interpretMessage(message, [], context);
  }
}
