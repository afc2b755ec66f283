import type { ActionOf } from '../contract/assistant';
import type { EventDetails } from '../contract/events';
import type { FieldsOf } from '../contract/resources';
import type { RecordIndex } from '../sync/RecordIndex';

type Records = Pick<RecordIndex, 'get'>;

export function findCategory(
  categoryId: string | null,
  records: Records,
): FieldsOf<'category'> | null {
  return records.get('category', categoryId ?? '') ?? null;
}

export function listMemberNames(memberIds: string[], records: Records): string[] {
  return memberIds.flatMap((id) => records.get('member', id)?.displayName ?? []);
}

export function createEventAction(fields: EventDetails, records: Records): ActionOf<'event'> {
  return {
    kind: 'event',
    fields,
    memberNames: listMemberNames(fields.memberIds, records),
    category: findCategory(fields.categoryId, records),
    clashTitles: [],
  };
}

export function createChoreAction(fields: FieldsOf<'chore'>, records: Records): ActionOf<'chore'> {
  return {
    kind: 'chore',
    fields,
    assigneeName: records.get('member', fields.assigneeId)?.displayName ?? '',
  };
}
