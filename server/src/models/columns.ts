import { timestamp } from 'drizzle-orm/pg-core';

export function createInstantColumn() {
  return timestamp({ withTimezone: true });
}
